import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from "@/lib/ui/theme";

import { CardIllustration } from "./card-illustration";

interface BrandIntroProps extends PropsWithChildren {
  title: string;
  description: string;
  footer: ReactNode;
}

/** A screen with the logo and the card illustration. `children` goes between them. */
export function BrandIntro({ title, description, footer, children }: BrandIntroProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Screen edges={["top", "bottom"]} contentStyle={styles.content} footer={footer}>
      <View style={styles.wordmark}>
        <Logo />
        <Text variant="title">{t("common.appName")}</Text>
      </View>
      {children}
      {!isLargeText && <CardIllustration />}
      <Text role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </Text>
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.description}
      >
        {description}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  wordmark: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { maxWidth: 336 },
  description: { fontSize: 16, lineHeight: 23 },
});
