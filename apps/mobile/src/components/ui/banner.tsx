import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import {
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
  useTheme,
} from "@/lib/ui/theme";

import type { ButtonAction } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useAnnouncement } from "./use-announcement";
import { useIsLargeText } from "./use-is-large-text";

const defaultIcons: Record<Tone, IconName> = {
  neutral: "info",
  accent: "checkCircle",
  warning: "warning",
  danger: "error",
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  /** Adds a close button. */
  onDismiss?(): void;
}

export function Banner({ message, tone = "neutral", icon, action, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || onDismiss !== undefined;
  const color = tone === "neutral" ? "textSecondary" : tones[tone].foreground;
  useAnnouncement(tone === "danger" || tone === "accent" ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tones[tone].background] }]}>
      {!isLargeText && (
        <View style={[styles.icon, action && !isStacked && styles.centeredIcon]}>
          <Icon name={icon ?? defaultIcons[tone]} size={20} color={color} />
        </View>
      )}
      <View style={[styles.fill, !isStacked && styles.columns]}>
        <Text
          role={tone === "danger" ? "alert" : undefined}
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.message, !isStacked && styles.fill]}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={action.onPress}
            style={[styles.action, isStacked ? styles.stackedAction : styles.inlineAction]}
          >
            <Text
              variant="label"
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable
          aria-label={t("common.dismiss")}
          onPress={onDismiss}
          style={styles.dismissButton}
        >
          <Icon name="close" size={18} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.banner,
  },
  icon: { height: sizes.touchTarget, justifyContent: "center" },
  centeredIcon: { alignSelf: "center" },
  fill: { flex: 1 },
  columns: { flexDirection: "row", alignItems: "center", gap: 10 },
  message: { paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: "center" },
  inlineAction: { maxWidth: "40%" },
  stackedAction: { marginTop: -spacing.lg, paddingVertical: spacing.md },
  dismissButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -10,
  },
  actionLabel: { textDecorationLine: "underline" },
});
