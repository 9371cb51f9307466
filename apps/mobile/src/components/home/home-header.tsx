import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/lib/session/session";
import { MAX_CONTROL_FONT_SCALE, spacing } from "@/lib/ui/theme";

interface HomeHeaderProps {
  /** The line above the user's name. */
  caption: string;
  accessory?: ReactNode;
}

export function HomeHeader({ caption, accessory }: HomeHeaderProps) {
  const fullName = useCurrentUser().fullName ?? "";
  return (
    <View style={styles.header}>
      <Avatar name={fullName} />
      <View style={styles.text}>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {caption}
        </Text>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {fullName}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
