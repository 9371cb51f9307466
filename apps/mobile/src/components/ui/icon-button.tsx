import { StyleSheet } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { radii, sizes, useTheme } from "@/lib/ui/theme";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: "surface" | "raised" | "primary" | "plain";
  disabled?: boolean;
}

export function IconButton({ icon, label, variant = "surface", ...pressProps }: IconButtonProps) {
  const { colors } = useTheme();
  const backgrounds = {
    surface: colors.surface,
    raised: colors.raised,
    primary: colors.text,
    plain: "transparent",
  };
  return (
    <Touchable
      aria-label={label}
      {...pressProps}
      style={[styles.button, { backgroundColor: backgrounds[variant] }]}
    >
      <Icon name={icon} color={variant === "primary" ? "background" : "text"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.capsule,
  },
});
