import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Mask } from "react-native-mask-input";

import { applyMask } from "@/lib/formats/mask";
import { MAX_CONTROL_FONT_SCALE, spacing } from "@/lib/ui/theme";

import { Field, type FieldProps, useControlStyle } from "./field";
import { Input, type InputProps } from "./input";
import { Text } from "./text";

export interface TextFieldProps extends FieldProps, Omit<InputProps, "style"> {
  value: string;
  prefix?: string;
  /** Formats the displayed value. `onChangeText` still receives the text as entered. */
  mask?: Mask;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  value,
  prefix,
  mask,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ error, isFocused });
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={controlStyle}>
        {prefix ? (
          <Text weight="medium" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {prefix}
          </Text>
        ) : null}
        <Input
          aria-label={label}
          {...inputProps}
          value={mask ? applyMask(value, mask) : value}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  trailing: { marginRight: -spacing.md },
});
