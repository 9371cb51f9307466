import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import type { Transaction } from "@/lib/api/types";
import { spacing } from "@/lib/theme";

import { ShareSheet } from "./share-sheet";

export function ReceiptActions({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);

  // `navigate` would push a second set of tabs above the receipt.
  const reportProblem = () =>
    router.dismissTo({
      pathname: "/support",
      params: { topic: "transaction", transactionId: transaction.id },
    });

  return (
    <View style={styles.actions}>
      <Button
        variant="pill"
        icon="share"
        label={t("receipt.actions.share")}
        onPress={() => setIsSharing(true)}
      />
      <Button
        variant="pill"
        icon="flag"
        label={t("receipt.actions.report")}
        onPress={reportProblem}
      />
      {isSharing && <ShareSheet transaction={transaction} onClose={() => setIsSharing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
