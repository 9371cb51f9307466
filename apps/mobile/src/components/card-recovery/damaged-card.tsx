import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandCard } from "@/components/ui/brand-card";
import { FoilStrip } from "@/components/ui/foil-strip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { type CardRecovery, UNREADABLE_DIGIT } from "@/lib/card-recovery/use-card-recovery";
import { CARD_PIN_LENGTH } from "@/lib/formats/card-numbers";
import { groupDigits } from "@/lib/formats/digits";
import { gradients, MAX_FIXED_AREA_FONT_SCALE, sizes, spacing, useTheme } from "@/lib/ui/theme";

const GROUP_LENGTH = 4;

/** The card with its serial and the PIN as entered so far. */
export function DamagedCard({ recovery }: { recovery: CardRecovery }) {
  const { t } = useTranslation();
  const { serial, partialCardPin, unreadableCount } = recovery;
  const serialLabel = t("cardRecovery.serialOnCard", { serial: groupDigits(serial) });
  const spokenDigits = [...partialCardPin]
    .map((digit) => (digit === UNREADABLE_DIGIT ? t("cardRecovery.unreadableDigit") : digit))
    .join(" ");

  return (
    <BrandCard style={styles.card}>
      <Touchable
        aria-label={`${t("common.change")}, ${serialLabel}`}
        onPress={recovery.editSerial}
        style={styles.serial}
      >
        <Text
          variant="detail"
          weight="medium"
          color="onBrand"
          isTabular
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
          style={styles.serialText}
        >
          {serialLabel}
        </Text>
        <Icon name="edit" size={18} color="onBrandSecondary" />
      </Touchable>
      <FoilStrip
        accessible
        role="img"
        aria-label={t("cardRecovery.pinLabel", { digits: spokenDigits })}
        style={styles.foil}
      >
        {Array.from({ length: CARD_PIN_LENGTH }, (_, index) => (
          <DigitCell key={index} index={index} partialCardPin={partialCardPin} />
        ))}
      </FoilStrip>
      <View accessible aria-live="polite" style={styles.progress}>
        <Text
          variant="caption"
          color="onBrandSecondary"
          isTabular
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        >
          {t("cards.digitCount", {
            enteredCount: partialCardPin.length,
            totalCount: CARD_PIN_LENGTH,
          })}
        </Text>
        {unreadableCount > 0 && (
          <Text
            variant="caption"
            weight="medium"
            color="onBrand"
            isTabular
            maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
          >
            {t("cardRecovery.unreadableCount", { unreadableCount })}
          </Text>
        )}
      </View>
    </BrandCard>
  );
}

function DigitCell({ index, partialCardPin }: { index: number; partialCardPin: string }) {
  const { colors } = useTheme();
  const digit = partialCardPin.at(index);
  const startsGroup = index > 0 && index % GROUP_LENGTH === 0;
  return (
    <View
      style={[
        styles.cell,
        startsGroup && styles.groupStart,
        digit === UNREADABLE_DIGIT && styles.unreadable,
      ]}
    >
      <Text
        weight="semibold"
        color="onFoil"
        allowFontScaling={false}
        style={[styles.digit, !digit && styles.placeholder]}
      >
        {digit ?? "•"}
      </Text>
      {index === partialCardPin.length && (
        <View style={[styles.cursor, { backgroundColor: colors.onFoil }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  serial: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  serialText: { flexShrink: 1 },
  foil: { gap: 1, minHeight: sizes.control, paddingHorizontal: 10 },
  cell: { flex: 1, alignItems: "center", borderRadius: spacing.xs },
  groupStart: { marginLeft: spacing.sm },
  unreadable: { backgroundImage: gradients.gold },
  digit: { fontSize: 20, lineHeight: 30 },
  placeholder: { opacity: 0.3 },
  cursor: { position: "absolute", right: 1, bottom: 0, left: 1, height: 2 },
  progress: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginTop: 10,
  },
});
