import { StyleSheet, View } from "react-native";

import { type ColorName, spacing } from "@/lib/ui/theme";

import { Card } from "./card";
import { Text } from "./text";
import { useIsLargeText } from "./use-is-large-text";

export interface DetailRow {
  label: string;
  value: string;
  color?: ColorName;
  /** For a long identifier: smaller text, which moves under the label if it does not fit. */
  isCompact?: boolean;
}

export function DetailRows({ rows }: { rows: readonly DetailRow[] }) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {rows.map(({ label, value, color, isCompact }) => (
        <View
          key={label}
          accessible
          style={[styles.row, !isLargeText && [styles.columns, isCompact && styles.compactRow]]}
        >
          <Text variant="detail" color="textSecondary">
            {label}
          </Text>
          <Text
            variant={isCompact ? "caption" : "detail"}
            weight="medium"
            color={color}
            style={!isLargeText && (isCompact ? styles.compactValue : styles.value)}
          >
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.sm },
  columns: { flexDirection: "row", columnGap: spacing.lg },
  compactRow: { flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  // Narrow enough for a 30-digit session ID beside its label.
  compactValue: { flexGrow: 1, fontSize: 12, letterSpacing: -0.3, textAlign: "right" },
  value: { flex: 1, textAlign: "right" },
});
