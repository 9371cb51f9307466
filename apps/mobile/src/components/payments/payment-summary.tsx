import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AmountText } from "@/components/ui/amount-text";
import { Banner } from "@/components/ui/banner";
import { type DetailRow, DetailRows } from "@/components/ui/detail-rows";
import { Heading } from "@/components/ui/heading";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { findRecentDuplicate, type PaymentRecipient } from "@/lib/payments/duplicates";
import { getCachedTransactions } from "@/lib/queries/cache-updates";
import { useWallet } from "@/lib/queries/home";
import { useBalanceVisibility } from "@/lib/session/balance-privacy";
import { formatTime } from "@/lib/time/dates";

export interface PaymentSummaryProps {
  title: string;
  /** Undefined if only the server knows it, as for a damaged card. */
  amountKobo: number | undefined;
  feeKobo?: number;
  rows: readonly DetailRow[];
  /** How the payment changes the wallet's balance. Defaults to "debit". */
  balanceEffect?: "debit" | "credit" | "none";
  /** Enables the warning about a recent payment of the same amount. */
  recipient?: PaymentRecipient;
}

function useAmountRows({
  amountKobo,
  feeKobo = 0,
  balanceEffect = "debit",
}: PaymentSummaryProps): DetailRow[] {
  const { t } = useTranslation();
  const { isHidden } = useBalanceVisibility();
  // Read once, because a live event can apply this payment to the balance before its response.
  const [balanceKobo] = useState(useWallet()?.balanceKobo);
  if (amountKobo === undefined) return [];
  const totalKobo = amountKobo + feeKobo;

  const rows =
    feeKobo === 0
      ? [{ label: t("payments.fee"), value: t("payments.free") }]
      : [
          { label: t("payments.fee"), value: formatNaira(feeKobo) },
          { label: t("payments.total"), value: formatNaira(totalKobo) },
        ];
  if (isHidden || balanceKobo === undefined || balanceEffect === "none") return rows;
  const balanceAfterKobo = balanceKobo + (balanceEffect === "credit" ? amountKobo : -totalKobo);
  return [...rows, { label: t("payments.balanceAfter"), value: formatNaira(balanceAfterKobo) }];
}

function DuplicateWarning({
  recipient,
  amountKobo,
}: {
  recipient: PaymentRecipient;
  amountKobo: number;
}) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // Read once, so that this payment is never reported as its own duplicate.
  const [duplicate] = useState(() =>
    findRecentDuplicate(getCachedTransactions(queryClient), recipient, amountKobo),
  );
  if (!duplicate) return null;

  const values = { amount: formatNaira(amountKobo), time: formatTime(duplicate.createdAt) };
  return <Banner tone="warning" message={t("payments.duplicateWarning", values)} />;
}

export function PaymentSummary(props: PaymentSummaryProps) {
  const { title, amountKobo, rows, recipient } = props;
  const amountRows = useAmountRows(props);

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
        <Text role="heading" variant="detail" color="textSecondary" align="center">
          {title}
        </Text>
        <AmountText amountKobo={amountKobo} align="center" />
      </View>
      {recipient && <DuplicateWarning recipient={recipient} amountKobo={amountKobo} />}
      <DetailRows rows={[...rows, ...amountRows]} />
    </>
  );
}
