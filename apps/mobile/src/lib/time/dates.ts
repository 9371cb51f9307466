import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { i18n } from "@/lib/text/i18n";

import { getServerTime } from "./server-clock";

// Africa/Lagos is UTC+1 all year, so shifted UTC arithmetic replaces Intl, whose output on Hermes
// depends on the operating system's version and locale.
const LAGOS_OFFSET_HOURS = 1;

/** An ISO timestamp or epoch milliseconds. */
type Timestamp = string | number;

/** A calendar date in Lagos as "YYYY-MM-DD", the format of the API's date parameters. */
export type LagosDate = string;

function toLagosIsoString(timestamp: Timestamp): string {
  return addHours(timestamp, LAGOS_OFFSET_HOURS).toISOString();
}

export function toLagosDate(timestamp: Timestamp): LagosDate {
  return toLagosIsoString(timestamp).slice(0, 10);
}

export function getToday(): LagosDate {
  return toLagosDate(getServerTime());
}

export function getDayPeriod(timestamp: Timestamp): "morning" | "afternoon" | "evening" {
  const time = formatTime(timestamp);
  if (time < "12:00") return "morning";
  return time < "17:00" ? "afternoon" : "evening";
}

/** Returns a `Date` for date-fns whose calendar fields do not depend on the device's time zone. */
export function parseLagosDate(date: LagosDate): Date {
  return new UTCDateMini(date);
}

/** The inverse of `parseLagosDate`. */
export function serializeLagosDate(date: Date): LagosDate {
  return date.toISOString().slice(0, 10);
}

export function shiftDate(date: LagosDate, dayCount: number): LagosDate {
  return serializeLagosDate(addDays(parseLagosDate(date), dayCount));
}

/** Counts the days from `startDate` to `endDate`, both included. */
export function countDays(startDate: LagosDate, endDate: LagosDate): number {
  return differenceInCalendarDays(parseLagosDate(endDate), parseLagosDate(startDate)) + 1;
}

/** "19:05" */
export function formatTime(timestamp: Timestamp): string {
  return toLagosIsoString(timestamp).slice(11, 16);
}

/** "Thu" */
export function formatWeekday(date: LagosDate): string {
  return i18n.t("time.weekdays", { returnObjects: true })[new Date(date).getUTCDay()];
}

/** "Jan" */
export function formatMonth(date: LagosDate): string {
  return i18n.t("time.months", { returnObjects: true })[new Date(date).getUTCMonth()];
}

/** "7 Jan" */
export function formatDayAndMonth(date: LagosDate): string {
  return `${new Date(date).getUTCDate()} ${formatMonth(date)}`;
}

/** "7 Jan 2027" */
export function formatDate(date: LagosDate): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** "7 Jan 2027, 19:05" */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(toLagosDate(timestamp))}, ${formatTime(timestamp)}`;
}

/** "Today", "Yesterday", "Tue, 5 Jan", or "30 Dec 2026" in another year. */
export function formatRelativeDate(date: LagosDate): string {
  const today = getToday();
  if (date === today) return i18n.t("time.today");
  if (date === shiftDate(today, -1)) return i18n.t("time.yesterday");
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date);
  return `${formatWeekday(date)}, ${formatDayAndMonth(date)}`;
}

/** "Today, 09:12" */
export function formatRelativeDateTime(timestamp: Timestamp): string {
  return `${formatRelativeDate(toLagosDate(timestamp))}, ${formatTime(timestamp)}`;
}

/** "09:14" today, and "09:14, 7 Jan" on any other day. */
export function formatLastUpdate(timestamp: Timestamp): string {
  const date = toLagosDate(timestamp);
  const time = formatTime(timestamp);
  return date === getToday() ? time : `${time}, ${formatDayAndMonth(date)}`;
}
