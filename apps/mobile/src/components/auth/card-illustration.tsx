import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BrandCard } from "@/components/ui/brand-card";
import { FoilStrip } from "@/components/ui/foil-strip";
import { Text } from "@/components/ui/text";
import { formatNairaShort } from "@/lib/formats/money";
import { gradients, radii, useTheme } from "@/lib/ui/theme";

const CANVAS = { width: 342, height: 268 };
const CARD = { width: 300, height: 186, borderRadius: radii.card };
const SAMPLE_VALUE_KOBO = 500_000;
const SAMPLE_DIGITS = "4821 0937";

/** Two fanned cards, the front one half scratched, scaled to the free space on the screen. */
export function CardIllustration() {
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height))
      }
      style={styles.frame}
    >
      {scale > 0 && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <View style={styles.backCard} />
          <View style={styles.frontCard}>
            <ScratchedCard />
          </View>
        </View>
      )}
    </View>
  );
}

function ScratchedCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BrandCard style={CARD}>
      <Text variant="detail" color="onBrandSecondary" allowFontScaling={false}>
        {t("auth.welcome.cardLabel")}
      </Text>
      <Text variant="amount" color="onBrand" allowFontScaling={false}>
        {formatNairaShort(SAMPLE_VALUE_KOBO)}
      </Text>
      <FoilStrip style={styles.foil}>
        <Svg width={140} height={48} style={StyleSheet.absoluteFill}>
          <Path d="M0 0H136L121 11 135 22 119 33 130 48H0Z" fill={colors.onBrand} />
        </Svg>
        <Text variant="headline" color="onFoil" allowFontScaling={false} style={styles.digits}>
          {SAMPLE_DIGITS}
        </Text>
      </FoilStrip>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: "center",
    justifyContent: "center",
  },
  canvas: { ...CANVAS, position: "absolute" },
  backCard: {
    ...CARD,
    position: "absolute",
    top: 18,
    left: 34,
    height: 160,
    backgroundImage: gradients.gold,
    transform: [{ rotate: "7deg" }],
  },
  frontCard: {
    ...CARD,
    position: "absolute",
    top: 52,
    left: 12,
    boxShadow: "0 16px 28px rgba(6, 41, 30, 0.26)",
    transform: [{ rotate: "-6deg" }],
  },
  foil: { marginTop: "auto", overflow: "hidden" },
  digits: { letterSpacing: 0.8 },
});
