import { Text } from "./text";

/** A sheet's explanation. It grows less than body text, to fit above a keypad or a form. */
export function SheetMessage({ children }: { children: string }) {
  return (
    <Text variant="detail" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
      {children}
    </Text>
  );
}
