import { StyleSheet, View } from "react-native";

import { type ColorName, spacing } from "@/lib/ui/theme";

import { Card } from "./card";
import { Text } from "./text";
import { useIsLargeText } from "./use-is-large-text";

export interface DetailRow {
  label: string;
  value: string;
  color?: ColorName;
  /** Uses smaller text, for a long identifier. */
  isCompact?: boolean;
}

export function DetailRows({ rows }: { rows: readonly DetailRow[] }) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {rows.map(({ label, value, color, isCompact }) => (
        <View key={label} accessible style={[styles.row, !isLargeText && styles.columns]}>
          <Text variant="detail" color="textSecondary">
            {label}
          </Text>
          <Text
            variant={isCompact ? "caption" : "detail"}
            weight="medium"
            color={color}
            style={!isLargeText && styles.value}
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
  columns: { flexDirection: "row", gap: spacing.lg },
  value: { flex: 1, textAlign: "right" },
});
