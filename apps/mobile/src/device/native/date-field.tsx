import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { Field } from "@/components/ui/field";
import { SelectField } from "@/components/ui/select-field";
import type { DateFieldProps } from "@/device/device-services";
import { formatDate } from "@/lib/time/dates";
import { useTheme } from "@/lib/ui/theme";

// The pickers work in the device's time zone. A date-time string without an offset is parsed in
// that zone, so the calendar date is the same in every zone.
function toLocalDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

function toCalendarDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, "0")).join("-");
}

function getPickerOptions({ value, minimumDate, maximumDate, onChange }: DateFieldProps) {
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };
}

// Uses the imperative API: the component reopens the dialog, which resets its selection, whenever
// a callback prop changes.
function AndroidDateField(props: DateFieldProps) {
  return (
    <SelectField
      label={props.label}
      value={formatDate(props.value)}
      error={props.error}
      icon="calendar"
      onPress={() => DateTimePickerAndroid.open({ ...getPickerOptions(props), mode: "date" })}
    />
  );
}

function IosDateField(props: DateFieldProps) {
  const { colors } = useTheme();
  return (
    <Field label={props.label} error={props.error}>
      <DateTimePicker
        {...getPickerOptions(props)}
        mode="date"
        display="compact"
        accentColor={colors.accent}
        accessibilityLabel={props.label}
      />
    </Field>
  );
}

export const DateField = Platform.OS === "ios" ? IosDateField : AndroidDateField;
