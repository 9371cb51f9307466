import {
  addDays,
  countDays,
  formatDate,
  formatDayAndMonth,
  getMonthStart,
  getToday,
  getWeekStart,
  type LagosDate,
} from "./dates";

/** Both dates are included. */
export interface DateRange {
  startDate: LagosDate;
  endDate: LagosDate;
}

export type DateRangeValidationError = "startAfterEnd" | "tooLong";

export const DATE_RANGE_PRESETS = ["today", "last7Days", "lastMonth", "last12Months"] as const;

export function getDayRange(date: LagosDate): DateRange {
  return { startDate: date, endDate: date };
}

/** Monday to Sunday. */
export function getWeekRange(date: LagosDate): DateRange {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addDays(startDate, 6) };
}

export function getMonthRange(date: LagosDate): DateRange {
  const startDate = getMonthStart(date);
  const nextMonthStart = getMonthStart(addDays(startDate, 31));
  return { startDate, endDate: addDays(nextMonthStart, -1) };
}

export function getPresetRange(
  preset: (typeof DATE_RANGE_PRESETS)[number],
  today: LagosDate,
): DateRange {
  switch (preset) {
    case "today":
      return getDayRange(today);
    case "last7Days":
      return { startDate: addDays(today, -6), endDate: today };
    case "lastMonth":
      return getMonthRange(addDays(getMonthStart(today), -1));
    case "last12Months":
      return { startDate: getMonthStart(addDays(getMonthStart(today), -11 * 30)), endDate: today };
  }
}

export function limitEndDate(range: DateRange, maxDate: LagosDate): DateRange {
  return range.endDate > maxDate ? { ...range, endDate: maxDate } : range;
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function validateDateRange(
  range: DateRange,
  maxDayCount = Infinity,
): DateRangeValidationError | null {
  if (range.startDate > range.endDate) return "startAfterEnd";
  return countDays(range.startDate, range.endDate) > maxDayCount ? "tooLong" : null;
}

/** "8 Jan", "1–8 Jan", "25 Jan – 3 Feb" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const year = endDate.slice(0, 4);
  if (!startDate.startsWith(year)) return `${formatDate(startDate)} – ${formatDate(endDate)}`;

  const end = getToday().startsWith(year) ? formatDayAndMonth(endDate) : formatDate(endDate);
  if (startDate === endDate) return end;
  return getMonthStart(startDate) === getMonthStart(endDate)
    ? `${Number(startDate.slice(8))}–${end}`
    : `${formatDayAndMonth(startDate)} – ${end}`;
}
