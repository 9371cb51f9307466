import { StyleSheet } from "react-native";

import { Divider } from "@/components/ui/divider";
import { spacing } from "@/lib/ui/theme";

/** Separates a screen footer's text from the form that scrolls under it. */
export function FooterDivider() {
  return <Divider style={styles.divider} />;
}

const styles = StyleSheet.create({
  // Extends through the footer's padding to its top edge.
  divider: { marginHorizontal: -spacing.screen, marginTop: -spacing.sm, marginBottom: spacing.sm },
});
