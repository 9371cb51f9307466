import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/ui/amount-text";
import { Avatar } from "@/components/ui/avatar";
import { SuccessMark } from "@/components/ui/success-mark";
import { Text, type TextProps } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import type { Transaction } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { getReceiptHeadline } from "@/lib/receipts/summary";
import type { IconName } from "@/lib/ui/icons";
import { spacing, type Tone, tones } from "@/lib/ui/theme";

const STATUS_MARKS: Record<Transaction["status"], { icon: IconName; tone: Tone }> = {
  successful: { icon: "check", tone: "accent" },
  pending: { icon: "clock", tone: "warning" },
  failed: { icon: "undo", tone: "danger" },
  reversed: { icon: "undo", tone: "danger" },
};

interface ReceiptSummaryProps {
  transaction: Transaction;
  isNew: boolean;
}

export function ReceiptSummary({ transaction, isNew }: ReceiptSummaryProps) {
  const { status, amountKobo } = transaction;
  const [initialStatus] = useState(status);
  const isNewStatus = isNew || status !== initialStatus;
  const headline = getReceiptHeadline(transaction);
  const headlineProps: TextProps =
    status === "successful"
      ? { color: "textSecondary" }
      : { color: tones[STATUS_MARKS[status].tone].foreground, weight: "semibold" };
  useAnnouncement(`${formatNaira(amountKobo)}, ${headline}`);

  return (
    <View accessible style={styles.summary}>
      <View style={styles.mark}>
        {isNewStatus && status === "successful" ? (
          <SuccessMark />
        ) : (
          <Avatar {...STATUS_MARKS[status]} size={64} />
        )}
      </View>
      <AmountText amountKobo={amountKobo} align="center" testID="receipt-amount" />
      <Text variant="detail" align="center" {...headlineProps}>
        {headline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  mark: { alignItems: "center", marginBottom: spacing.sm },
});
