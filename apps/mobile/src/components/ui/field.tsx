import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, useTheme } from "@/lib/ui/theme";

import { ErrorText } from "./error-text";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
}

/** The label and the message around any form control. */
export function Field({ label, error, hint, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      {children}
      <ErrorText message={error} style={styles.text} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The capsule shared by text and select controls. */
export function useControlStyle({ error, isFocused }: { error?: string; isFocused?: boolean }) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.text : colors.surface;
  return [
    styles.control,
    { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor },
  ];
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  control: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 19,
    borderRadius: sizes.control / 2,
    borderWidth: 1.5,
  },
});
