import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = [styles.selected, { backgroundColor: colors.raised }];
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surface }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="label"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.card },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.card - spacing.xs,
  },
  selected: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.14)" },
});
