import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ButtonAction } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import type { Transaction } from "@/lib/api/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getNextPayment } from "@/lib/receipts/summary";
import { useShareReceipt } from "@/lib/receipts/use-share-receipt";
import { openSupport } from "@/lib/support/support-link";
import type { IconName } from "@/lib/ui/icons";
import { radii, spacing, useTheme } from "@/lib/ui/theme";

import { ShareSheet } from "./share-sheet";

interface ReceiptActionsProps {
  transaction: Transaction;
  query: UseQueryResult<Transaction>;
}

export function ReceiptActions({ transaction, query }: ReceiptActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const sharing = useShareReceipt(transaction, query);
  const nextPayment = getNextPayment(transaction);

  return (
    <>
      <View style={[styles.actions, !isLargeText && styles.row]}>
        <ActionTile icon="share" label={t("receipts.actions.share")} onPress={sharing.openSheet} />
        {nextPayment && (
          <ActionTile
            icon={nextPayment.icon}
            label={nextPayment.label}
            disabled={!isOnline}
            onPress={() => router.navigate(nextPayment.href)}
          />
        )}
        <ActionTile
          icon="flag"
          label={t("receipts.actions.report")}
          onPress={() => openSupport({ topic: "transaction", transactionId: transaction.id })}
        />
      </View>
      <ShareSheet sharing={sharing} />
    </>
  );
}

interface ActionTileProps extends ButtonAction {
  icon: IconName;
  disabled?: boolean;
}

function ActionTile({ icon, label, ...pressProps }: ActionTileProps) {
  const backgroundColor = useTheme().colors.surface;
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      {...pressProps}
      style={[styles.tile, isLargeText ? styles.stackedTile : styles.rowTile, { backgroundColor }]}
    >
      <Icon name={icon} size={22} />
      <Text
        variant="caption"
        weight="medium"
        align={isLargeText ? undefined : "center"}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: "row" },
  tile: {
    alignItems: "center",
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: "continuous",
  },
  // Each tile is as wide as its label needs, so that three fit a 360-point screen on one line.
  rowTile: { flexGrow: 1, flexShrink: 1, minWidth: "28%", gap: spacing.xs, paddingHorizontal: 6 },
  stackedTile: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
