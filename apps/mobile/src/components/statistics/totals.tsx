import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import type { DetailRow } from "@/components/ui/detail-rows";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useSelectionStyle } from "@/components/ui/option-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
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

export function TotalTiles({ totals }: { totals: DetailRow[] }) {
  return (
    <View style={styles.tiles}>
      {totals.map((total) => (
        <View
          key={total.label}
          accessible
          role="group"
          aria-label={`${total.label}, ${total.value}`}
          style={styles.cell}
        >
          <TotalTile {...total} />
        </View>
      ))}
    </View>
  );
}

interface TotalOptionsProps {
  label: string;
  options: (DetailRow & { isSelected: boolean; onSelect(): void })[];
}

/** Tiles that are radio buttons. */
export function TotalOptions({ label, options }: TotalOptionsProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {options.map(({ onSelect, ...total }) => (
        <Touchable
          key={total.label}
          role="radio"
          aria-label={`${total.label}, ${total.value}`}
          aria-checked={total.isSelected}
          style={styles.cell}
          onPress={onSelect}
        >
          <TotalTile {...total} />
        </Touchable>
      ))}
    </View>
  );
}

function TotalTile({
  label,
  value,
  color,
  isSelected = false,
}: DetailRow & { isSelected?: boolean }) {
  const selectionStyle = useSelectionStyle(isSelected);
  return (
    <Card style={[styles.tile, selectionStyle]}>
      <Text variant="caption" color={isSelected ? "text" : "textSecondary"}>
        {label}
      </Text>
      <Text variant="title" color={color} style={styles.value}>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Side by side, or stacked when an amount needs more than half of the width.
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: "48%" },
  tile: { paddingHorizontal: 14, paddingVertical: 10 },
  value: { fontSize: 20 },
});
