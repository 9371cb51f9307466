import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing, useTheme } from "@/lib/ui/theme";

/** Separates a screen footer's text from the form that scrolls under it. */
export function FooterDivider() {
  return <Divider style={styles.divider} />;
}

export function Divider({ style }: Pick<ViewProps, "style">) {
  const { colors } = useTheme();
  return (
    <View style={[{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }, style]} />
  );
}

const styles = StyleSheet.create({
  // Extends through the footer's padding to its top edge.
  divider: { marginHorizontal: -spacing.screen, marginTop: -spacing.sm, marginBottom: spacing.sm },
});
