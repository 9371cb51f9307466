import { StyleSheet, View } from "react-native";

import { ErrorText } from "@/components/ui/error-text";
import { Input } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { OTP_LENGTH } from "@/lib/auth/otp";
import { radii, spacing, useTheme } from "@/lib/ui/theme";

interface CodeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

/** One box per digit, under a single invisible input that receives typing, paste and autofill. */
export function CodeField({ label, value, error, onChangeText }: CodeFieldProps) {
  const { colors } = useTheme();

  function getBorderColor(index: number) {
    if (error) return colors.danger;
    return index === value.length ? colors.text : colors.surface;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: OTP_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={label}
          autoFocus
          // On Android, caretHidden would also remove the Paste menu.
          cursorColor="transparent"
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={onChangeText}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorText message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingTop: spacing.sm },
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.banner,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent", fontSize: 1 },
  error: { paddingHorizontal: spacing.xs },
});
