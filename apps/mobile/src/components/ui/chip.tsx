import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  ...pressProps
}: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? "background" : "text";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      {...pressProps}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 38,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
