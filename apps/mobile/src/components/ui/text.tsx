import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, fonts, MAX_FONT_SCALE, typography, useTheme } from "@/lib/ui/theme";

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: "center" | "right";
  isTabular?: boolean;
}

// Display sizes grow less than body text, as they do in both platforms' own type scales.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.2,
  largeTitle: 1.3,
  title: 1.6,
};

export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
