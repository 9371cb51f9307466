import type { Schemas } from "@/lib/api/types";
import {
  type DateRange,
  formatDateRange,
  getDayRange,
  getMonthRange,
  getWeekRange,
  isSameRange,
  limitEndDate,
} from "@/lib/time/date-range";
import {
  countDays,
  formatDayAndMonth,
  formatMonth,
  formatWeekday,
  shiftDate,
} from "@/lib/time/dates";

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 140;
const MAX_SHORT_LABEL_COUNT = 7;
const MAX_DATE_LABEL_COUNT = 5;

const INTERVAL_RANGE_GETTERS = { day: getDayRange, week: getWeekRange, month: getMonthRange };

export type Interval = keyof typeof INTERVAL_RANGE_GETTERS;

export interface VolumeBar {
  /** The dates that the bar covers, in full. */
  label: string;
  /** Null where the axis has no room for a label. */
  axisLabel: string | null;
  amountKobo: number;
}

/** Longer ranges use longer intervals, so that a chart never has more than 31 bars. */
export function getInterval({ startDate, endDate }: DateRange): Interval {
  const dayCount = countDays(startDate, endDate);
  if (dayCount <= MAX_DAILY_DAY_COUNT) return "day";
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? "week" : "month";
}

function splitRange(range: DateRange, interval: Interval): DateRange[] {
  const parts: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const { endDate } = limitEndDate(INTERVAL_RANGE_GETTERS[interval](startDate), range.endDate);
    parts.push({ startDate, endDate });
    startDate = shiftDate(endDate, 1);
  }
  return parts;
}

function formatBarLabel(part: DateRange): string {
  const { startDate, endDate } = part;
  if (startDate === endDate) return `${formatWeekday(startDate)}, ${formatDayAndMonth(startDate)}`;
  const isWholeMonth = isSameRange(part, getMonthRange(startDate));
  return isWholeMonth
    ? `${formatMonth(startDate)} ${startDate.slice(0, 4)}`
    : formatDateRange(part);
}

function getAxisFormat(interval: Interval, barCount: number) {
  if (interval === "month") return { formatLabel: formatMonth, maxCount: MAX_SHORT_LABEL_COUNT };
  return interval === "day" && barCount <= MAX_SHORT_LABEL_COUNT
    ? { formatLabel: formatWeekday, maxCount: MAX_SHORT_LABEL_COUNT }
    : { formatLabel: formatDayAndMonth, maxCount: MAX_DATE_LABEL_COUNT };
}

export function buildVolumeBars(range: DateRange, dayTotals: Schemas["DayTotal"][]): VolumeBar[] {
  const interval = getInterval(range);
  const parts = splitRange(range, interval);
  const { formatLabel, maxCount } = getAxisFormat(interval, parts.length);
  const labelStep = Math.ceil(parts.length / maxCount);
  return parts.map((part, index) => ({
    label: formatBarLabel(part),
    axisLabel: index % labelStep === 0 ? formatLabel(part.startDate) : null,
    amountKobo: dayTotals
      .filter(({ date }) => date >= part.startDate && date <= part.endDate)
      .reduce((sum, { amountKobo }) => sum + amountKobo, 0),
  }));
}
