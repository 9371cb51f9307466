import { router } from "expo-router";
import { StyleSheet, useWindowDimensions } from "react-native";

import { RecipientAvatar } from "@/components/beneficiaries/recipient-avatar";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import type { Transaction } from "@/lib/api/types";
import { formatRelativeDateTime, formatTime } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";
import {
  formatSignedAmount,
  getStatusLabel,
  getTransactionSubtitle,
  getTransactionTitle,
  isDepositRefund,
  isWalletCredit,
  STATUS_COLORS,
  TRANSACTION_TYPE_ICONS,
} from "@/lib/transactions/presentation";

interface TransactionRowProps {
  transaction: Transaction;
  /** Adds the day to the time, for a list without day headings. */
  showsDate?: boolean;
  /** Names the agent of a sale, for a list with the sales of several agents. */
  showsAgent?: boolean;
  hasDivider?: boolean;
}

function useSubtitle({ transaction, showsDate, showsAgent }: TransactionRowProps): string {
  const { counterparty, createdAt } = transaction;
  const time = useClockValue(() =>
    showsDate ? formatRelativeDateTime(createdAt) : formatTime(createdAt),
  );
  const isGroupSale = showsAgent && counterparty.kind === "card";
  const detail = isGroupSale ? counterparty.agentName : getTransactionSubtitle(transaction);
  // The time comes first, because a narrow screen truncates the end of the line.
  return detail ? `${time} · ${detail}` : time;
}

export function TransactionRow(props: TransactionRowProps) {
  const { transaction, hasDivider = true } = props;
  const { id } = transaction;
  const title = getTransactionTitle(transaction);
  const subtitle = useSubtitle(props);
  const { fontScale } = useWindowDimensions();
  const isSale = transaction.type === "card_sale";
  // Every sale has the same icon, and an enlarged serial needs its width to stay on one line.
  const hasAvatar = !isSale || fontScale <= 1;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={hasAvatar && <TransactionAvatar transaction={transaction} />}
      value={<TransactionAmount transaction={transaction} />}
      // Serials differ only in their last digits.
      wrapsText={isSale}
      hasDivider={hasDivider}
      onPress={() => router.navigate({ pathname: "/transaction/[id]", params: { id } })}
    />
  );
}

export function TransactionAvatar({ transaction }: { transaction: Transaction }) {
  const { type, counterparty } = transaction;
  const tone = isWalletCredit(transaction) ? "accent" : "neutral";
  if (counterparty.kind !== "card" && counterparty.kind !== "operator") {
    return <RecipientAvatar recipient={counterparty} tone={tone} />;
  }
  const icon = isDepositRefund(transaction) ? "undo" : TRANSACTION_TYPE_ICONS[type];
  return <Avatar icon={icon} tone={tone} />;
}

function TransactionAmount({ transaction }: { transaction: Transaction }) {
  const { status } = transaction;
  const isUnsuccessful = status === "failed" || status === "reversed";
  const color = isWalletCredit(transaction) ? "accent" : "text";

  return (
    <>
      <Text
        variant="row"
        weight="semibold"
        color={isUnsuccessful ? "textSecondary" : color}
        isTabular
        style={isUnsuccessful && styles.strikethrough}
      >
        {formatSignedAmount(transaction)}
      </Text>
      {status !== "successful" && (
        <Text variant="caption" weight="medium" color={STATUS_COLORS[status]}>
          {getStatusLabel(status)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strikethrough: { textDecorationLine: "line-through" },
});
