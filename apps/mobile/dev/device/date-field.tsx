import { Field } from "@/components/ui/field";
import type { DateFieldProps } from "@/device/device-services";
import { fonts, radii, sizes, typography, useTheme } from "@/lib/ui/theme";

export function DateField({
  label,
  value,
  error,
  minimumDate,
  maximumDate,
  onChange,
}: DateFieldProps) {
  const { colors, isDark } = useTheme();
  return (
    <Field label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          height: sizes.control,
          padding: "0 20px",
          boxSizing: "border-box",
          border: `1.5px solid ${error ? colors.danger : colors.surface}`,
          borderRadius: radii.capsule,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? "dark" : "light",
          fontFamily: fonts.regular,
          fontSize: typography.body.fontSize,
        }}
      />
    </Field>
  );
}
