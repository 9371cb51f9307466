import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: ViewProps["style"];
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
  ...pressProps
}: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? "background" : "text";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      {...pressProps}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface RemovableChipProps extends Pick<ChipProps, "label" | "onPress" | "accessibilityLabel"> {
  removalLabel: string;
  onRemove(): void;
}

/** A selected chip whose × is a second button. VoiceOver cannot reach a button inside another. */
export function RemovableChip(props: RemovableChipProps) {
  const { label, accessibilityLabel, removalLabel, onPress, onRemove } = props;
  const { colors } = useTheme();
  return (
    <View style={styles.removableChip}>
      <View style={[styles.removableBackground, { backgroundColor: colors.text }]} />
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.editButton}>
        <Text
          variant="label"
          color="background"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </Text>
      </Touchable>
      <Touchable aria-label={removalLabel} onPress={onRemove} style={styles.removeButton}>
        <View style={[styles.separator, { backgroundColor: colors.textSecondary }]} />
        <Icon name="close" size={16} color="background" />
      </Touchable>
    </View>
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
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
  removableChip: { flexDirection: "row", alignItems: "center" },
  removableBackground: {
    position: "absolute",
    left: 0,
    right: 0,
    height: CHIP_HEIGHT,
    borderRadius: radii.capsule,
  },
  editButton: {
    height: sizes.touchTarget,
    justifyContent: "center",
    paddingLeft: 14,
    paddingRight: 10,
  },
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  separator: { position: "absolute", left: 0, width: 1, height: 18 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
