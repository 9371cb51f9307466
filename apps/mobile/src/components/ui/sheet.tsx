import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import { radii, spacing, useTheme } from "@/lib/theme";

import { CanAutoFocusContext } from "./input";
import { Text } from "./text";
import { useSheetMotion } from "./use-sheet-motion";

// An Android Modal's window gets the input focus shortly after onShow, with no event of its own.
const WINDOW_FOCUS_DELAY_MS = 250;

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  /** Names a sheet that has no title. */
  accessibilityLabel?: string;
  /** When false, the scrim, a drag and Android's back button do nothing. */
  isDismissable?: boolean;
  /** Blocks screen capture. Required for a sheet that takes a PIN. */
  isSecure?: boolean;
  /** Fills the screen without scrolling or padding, for a child that is a list. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet whose content is mounted only while it is open. */
export function Sheet(props: SheetProps) {
  if (!props.isOpen) return null;
  return props.isSecure ? <SecureSheetModal {...props} /> : <SheetModal {...props} />;
}

// An Android Modal has its own window and copies FLAG_SECURE from the activity only at creation.
function SecureSheetModal(props: SheetProps) {
  const isCaptureBlocked = useScreenCaptureBlock();
  return isCaptureBlocked ? <SheetModal {...props} /> : null;
}

function SheetModal({
  onClose,
  title,
  accessibilityLabel = title,
  isDismissable = true,
  isFullHeight,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dismiss, dragGesture, panelStyle, scrimStyle } = useSheetMotion(isDismissable, onClose);
  const panelColors = { backgroundColor: colors.background, outlineColor: colors.border };
  const [canAutoFocus, setCanAutoFocus] = useState(Platform.OS !== "android");

  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onShow={() => void setTimeout(() => setCanAutoFocus(true), WINDOW_FOCUS_DELAY_MS)}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
            <Pressable
              role="button"
              aria-label={t("common.close")}
              disabled={!isDismissable}
              onPress={dismiss}
              style={[styles.fill, { backgroundColor: colors.scrim }]}
            />
          </Animated.View>
          <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
            <SafeAreaView edges={["top"]} style={styles.overlay}>
              <Animated.View
                onAccessibilityEscape={dismiss}
                style={[styles.panel, panelColors, isFullHeight && styles.fullHeight, panelStyle]}
              >
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false}>
                    <SheetHeader title={title} />
                  </View>
                </GestureDetector>
                <CanAutoFocusContext value={canAutoFocus}>
                  <SheetBody isFullHeight={isFullHeight}>{children}</SheetBody>
                </CanAutoFocusContext>
                <SafeAreaView edges={["bottom"]} style={styles.bottomEdge}>
                  {footer ? <View style={styles.footer}>{footer}</View> : null}
                </SafeAreaView>
              </Animated.View>
            </SafeAreaView>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetHeader({ title }: Pick<SheetProps, "title">) {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
      {title ? (
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
      ) : null}
    </View>
  );
}

function SheetBody({ isFullHeight, children }: Pick<SheetProps, "isFullHeight" | "children">) {
  if (isFullHeight) return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    marginTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    outlineStyle: "solid",
    outlineWidth: StyleSheet.hairlineWidth,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0, marginTop: 48 },
  header: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  handle: { alignSelf: "center", width: 36, height: 5, borderRadius: radii.capsule },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  bottomEdge: { paddingTop: spacing.sm },
  footer: { gap: 10, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
