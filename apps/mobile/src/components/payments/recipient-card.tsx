import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { sizes, spacing } from "@/lib/ui/theme";

// At a larger scale, a long name pushes the amount's keypad off a 640 pt screen.
const MAX_FONT_SCALE = 1.3;

interface RecipientCardProps {
  name: string;
  details: string;
  avatar: ReactNode;
  onChange?: () => void;
}

export function RecipientCard({ name, details, avatar, onChange }: RecipientCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && avatar}
      <View accessible style={styles.text}>
        <Text variant="row" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {details}
        </Text>
      </View>
      {onChange && <Button variant="link" label={t("common.change")} onPress={onChange} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
