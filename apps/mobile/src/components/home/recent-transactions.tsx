import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TransactionRow } from "@/components/transactions/transaction-row";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { SectionHeader } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Transaction } from "@/lib/api/types";
import { useCurrentUser } from "@/lib/session/session";
import { spacing } from "@/lib/ui/theme";

export function RecentTransactions({ transactions }: { transactions: Transaction[] }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  if (transactions.length === 0) return <EmptyHistory />;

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

/** Shorter than `EmptyState`, so that its link is in view under the tiles at 360×640. */
function EmptyHistory() {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <Avatar icon="card" tone="accent" />
      <Text variant="detail" color="textSecondary" align="center" style={styles.emptyMessage}>
        {t("home.empty")}
      </Text>
      <Button
        variant="link"
        label={t("home.findCards")}
        onPress={() => router.navigate("/find-cards")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  emptyMessage: { maxWidth: 288, marginTop: spacing.sm },
  section: { marginTop: -spacing.sm },
});
