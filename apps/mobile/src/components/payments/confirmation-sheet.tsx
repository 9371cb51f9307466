import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RequestFooter } from "@/components/requests/request-footer";
import { AmountText } from "@/components/ui/amount-text";
import { Banner } from "@/components/ui/banner";
import { type DetailRow, DetailRows } from "@/components/ui/detail-rows";
import { Heading } from "@/components/ui/heading";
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

function getAmountRows(
  { type, amountKobo = 0, feeKobo = 0 }: PaymentOrder,
  balanceKobo: number | undefined,
): DetailRow[] {
  const totalKobo = amountKobo + feeKobo;
  const rows =
    feeKobo === 0
      ? [{ label: i18n.t("payments.fee"), value: i18n.t("payments.free") }]
      : [
          { label: i18n.t("payments.fee"), value: formatNaira(feeKobo) },
          { label: i18n.t("payments.total"), value: formatNaira(totalKobo) },
        ];
  if (balanceKobo === undefined || type === "card_deposit") return rows;
  const balanceAfterKobo = balanceKobo + (type === "card_fund" ? amountKobo : -totalKobo);
  return [
    ...rows,
    { label: i18n.t("payments.balanceAfter"), value: formatNaira(balanceAfterKobo) },
  ];
}

function PaymentSummary({ order, balanceKobo }: { order: PaymentOrder; balanceKobo?: number }) {
  const { title, amountKobo, rows } = order;
  if (amountKobo === undefined) {
    return (
      <>
        <Heading title={title} align="center" />
        <DetailRows rows={rows} />
      </>
    );
  }
  return (
    <>
      <View>
        <Text
          role="heading"
          variant="detail"
          color="textSecondary"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <AmountText amountKobo={amountKobo} align="center" />
      </View>
      <DuplicateWarning order={order} />
      <DetailRows rows={[...rows, ...getAmountRows(order, balanceKobo)]} />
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
  title: { paddingHorizontal: 32 },
});
