import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { BrandCard } from "@/components/ui/brand-card";
import { FoilStrip } from "@/components/ui/foil-strip";
import { IconButton } from "@/components/ui/icon-button";
import { Input } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import type { CardEntry } from "@/lib/cards/use-card-entry";
import { applyMask, createDigitMask } from "@/lib/formats/mask";
import {
  ColorSchemeContext,
  fonts,
  MAX_FIXED_AREA_FONT_SCALE,
  sizes,
  spacing,
  useTheme,
} from "@/lib/ui/theme";

const CARD_PIN_PATTERN = "#### #### #### ####";
const CARD_PIN_MASK = createDigitMask(CARD_PIN_PATTERN);

const MAX_FONT_SIZE = 26;
// Sixteen tabular digits, three spaces and the cursor in Inter.
const PIN_WIDTH_EM = 11.5;
const FOIL_PADDING = 14;
const HORIZONTAL_INSET = 2 * (spacing.screen + spacing.lg) + FOIL_PADDING + sizes.touchTarget;

interface ScratchCardInputProps {
  entry: CardEntry;
  label: string;
  onScanPress(): void;
}

/** A card PIN input drawn as the card itself, with a dot for each digit still to enter. */
export function ScratchCardInput({ entry, label, onScanPress }: ScratchCardInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const fontSize = Math.min(MAX_FONT_SIZE, (width - HORIZONTAL_INSET) / PIN_WIDTH_EM);
  const text = applyMask(entry.digits, CARD_PIN_MASK);

  return (
    <BrandCard style={styles.card}>
      <Text
        variant="detail"
        color="onBrandSecondary"
        maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
      >
        {label}
      </Text>
      <FoilStrip style={styles.foil}>
        <RemainingDigits enteredText={text} fontSize={fontSize} />
        <Input
          autoFocus
          aria-label={t("cards.cardPin")}
          value={text}
          inputMode="numeric"
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          cursorColor={colors.onFoil}
          style={[styles.digits, { fontSize, color: colors.onFoil }]}
          onChangeText={entry.setText}
        />
        {/* The foil is light in both colour schemes. */}
        <ColorSchemeContext value="light">
          <FoilControl entry={entry} onScanPress={onScanPress} />
        </ColorSchemeContext>
      </FoilStrip>
    </BrandCard>
  );
}

function FoilControl({ entry, onScanPress }: Omit<ScratchCardInputProps, "label">) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (entry.isLookingUp) {
    return <ActivityIndicator aria-hidden color={colors.onFoil} style={styles.spinner} />;
  }
  if (entry.errorMessage && entry.digits !== "") {
    const clearPin = () => entry.setText("");
    return <IconButton icon="clear" variant="plain" label={t("cards.clear")} onPress={clearPin} />;
  }
  return <IconButton icon="scanQr" variant="plain" label={t("cards.scan")} onPress={onScanPress} />;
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

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.lg },
  foil: { gap: 0, minHeight: sizes.control, paddingLeft: FOIL_PADDING, paddingRight: 0 },
  digits: { fontFamily: fonts.semibold, fontVariant: ["tabular-nums"], letterSpacing: 0 },
  spinner: { width: sizes.touchTarget },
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
