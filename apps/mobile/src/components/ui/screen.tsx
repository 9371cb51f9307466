import { type PropsWithChildren, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_FONT_SCALE, spacing, useTheme } from "@/lib/ui/theme";

import { Divider } from "./divider";
import { useRefreshControl } from "./use-refresh-control";
import { useScrollOverflow } from "./use-scroll-overflow";

/** From the caret to the bottom of a field's error message, at a font scale of 1. */
const FIELD_CLEARANCE = 52;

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
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({
  header,
  isScrollable = true,
  edges = ["bottom"],
  ...bodyProps
}: ScreenProps) {
  const backgroundColor = useTheme().colors.background;
  const insets = useSafeAreaInsets();
  const paddingTop = edges.includes("top") ? insets.top : 0;
  const paddingBottom = edges.includes("bottom") ? insets.bottom : 0;
  return (
    <View style={[styles.fill, { backgroundColor, paddingTop, paddingBottom }]}>
      {header}
      {isScrollable ? (
        <ScrollingBody {...bodyProps} bottomInset={paddingBottom} />
      ) : (
        <FixedBody {...bodyProps} />
      )}
    </View>
  );
}

type BodyProps = Pick<
  ScreenProps,
  "footer" | "onRefresh" | "contentStyle" | "scrollViewRef" | "children"
>;

/** Lifts the footer with the keyboard and scrolls the focused field above it. */
function ScrollingBody({
  footer,
  onRefresh,
  contentStyle,
  scrollViewRef,
  bottomInset,
  children,
}: BodyProps & { bottomInset: number }) {
  const backgroundColor = useTheme().colors.background;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const { hasOverflow, measurementProps } = useScrollOverflow(styles.content.padding);
  const { fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE * Math.min(fontScale, MAX_FONT_SCALE)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentStyle]}
        {...measurementProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor }]}
          >
            {(hasOverflow || isKeyboardVisible) && <Divider style={styles.footerEdge} />}
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** Shrinks by as much as the keyboard overlaps it, which accounts for a tab bar or header. */
function FixedBody({ footer, contentStyle, children }: BodyProps) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View style={[styles.fill, contentStyle]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.sm },
  footer: { gap: 10, padding: spacing.screen, paddingTop: spacing.sm },
  footerEdge: { position: "absolute", top: 0, right: 0, left: 0 },
});
