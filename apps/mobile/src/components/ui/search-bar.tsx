import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

import { Icon } from "./icon";
import { SearchField } from "./search-field";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useIsLargeText } from "./use-is-large-text";

interface MenuButtonProps {
  /** Read before `value` by screen readers. */
  label: string;
  value: string;
  /** A scope limits the search, so it is emphasized and precedes the field. */
  isScope?: boolean;
  onPress(): void;
}

interface SearchBarProps extends ComponentProps<typeof SearchField> {
  menu: MenuButtonProps;
}

/** A search field beside the button that sets its scope or its order. */
export function SearchBar({ menu, ...fieldProps }: SearchBarProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.bar, !isLargeText && styles.columns]}>
      {menu.isScope && <MenuButton {...menu} />}
      <View style={!isLargeText && styles.field}>
        <SearchField {...fieldProps} />
      </View>
      {!menu.isScope && <MenuButton {...menu} />}
    </View>
  );
}

function MenuButton({ label, value, isScope, onPress }: MenuButtonProps) {
  const { colors } = useTheme();
  const color = isScope ? "background" : "text";
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.menu, { backgroundColor: isScope ? colors.text : colors.surface }]}
    >
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {value}
      </Text>
      <Icon name="chevronDown" size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  columns: { flexDirection: "row" },
  field: { flex: 1 },
  menu: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.capsule,
  },
});
