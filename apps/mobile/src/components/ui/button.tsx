import { ActivityIndicator, StyleSheet, type ViewProps } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import {
  type ColorName,
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from "@/lib/ui/theme";

import { Icon } from "./icon";
import { Text, type TextVariant } from "./text";
import { Touchable } from "./touchable";

interface Appearance {
  shape: "capsule" | "pill" | "link";
  textVariant: TextVariant;
  foreground: ColorName;
  background?: ColorName;
}

type ButtonVariant = "primary" | "secondary" | "danger" | "link" | "pill";

const CAPSULE = { shape: "capsule", textVariant: "headline" } as const;

const appearances: Record<ButtonVariant, Appearance> = {
  primary: { ...CAPSULE, foreground: "background", background: "text" },
  secondary: { ...CAPSULE, foreground: "text", background: "surface" },
  danger: { ...CAPSULE, foreground: "danger", background: "dangerSurface" },
  pill: { shape: "pill", textVariant: "label", foreground: "text", background: "surface" },
  link: { shape: "link", textVariant: "detail", foreground: "accent" },
};

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: ViewProps["style"];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { shape, textVariant, foreground, background } = appearances[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[shape],
        background && { backgroundColor: colors[background] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={textVariant}
        weight={shape === "capsule" ? "semibold" : "medium"}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.capsule,
  },
  capsule: { minHeight: sizes.control, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  pill: { gap: 6, paddingHorizontal: 14 },
  link: { gap: spacing.xs },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
