import { i18n } from "@/lib/text/i18n";

import { getServerTime } from "./server-clock";

// Africa/Lagos is UTC+1 all year, so shifted UTC arithmetic replaces Intl, whose output on Hermes
// depends on the operating system's version and locale.
const LAGOS_OFFSET_MS = 3_600_000;
const DAY_MS = 86_400_000;

/** An ISO timestamp or epoch milliseconds. */
type Timestamp = string | number;

/** A calendar date in Lagos as "YYYY-MM-DD", the format of the API's date parameters. */
export type LagosDate = string;

function toLagosIsoString(timestamp: Timestamp): string {
  return new Date(new Date(timestamp).getTime() + LAGOS_OFFSET_MS).toISOString();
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

export function addDays(date: LagosDate, dayCount: number): LagosDate {
  return toLagosDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Counts the days from `startDate` to `endDate`, both included. */
export function countDays(startDate: LagosDate, endDate: LagosDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LagosDate): LagosDate {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

export function getMonthStart(date: LagosDate): LagosDate {
  return `${date.slice(0, 8)}01`;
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
  if (date === addDays(today, -1)) return i18n.t("time.yesterday");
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
