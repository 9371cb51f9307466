import { MAX_FIXED_AREA_FONT_SCALE } from "@/lib/ui/theme";

import { Text } from "./text";

/** A sheet's explanation. It grows less than body text, to fit above a keypad or a form. */
export function SheetMessage({ children }: { children: string }) {
  return (
    <Text
      variant="detail"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
