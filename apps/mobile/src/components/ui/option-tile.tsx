import type { PropsWithChildren } from "react";
import { Keyboard, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

import { Touchable } from "./touchable";

const CELL_PADDING = spacing.xs;

export function OptionGrid({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

export function useSelectionStyle(isSelected: boolean): ViewStyle {
  const { colors } = useTheme();
  return {
    borderWidth: 1.5,
    borderColor: isSelected ? colors.text : colors.surface,
    backgroundColor: isSelected ? colors.background : colors.surface,
  };
}

interface OptionTileProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  columnCount: number;
  style?: ViewProps["style"];
  onSelect: () => void;
}

/** A radio button in an `OptionGrid`, outlined while it is selected. */
export function OptionTile({
  label,
  isSelected,
  columnCount,
  style,
  onSelect,
  children,
}: OptionTileProps) {
  const selectionStyle = useSelectionStyle(isSelected);

  // Rounded down, because three cells of 100 / 3 percent can exceed their row and wrap.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View style={[styles.cell, { width: `${widthPercent}%` }]}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        style={[styles.tile, selectionStyle, style]}
        onPress={() => {
          Keyboard.dismiss();
          onSelect();
        }}
      >
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderCurve: "continuous",
  },
});
