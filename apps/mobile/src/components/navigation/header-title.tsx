import { type ColorValue, useWindowDimensions } from "react-native";

import { Text } from "@/components/ui/text";
import { sizes, spacing } from "@/lib/ui/theme";

const BUTTON_INSET = spacing.screen + sizes.touchTarget + spacing.sm;

interface HeaderTitleProps {
  children: string;
  tintColor?: ColorValue;
}

/** Android does not limit a centred title's width, so a long one would cover the buttons. */
export function HeaderTitle({ children, tintColor }: HeaderTitleProps) {
  const { width } = useWindowDimensions();
  if (children === "") return null;
  return (
    <Text
      role="heading"
      variant="headline"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={{ color: tintColor, maxWidth: width - 2 * BUTTON_INSET }}
    >
      {children}
    </Text>
  );
}
