import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDevice } from "@/device/device-services";
import { appConfig } from "@/lib/api/app-config";
import { MAX_FIXED_AREA_FONT_SCALE, sizes, spacing } from "@/lib/ui/theme";

const DOCUMENTS = [
  { name: "terms", icon: "document", url: appConfig.termsUrl },
  { name: "privacy", icon: "eyeOff", url: appConfig.privacyUrl },
] as const;

/** The last line of a screen's footer. Its touch targets extend into the footer's padding. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  return (
    <View style={styles.links}>
      {DOCUMENTS.map(({ name, url }) => (
        <Touchable key={name} role="link" onPress={() => openUrl(url)} style={styles.link}>
          <Text
            variant="caption"
            weight="medium"
            color="accent"
            maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
          >
            {t(`auth.legal.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function LegalRows() {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  return DOCUMENTS.map(({ name, icon, url }, index) => (
    <ListRow
      key={name}
      hasChevron
      hasDivider={index === 0}
      role="link"
      icon={icon}
      title={t(`auth.legal.${name}`)}
      onPress={() => openUrl(url)}
    />
  ));
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
