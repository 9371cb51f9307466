import { SymbolView } from "expo-symbols";
import { Platform, StyleSheet, useWindowDimensions } from "react-native";

import { type IconName, icons } from "@/lib/ui/icons";
import { type ColorName, useTheme } from "@/lib/ui/theme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 22, color = "text" }: IconProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { ios, android } = icons[name];
  return (
    <SymbolView
      aria-hidden
      name={{ ios, android, web: android }}
      // Android draws the symbol as text, which the system font scale would push out of its box.
      size={Platform.OS === "ios" ? size : size / fontScale}
      tintColor={colors[color]}
      style={[styles.icon, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: "center", justifyContent: "center" },
});
