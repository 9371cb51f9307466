import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TransactionRow } from "@/components/transactions/transaction-row";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeader } from "@/components/ui/section";
import type { Transaction } from "@/lib/api/types";
import { useCurrentUser } from "@/lib/session/session";
import { spacing } from "@/lib/ui/theme";

export function RecentTransactions({ transactions }: { transactions: Transaction[] }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  if (transactions.length === 0) {
    return (
      <EmptyState
        icon="card"
        message={t("home.empty")}
        action={{ label: t("home.findCards"), onPress: () => router.navigate("/find-cards") }}
      />
    );
  }

  // Only a customer has a Transactions tab.
  const openHistory = () =>
    router.navigate(role === "customer" ? "/transactions" : "/history?scope=wallet");
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t("home.recent")}
        action={{ label: t("common.seeAll"), onPress: openHistory }}
      />
      {transactions.map((transaction, index) => (
        <TransactionRow
          key={transaction.id}
          transaction={transaction}
          showsDate
          hasDivider={index < transactions.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
});
