import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { BrandCard } from "@/components/ui/brand-card";
import { FoilStrip } from "@/components/ui/foil-strip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useDevice } from "@/device/device-services";
import { groupDigits } from "@/lib/formats/digits";
import {
  MAX_CONTROL_FONT_SCALE,
  MAX_FIXED_AREA_FONT_SCALE,
  spacing,
  useTheme,
} from "@/lib/ui/theme";

export function TokenCard({ token }: { token: string }) {
  const { t } = useTranslation();
  const { clipboard, playHaptic } = useDevice();
  const { mutate: copyToken, isSuccess: isCopied } = useMutation({
    mutationFn: () => clipboard.setText(token),
    onSuccess: () => playHaptic("selection"),
  });
  const confirmation = isCopied ? t("receipts.token.copied") : undefined;
  useAnnouncement(confirmation);

  return (
    <BrandCard hasWatermark={false} style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" color="onBrandSecondary" style={styles.fill}>
          {t("receipts.token.title")}
        </Text>
        <Text variant="caption" weight="medium" color="onBrand">
          {confirmation}
        </Text>
      </View>
      <Touchable
        aria-label={`${t("receipts.token.copy")}, ${groupDigits(token)}`}
        onPress={copyToken}
      >
        <FoilStrip style={styles.strip}>
          <Text
            variant="row"
            weight="semibold"
            isTabular
            color="onFoil"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.fill}
          >
            {groupDigits(token)}
          </Text>
          <Icon name={isCopied ? "check" : "copy"} size={20} color="onFoil" />
        </FoilStrip>
      </Touchable>
    </BrandCard>
  );
}

export function PendingTokenCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BrandCard accessible hasWatermark={false} style={styles.card}>
      <Text variant="caption" color="onBrandSecondary">
        {t("receipts.token.title")}
      </Text>
      <FoilStrip style={styles.strip}>
        <Text
          variant="row"
          color="onFoil"
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
          style={styles.fill}
        >
          {t("receipts.token.waiting")}
        </Text>
        <ActivityIndicator aria-hidden color={colors.onFoil} />
      </FoilStrip>
      <Text variant="caption" color="onBrand">
        {t("receipts.token.waitingDetail")}
      </Text>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: "row", gap: spacing.sm },
  strip: { paddingVertical: spacing.sm },
  fill: { flex: 1 },
});
