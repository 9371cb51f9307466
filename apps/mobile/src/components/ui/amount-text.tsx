import { Text as NativeText, useWindowDimensions } from "react-native";

import { splitNaira } from "@/lib/formats/money";
import { typography, useTheme } from "@/lib/ui/theme";

import { Text, type TextProps } from "./text";

const FRACTION_SCALE = 0.6;
const GLYPH_WIDTH_EM = 0.58;
const HORIZONTAL_INSET = 72;

interface AmountTextProps extends Pick<TextProps, "color" | "align" | "testID"> {
  amountKobo: number;
}

/** A headline amount with smaller kobo. A long amount shrinks to stay on one line. */
export function AmountText({ amountKobo, color = "text", ...textProps }: AmountTextProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { whole, fraction } = splitNaira(amountKobo);
  const widthEm = (whole.length + fraction.length * FRACTION_SCALE) * GLYPH_WIDTH_EM;
  const fontSize = Math.min(typography.amount.fontSize, (width - HORIZONTAL_INSET) / widthEm);
  const fractionColor = color === "onBrand" ? "onBrandSecondary" : "textSecondary";
  return (
    <Text
      variant="amount"
      color={color}
      allowFontScaling={false}
      {...textProps}
      style={{ fontSize }}
    >
      {whole}
      <NativeText
        style={{
          fontSize: fontSize * FRACTION_SCALE,
          letterSpacing: -0.4,
          color: colors[fractionColor],
        }}
      >
        {fraction}
      </NativeText>
    </Text>
  );
}
