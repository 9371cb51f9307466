import { StyleSheet, View } from "react-native";

import type { IconName } from "@/lib/icons";
import { radii, sizes, spacing, type Tone, tones, useTheme } from "@/lib/theme";

import type { ButtonAction } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useAnnouncement } from "./use-announcement";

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
}

export function Banner({ message, tone = "neutral", icon, action }: BannerProps) {
  const { colors } = useTheme();
  const color = tone === "neutral" ? "textSecondary" : tones[tone].foreground;
  useAnnouncement(tone === "danger" || tone === "accent" ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon ?? defaultIcons[tone]} size={20} color={color} />
      <Text
        role={tone === "danger" ? "alert" : undefined}
        variant="label"
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="label" weight="semibold" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.banner,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: "40%", minHeight: sizes.touchTarget, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
