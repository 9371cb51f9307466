import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { MAX_COMPACT_FONT_SCALE, spacing } from "@/lib/ui/theme";

/** Distinguishes one agent's sales from those of the whole group. */
export function AgentHeading({ name }: { name: string }) {
  return (
    <View style={styles.heading}>
      <Avatar name={name} size={36} />
      <Text
        role="heading"
        variant="headline"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
});
