import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useTheme } from "@/lib/theme";

import { useRefreshControl } from "./use-refresh-control";

export interface ScreenProps extends PropsWithChildren {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the child is a list; the content then has no padding. */
  isScrollable?: boolean;
  onRefresh?(): Promise<unknown>;
  /** The safe-area edges that no native header or tab bar covers. */
  edges?: ("top" | "bottom")[];
  contentStyle?: ViewProps["style"];
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  edges = ["bottom"],
  contentStyle,
  children,
}: ScreenProps) {
  const backgroundColor = useTheme().colors.background;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingTop = edges.includes("top") ? insets.top : 0;
  const paddingBottom = edges.includes("bottom") ? insets.bottom : 0;

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop, paddingBottom }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: paddingBottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.sm },
  footer: { gap: 10, padding: spacing.screen, paddingTop: spacing.sm },
});
