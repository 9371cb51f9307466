import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/lib/ui/theme";

import { Screen, type ScreenProps } from "./screen";
import { Text } from "./text";

// Android ends a tab's content above the tab bar. iOS extends it under the bar and includes the
// bar's height in the bottom inset.
const TAB_EDGES: ScreenProps["edges"] = Platform.OS === "ios" ? ["top", "bottom"] : ["top"];

// Keeps "Transactions" and two buttons on one line of a 360-point screen.
const MAX_TITLE_FONT_SCALE = 1.15;

interface TabScreenProps extends Omit<ScreenProps, "edges" | "header"> {
  title?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
}

export function TabScreen({ title, actions, ...screenProps }: TabScreenProps) {
  return (
    <Screen
      {...screenProps}
      edges={TAB_EDGES}
      header={
        title ? (
          <View style={styles.titleBar}>
            <Text
              role="heading"
              variant="largeTitle"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
});
