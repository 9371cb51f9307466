import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryFallback } from "@/components/queries/query-state";
import { TransactionAvatar } from "@/components/transactions/transaction-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { Transaction } from "@/lib/api/types";
import { useHome } from "@/lib/queries/home";
import { formatRelativeDateTime } from "@/lib/time/dates";
import {
  formatSignedAmount,
  getStatusLabel,
  getTransactionTitle,
} from "@/lib/transactions/presentation";

export function TransactionPicker({ onSelect }: { onSelect: (transaction: Transaction) => void }) {
  const { t } = useTranslation();
  const home = useHome();
  if (!home.data) {
    return (
      <QueryFallback
        query={home}
        errorTitle={t("support.transactions.loadFailed")}
        skeleton={<SkeletonRows count={3} />}
      />
    );
  }
  const transactions = home.data.recentTransactions;
  if (transactions.length === 0) {
    return <EmptyState icon="bill" message={t("support.transactions.empty")} />;
  }

  return (
    <>
      <View>
        {transactions.map((transaction, index) => (
          <ListRow
            key={transaction.id}
            leading={<TransactionAvatar transaction={transaction} />}
            title={getTransactionTitle(transaction)}
            subtitle={`${getStatusLabel(transaction.status)} · ${formatRelativeDateTime(transaction.createdAt)}`}
            value={formatSignedAmount(transaction)}
            hasDivider={index < transactions.length - 1}
            onPress={() => onSelect(transaction)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t("support.transactions.hint")}
      </Text>
    </>
  );
}
