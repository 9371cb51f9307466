import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { radii, spacing, useTheme } from "@/lib/ui/theme";

import type { ButtonAction } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useIsLargeText } from "./use-is-large-text";

/** Two or three tiles, which stack at large font scales. */
export function ActionTileRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  return <View style={[styles.actions, !isLargeText && styles.row]}>{children}</View>;
}

interface ActionTileProps extends ButtonAction {
  icon: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  ...pressProps
}: ActionTileProps) {
  const backgroundColor = useTheme().colors.surface;
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={accessibilityLabel}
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
  // The maximum makes a row of two equal.
  rowTile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "28%",
    maxWidth: "49.1%",
    gap: spacing.xs,
    paddingHorizontal: 6,
  },
  stackedTile: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
