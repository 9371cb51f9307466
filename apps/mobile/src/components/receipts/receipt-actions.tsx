import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import type { Transaction } from "@/lib/api/types";
import { openSupport } from "@/lib/support/support-link";
import { spacing } from "@/lib/ui/theme";

import { ShareSheet } from "./share-sheet";

export function ReceiptActions({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);

  return (
    <View style={styles.actions}>
      <Button
        variant="pill"
        icon="share"
        label={t("receipts.actions.share")}
        onPress={() => setIsSharing(true)}
      />
      <Button
        variant="pill"
        icon="flag"
        label={t("receipts.actions.report")}
        onPress={() => openSupport({ topic: "transaction", transactionId: transaction.id })}
      />
      {isSharing && <ShareSheet transaction={transaction} onClose={() => setIsSharing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
