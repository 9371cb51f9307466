import { StyleSheet } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { MAX_CONTROL_FONT_SCALE, spacing } from "@/lib/ui/theme";

import { Field, type FieldProps, useControlStyle } from "./field";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

export function SelectField({
  value,
  placeholder,
  icon = "chevronDown",
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const controlStyle = useControlStyle(fieldProps);
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={[fieldProps.label, text].filter(Boolean).join(", ")}
        onPress={onPress}
        style={controlStyle}
      >
        <Text
          color={value ? "text" : "textSecondary"}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
