import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/lib/ui/theme";

import { Button, type ButtonAction } from "./button";
import { Card } from "./card";
import { Text } from "./text";

export function SectionHeader({ title, action }: { title: string; action?: ButtonAction }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headline" style={styles.headerTitle}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

/** Rows on one card, as in a settings screen. */
export function GroupedSection({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="label" color="textSecondary" style={styles.groupTitle}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.groupCard}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  headerTitle: { flex: 1, paddingVertical: spacing.sm },
  group: { gap: spacing.sm },
  groupTitle: { paddingHorizontal: spacing.xs },
  groupCard: { paddingVertical: 0 },
});
