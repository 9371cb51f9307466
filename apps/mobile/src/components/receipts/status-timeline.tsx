import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Transaction } from "@/lib/api/types";
import { buildTimeline, type TimelineStep } from "@/lib/receipts/timeline";
import { type ColorName, radii, spacing, useTheme } from "@/lib/ui/theme";

const STATE_COLORS: Record<TimelineStep["state"], ColorName> = {
  complete: "accent",
  current: "warning",
  failed: "danger",
};

export function StatusTimeline({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const steps = buildTimeline(transaction);
  if (steps.length === 0) return null;
  return (
    <Card role="list" aria-label={t("receipts.timeline.label")}>
      {steps.map((step, index) => (
        <Step key={step.title} {...step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

function Step({ state, title, detail, isLast }: TimelineStep & { isLast: boolean }) {
  const { colors } = useTheme();
  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.dot, { backgroundColor: colors[STATE_COLORS[state]] }]} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.textAboveStep]}>
        <Text variant="detail" weight="medium">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {state === "current" && <ActivityIndicator aria-hidden color={colors.warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: spacing.md },
  track: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.xs },
  dot: { width: 12, height: 12, borderRadius: radii.capsule },
  connector: { flex: 1, width: 2 },
  text: { flex: 1, gap: 2 },
  textAboveStep: { paddingBottom: spacing.md },
});
