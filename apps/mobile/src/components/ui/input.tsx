import { type ComponentProps, createContext, use } from "react";
import { StyleSheet, TextInput } from "react-native";

import { MAX_CONTROL_FONT_SCALE, typography, useTheme } from "@/lib/ui/theme";

export type InputProps = ComponentProps<typeof TextInput>;

/** False while the enclosing window cannot open the keyboard yet. */
export const CanAutoFocusContext = createContext(true);

/** An unframed text input in the app's font and colours. */
export function Input({ style, autoFocus = false, ...inputProps }: InputProps) {
  const { colors } = useTheme();
  const isFocusDeferred = !use(CanAutoFocusContext) && autoFocus;
  return (
    <TextInput
      // autoFocus takes effect only at mount.
      key={isFocusDeferred ? "deferred" : "ready"}
      autoFocus={autoFocus && !isFocusDeferred}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Omits lineHeight, which shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
