import { LegendList, type LegendListProps, type LegendListRef } from "@legendapp/list/react-native";
import type { RefAttributes } from "react";
import { Platform } from "react-native";

type VirtualListProps<Item> = LegendListProps<Item> & RefAttributes<LegendListRef>;

const KEYBOARD_PROPS = {
  keyboardDismissMode: "on-drag",
  keyboardShouldPersistTaps: "handled",
} as const;

/** A virtualized list whose rows can be pressed while the keyboard is open. */
export function VirtualList<Item>({ testID, ...listProps }: VirtualListProps<Item>) {
  // LegendList forwards these props unfiltered, and only a native scroll view accepts them.
  const scrollViewProps = Platform.select({ native: { testID, ...KEYBOARD_PROPS } });
  return <LegendList {...listProps} {...scrollViewProps} />;
}
