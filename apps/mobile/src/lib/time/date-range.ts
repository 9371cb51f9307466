import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";

import {
  countDays,
  formatDate,
  formatDayAndMonth,
  getToday,
  type LagosDate,
  parseLagosDate,
  serializeLagosDate,
  shiftDate,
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

function serializeRange(start: Date, end: Date): DateRange {
  return { startDate: serializeLagosDate(start), endDate: serializeLagosDate(end) };
}

/** Monday to Sunday. */
export function getWeekRange(date: LagosDate): DateRange {
  const day = parseLagosDate(date);
  return serializeRange(startOfISOWeek(day), endOfISOWeek(day));
}

export function getMonthRange(date: LagosDate, monthsEarlier = 0): DateRange {
  const day = subMonths(parseLagosDate(date), monthsEarlier);
  return serializeRange(startOfMonth(day), endOfMonth(day));
}

export function getPresetRange(
  preset: (typeof DATE_RANGE_PRESETS)[number],
  today: LagosDate,
): DateRange {
  switch (preset) {
    case "today":
      return getDayRange(today);
    case "last7Days":
      return { startDate: shiftDate(today, -6), endDate: today };
    case "lastMonth":
      return getMonthRange(today, 1);
    case "last12Months":
      return { startDate: getMonthRange(today, 11).startDate, endDate: today };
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
  return isSameMonth(parseLagosDate(startDate), parseLagosDate(endDate))
    ? `${Number(startDate.slice(8))}–${end}`
    : `${formatDayAndMonth(startDate)} – ${end}`;
}
