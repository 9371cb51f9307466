import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { useDevice } from "@/device/device-services";
import {
  DATE_RANGE_PRESETS,
  type DateRange,
  type DateRangeValidationError,
  validateDateRange,
  getMonthRange,
  getPresetRange,
  isSameRange,
  limitEndDate,
} from "@/lib/time/date-range";
import { getToday } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";
import { spacing } from "@/lib/ui/theme";

interface DateRangeSheetProps {
  /** Defaults to this month. */
  initialRange?: DateRange;
  maxDayCount?: number;
  onApply(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({
  initialRange,
  maxDayCount,
  onApply,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const today = useClockValue(getToday);
  const [range, setRange] = useState(limitEndDate(initialRange ?? getMonthRange(today), today));
  const validationError = validateDateRange(range, maxDayCount);

  function applyRange() {
    onClose();
    onApply(range);
  }

  return (
    <Sheet
      isOpen
      title={t("transactions.dateRange.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("transactions.dateRange.apply")}
          disabled={validationError !== null}
          onPress={applyRange}
        />
      }
    >
      <DateRangeFields range={range} validationError={validationError} onChange={setRange} />
    </Sheet>
  );
}

interface DateRangeFieldsProps {
  range: DateRange;
  validationError: DateRangeValidationError | null;
  onChange(range: DateRange): void;
}

export function DateRangeFields({ range, validationError, onChange }: DateRangeFieldsProps) {
  const { t } = useTranslation();
  const { DateField } = useDevice();
  const today = useClockValue(getToday);
  return (
    <>
      <View style={styles.presets}>
        {DATE_RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`transactions.dateRange.presets.${preset}`)}
            isSelected={isSameRange(range, getPresetRange(preset, today))}
            style={styles.preset}
            onPress={() => onChange(getPresetRange(preset, today))}
          />
        ))}
      </View>
      <DateField
        label={t("transactions.dateRange.from")}
        value={range.startDate}
        maximumDate={today}
        onChange={(startDate) => onChange({ ...range, startDate })}
      />
      <DateField
        label={t("transactions.dateRange.to")}
        value={range.endDate}
        error={
          validationError ? t(`transactions.dateRange.validation.${validationError}`) : undefined
        }
        maximumDate={today}
        onChange={(endDate) => onChange({ ...range, endDate })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  preset: { flexGrow: 1, minWidth: "48%" },
});
