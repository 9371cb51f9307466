import { StyleSheet, View, type ViewProps } from "react-native";

import { radii, spacing, useTheme } from "@/lib/ui/theme";

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderCurve: "continuous" },
});
