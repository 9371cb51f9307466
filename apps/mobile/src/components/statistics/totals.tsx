import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import type { DetailRow } from "@/components/ui/detail-rows";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { formatPercentage } from "@/lib/statistics/figures";
import { spacing } from "@/lib/ui/theme";

interface TotalRowProps extends Pick<ListRowProps, "leading" | "hasDivider" | "onPress"> {
  label: string;
  countLabel: string;
  amountKobo: number;
  totalKobo: number;
}

export function TotalRow({ label, countLabel, amountKobo, totalKobo, ...rowProps }: TotalRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      subtitle={countLabel}
      value={
        <>
          <Text variant="detail" weight="semibold" isTabular>
            {formatNaira(amountKobo)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatPercentage(amountKobo, totalKobo)}
          </Text>
        </>
      }
      hasChevron={rowProps.onPress !== undefined}
    />
  );
}

/** Side by side, or stacked when an amount needs more than half of the width. */
export function TotalTiles({ totals }: { totals: DetailRow[] }) {
  return (
    <View style={styles.tiles}>
      {totals.map(({ label, value, color }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={styles.tile}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="title" color={color} style={styles.value}>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: "48%", paddingVertical: spacing.md },
  value: { fontSize: 20 },
});
