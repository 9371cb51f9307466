import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BrandCard } from "@/components/ui/brand-card";
import { FoilStrip } from "@/components/ui/foil-strip";
import { Input, type InputProps } from "@/components/ui/input";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import type { CardPinForm } from "@/lib/cards/use-card-pin-form";
import { CARD_PIN_LENGTH } from "@/lib/formats/card-numbers";
import { applyMask, createDigitMask } from "@/lib/formats/mask";
import { fonts, spacing, useTheme } from "@/lib/ui/theme";

export const CARD_PIN_PATTERN = "#### #### #### ####";

const CARD_PIN_MASK = createDigitMask(CARD_PIN_PATTERN);

/** Returns the props of a card PIN's text input, and blocks screen capture while it is mounted. */
function useCardPinInput(form: CardPinForm) {
  useScreenCaptureBlock();
  return {
    value: applyMask(form.digits, CARD_PIN_MASK),
    onChangeText: form.setText,
    inputMode: "numeric",
    autoComplete: "off",
    autoCorrect: false,
  } satisfies InputProps;
}

export function CardPinField({ form, autoFocus }: { form: CardPinForm; autoFocus: boolean }) {
  const { t } = useTranslation();
  const inputProps = useCardPinInput(form);
  return (
    <TextField
      {...inputProps}
      label={t("cards.cardPin")}
      placeholder={t("cards.cardPinPlaceholder")}
      error={form.errorMessage}
      autoFocus={autoFocus}
    />
  );
}

const MAX_FONT_SIZE = 28;
// Sixteen tabular digits, three spaces and the cursor in Inter.
const PIN_WIDTH_EM = 11.5;
// The padding of the screen, the card and the foil, on both sides.
const HORIZONTAL_INSET = 108;

/** A card PIN input drawn as the card itself, with a dot for each digit still to enter. */
export function ScratchCardInput({ form }: { form: CardPinForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const inputProps = useCardPinInput(form);
  const fontSize = Math.min(MAX_FONT_SIZE, (width - HORIZONTAL_INSET) / PIN_WIDTH_EM);

  return (
    <BrandCard>
      <View style={styles.brand}>
        <Logo size={24} color="onBrand" />
        <Text variant="headline" color="onBrand">
          {t("cards.cardName")}
        </Text>
      </View>
      <FoilStrip style={styles.foil}>
        <RemainingDigits enteredText={inputProps.value} fontSize={fontSize} />
        <Input
          {...inputProps}
          autoFocus
          aria-label={t("cards.cardPin")}
          allowFontScaling={false}
          cursorColor={colors.onFoil}
          style={[styles.digits, { fontSize, color: colors.onFoil }]}
        />
      </FoilStrip>
      <Text variant="caption" color="onBrandSecondary" isTabular>
        {t("cards.digitCount", { enteredCount: form.digits.length, totalCount: CARD_PIN_LENGTH })}
      </Text>
    </BrandCard>
  );
}

function RemainingDigits({ enteredText, fontSize }: { enteredText: string; fontSize: number }) {
  const dots = CARD_PIN_PATTERN.slice(enteredText.length).replace(/#/g, "•");
  const textStyle = [styles.digits, { fontSize, lineHeight: fontSize * 1.25 }];
  return (
    <View aria-hidden style={styles.remainingDigits}>
      {/* An invisible copy of the entered text positions the dots after it. */}
      <Text allowFontScaling={false} numberOfLines={1} style={[textStyle, styles.invisible]}>
        {enteredText.replace(/\d/g, "0")}
      </Text>
      <Text
        allowFontScaling={false}
        color="onFoil"
        style={[textStyle, styles.dots, { letterSpacing: fontSize * 0.12 }]}
      >
        {dots}
      </Text>
    </View>
  );
}

const FOIL_PADDING = 18;

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  foil: {
    minHeight: 60,
    marginTop: spacing.xxl,
    marginBottom: spacing.md,
    paddingHorizontal: FOIL_PADDING,
  },
  digits: { fontFamily: fonts.semibold, fontVariant: ["tabular-nums"], letterSpacing: 0 },
  remainingDigits: {
    position: "absolute",
    left: FOIL_PADDING,
    right: 0,
    flexDirection: "row",
    gap: 2,
    pointerEvents: "none",
  },
  invisible: { opacity: 0 },
  dots: { opacity: 0.3 },
});
