import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import {
  gradients,
  MAX_COMPACT_FONT_SCALE,
  MAX_FIXED_AREA_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from "@/lib/ui/theme";

import { IconButton } from "./icon-button";
import { CanAutoFocusContext } from "./input";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";
import { useScrollOverflow } from "./use-scroll-overflow";
import { useSheetMotion } from "./use-sheet-motion";

// An Android Modal's window gets the input focus shortly after onShow, with no event of its own.
const WINDOW_FOCUS_DELAY_MS = 250;

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  /** Called once a closed sheet is gone. Until then, iOS cannot present another dialog. */
  onDismiss?(): void;
  /** If set, the scrim, a drag and Android's back button call this and leave the sheet open. */
  onBack?(): void;
  title?: string;
  /** Stays in view under the title, however little room the content has. */
  subtitle?: string;
  /** Names a sheet that has no title. */
  accessibilityLabel?: string;
  /** When false, the scrim, a drag and Android's back button do nothing. */
  isDismissable?: boolean;
  /** Blocks screen capture and adds a close button. Required for a sheet that takes a PIN. */
  isSecure?: boolean;
  /** Fills the screen without scrolling or padding, for a list, and adds a close button. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet whose content is mounted only while it is open. */
export function Sheet({ onDismiss, ...props }: SheetProps) {
  const [isPresented, setIsPresented] = useState(props.isOpen);
  if (props.isOpen && !isPresented) setIsPresented(true);
  if (!isPresented) return null;

  function finishDismissal() {
    setIsPresented(false);
    onDismiss?.();
  }

  const ModalComponent = props.isSecure ? SecureSheetModal : SheetModal;
  return <ModalComponent {...props} onDismiss={finishDismissal} />;
}

// An Android Modal has its own window and copies FLAG_SECURE from the activity only at creation.
function SecureSheetModal(props: SheetProps) {
  const isCaptureBlocked = useScreenCaptureBlock();
  return isCaptureBlocked ? <SheetModal {...props} /> : null;
}

function SheetModal({
  isOpen,
  onClose,
  onDismiss,
  onBack,
  isDismissable = true,
  ...contentProps
}: SheetProps) {
  const motion = useSheetMotion({ isOpen, isDismissable, onClose, onBack });
  const [canAutoFocus, setCanAutoFocus] = useState(Platform.OS !== "android");
  const name = contentProps.accessibilityLabel ?? contentProps.title;
  // A native Modal drops aria-label, so the name is also announced.
  useAnnouncement(name);

  useLayoutEffect(() => Keyboard.dismiss(), []);

  // Android removes a hidden Modal in the same commit, and emits no dismissal event.
  const emitDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!isOpen && Platform.OS === "android") emitDismissal();
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={name}
      onShow={() => void setTimeout(() => setCanAutoFocus(true), WINDOW_FOCUS_DELAY_MS)}
      onDismiss={onDismiss}
      onRequestClose={motion.dismiss}
    >
      <CanAutoFocusContext value={canAutoFocus}>
        {isOpen && <SheetContent {...contentProps} isDismissable={isDismissable} motion={motion} />}
      </CanAutoFocusContext>
    </Modal>
  );
}

interface SheetContentProps extends Omit<SheetProps, "isOpen" | "onClose"> {
  motion: ReturnType<typeof useSheetMotion>;
}

function SheetContent({
  motion: { dismiss, dragGesture, panelStyle, scrimStyle },
  title,
  subtitle,
  isDismissable,
  isSecure,
  isFullHeight,
  footer,
  children,
}: SheetContentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const panelColors = { backgroundColor: colors.background, outlineColor: colors.border };
  const closeProps = { disabled: !isDismissable, onPress: dismiss };
  const hasCloseButton = isSecure || isFullHeight;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Animated.View aria-hidden={hasCloseButton} style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            role="button"
            aria-label={t("common.close")}
            {...closeProps}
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
                  <SheetHeader title={title} subtitle={subtitle} hasCloseButton={hasCloseButton} />
                </View>
              </GestureDetector>
              <SheetBody isFullHeight={isFullHeight}>{children}</SheetBody>
              <SafeAreaView edges={["bottom"]} style={styles.bottomEdge}>
                {footer ? <View style={styles.footer}>{footer}</View> : null}
              </SafeAreaView>
              {hasCloseButton && (
                <View style={styles.closeButton}>
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t("common.close")}
                    {...closeProps}
                  />
                </View>
              )}
            </Animated.View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SheetHeader({
  title,
  subtitle,
  hasCloseButton,
}: Pick<SheetProps, "title" | "subtitle"> & { hasCloseButton?: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
      {title ? (
        <Text
          role="heading"
          variant="headline"
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
          style={hasCloseButton && styles.closableTitle}
        >
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text
          variant="detail"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

function SheetBody({ isFullHeight, children }: Pick<SheetProps, "isFullHeight" | "children">) {
  const { colors } = useTheme();
  const { hasOverflow, measurementProps } = useScrollOverflow(styles.content.paddingBottom);
  if (isFullHeight) return <View style={styles.fill}>{children}</View>;
  return (
    <>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...measurementProps}
      >
        {children}
      </ScrollView>
      {hasOverflow && <View style={[styles.scrollEdge, { borderColor: colors.border }]} />}
    </>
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
  closableTitle: { paddingHorizontal: spacing.xxl },
  subtitle: { marginTop: -14 },
  // Centred on the first line of the title.
  closeButton: { position: "absolute", top: 18, right: spacing.sm },
  header: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  handle: { alignSelf: "center", width: 36, height: 5, borderRadius: radii.capsule },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  // A shadow over the last visible points shows that the content continues under the footer.
  scrollEdge: {
    height: spacing.lg,
    marginTop: -spacing.lg,
    borderBottomWidth: 1,
    backgroundImage: gradients.scrollEdge,
    pointerEvents: "none",
  },
  bottomEdge: { paddingTop: spacing.sm },
  footer: { gap: 10, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
