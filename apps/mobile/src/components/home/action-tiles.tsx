import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { MAX_CONTROL_FONT_SCALE, radii, spacing, useTheme } from "@/lib/ui/theme";

const ACTIONS = [
  { name: "deposit", icon: "bank", href: "/deposit" },
  { name: "fund", icon: "card", href: "/fund" },
  { name: "send", icon: "send", href: "/send" },
  { name: "airtime", icon: "airtime", href: "/airtime" },
  { name: "data", icon: "wifi", href: "/data" },
  { name: "bills", icon: "bill", href: "/bills" },
] as const;

export function ActionTiles({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The basis decides how many tiles fit in a row; flexGrow then fills the row.
  const flexBasis = useIsLargeText() ? "45%" : "30%";

  return (
    <View style={styles.grid}>
      {ACTIONS.map(({ name, icon, href }) => (
        <Touchable
          key={name}
          aria-label={t(`home.actions.${name}`)}
          disabled={disabled}
          onPress={() => router.navigate(href)}
          style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}
        >
          <Icon name={icon} size={26} />
          <Text variant="label" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t(`home.actions.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: "continuous",
  },
});
