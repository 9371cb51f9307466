import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { spacing, type Tone } from "@/lib/ui/theme";

import { Avatar } from "./avatar";
import { Button, type ButtonAction } from "./button";
import { Text } from "./text";
import { useIsLargeText } from "./use-is-large-text";

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, { paddingVertical: isLargeText ? spacing.sm : spacing.xl }]}>
      <Avatar icon={icon} tone={tone} size={isLargeText ? 44 : 64} />
      <View style={[styles.text, !isLargeText && styles.narrowText]}>
        {title ? (
          <Text role="heading" variant="headline" align="center">
            {title}
          </Text>
        ) : null}
        <Text variant="detail" color="textSecondary" align="center">
          {message}
        </Text>
        {action && <Button variant="link" {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  text: { maxWidth: "100%", gap: spacing.xs },
  narrowText: { maxWidth: 288 },
});
