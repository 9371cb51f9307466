import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RequestFooter } from "@/components/requests/request-footer";
import { AmountText } from "@/components/ui/amount-text";
import { Banner } from "@/components/ui/banner";
import { type DetailRow, DetailRows } from "@/components/ui/detail-rows";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { findDuplicate } from "@/lib/payments/duplicates";
import type { PaymentOrder } from "@/lib/payments/orders";
import type { Payment } from "@/lib/payments/use-payment";
import { getCachedTransactions } from "@/lib/queries/cache-updates";
import { useBalanceVisibility } from "@/lib/session/balance-privacy";
import { i18n } from "@/lib/text/i18n";
import { formatTime } from "@/lib/time/dates";
import { spacing } from "@/lib/ui/theme";

// At this scale the recipient, amount and fee fit above the keypad on a 640 pt screen.
const SUMMARY_TEXT_PROPS = { align: "center", maxFontSizeMultiplier: 1.25 } as const;

export function ConfirmationSheet({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { isHidden: isBalanceHidden } = useBalanceVisibility();
  const { order, request } = payment;
  const isAuthorizing = request.step === "confirming" || request.step === "submitting";
  const showsBalance = isAuthorizing && !isBalanceHidden;

  return (
    <Sheet
      isSecure
      isOpen={payment.isOpen}
      isDismissable={request.step !== "submitting"}
      accessibilityLabel={t("payments.confirmation")}
      onClose={payment.close}
      footer={
        <RequestFooter
          request={request}
          confirmLabel={order?.confirmLabel}
          describeError={order?.describeError}
          onConfirm={payment.confirm}
          onClose={payment.close}
        />
      }
    >
      {/* This payment's amount above an earlier payment's status would read as one payment. */}
      {order && request.step !== "earlier" && (
        <PaymentSummary
          order={order}
          balanceKobo={showsBalance ? payment.balanceBeforeKobo : undefined}
        />
      )}
    </Sheet>
  );
}

function getBalanceRows(
  { type, amountKobo = 0, feeKobo = 0 }: PaymentOrder,
  balanceKobo: number | undefined,
): DetailRow[] {
  if (balanceKobo === undefined || type === "card_deposit") return [];
  const balanceAfterKobo =
    balanceKobo + (type === "card_fund" ? amountKobo : -amountKobo - feeKobo);
  return [{ label: i18n.t("payments.balanceAfter"), value: formatNaira(balanceAfterKobo) }];
}

function PaymentSummary({ order, balanceKobo }: { order: PaymentOrder; balanceKobo?: number }) {
  const { t } = useTranslation();
  const { title, subtitle, amountKobo, feeKobo } = order;
  const heading = (
    <Text role="heading" variant="headline" {...SUMMARY_TEXT_PROPS} style={styles.title}>
      {title}
    </Text>
  );
  if (amountKobo === undefined) {
    return (
      <>
        {heading}
        <DetailRows rows={order.rows} />
      </>
    );
  }
  const rows = [...order.rows, ...getBalanceRows(order, balanceKobo)];
  const feeText = feeKobo
    ? t("payments.feeAndTotal", {
        fee: formatNaira(feeKobo),
        total: formatNaira(amountKobo + feeKobo),
      })
    : t("payments.noFee");
  return (
    <>
      <View>
        {heading}
        {subtitle && (
          <Text variant="detail" color="textSecondary" {...SUMMARY_TEXT_PROPS}>
            {subtitle}
          </Text>
        )}
        <View style={styles.amount}>
          <AmountText amountKobo={amountKobo} align="center" />
        </View>
        <Text variant="detail" color="textSecondary" {...SUMMARY_TEXT_PROPS}>
          {feeText}
        </Text>
      </View>
      <DuplicateWarning order={order} />
      {rows.length > 0 && <DetailRows rows={rows} />}
    </>
  );
}

function DuplicateWarning({ order }: { order: PaymentOrder }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // Read once, so that this payment is never reported as its own duplicate.
  const [duplicate] = useState(() => findDuplicate(getCachedTransactions(queryClient), order));
  if (!duplicate) return null;

  const key = duplicate.status === "pending" ? "pendingDuplicateWarning" : "duplicateWarning";
  const values = {
    amount: formatNaira(duplicate.amountKobo),
    time: formatTime(duplicate.createdAt),
  };
  return <Banner tone="warning" message={t(`payments.${key}`, values)} />;
}

const styles = StyleSheet.create({
  // Keeps a long title clear of the close button.
  title: { paddingHorizontal: spacing.xxl },
  amount: { marginTop: spacing.sm },
});
