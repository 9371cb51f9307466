import type { ComponentProps } from "react";
import { StyleSheet, TextInput } from "react-native";

import { typography, useTheme } from "@/lib/theme";

export type InputProps = ComponentProps<typeof TextInput>;

/** An unframed text input in the app's font and colours. */
export function Input({ style, ...inputProps }: InputProps) {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      maxFontSizeMultiplier={1.6}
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
