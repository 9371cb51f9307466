import {
  countDays,
  formatDateTime,
  formatLastUpdate,
  formatRelativeDateTime,
  getDayPeriod,
  shiftDate,
  toLagosDate,
} from "./dates";

afterEach(() => jest.useRealTimers());

test.each([
  ["2027-01-07T22:59:59Z", "2027-01-07"],
  ["2027-01-07T23:00:00Z", "2027-01-08"],
  ["2027-01-07T18:00:00.123456-05:00", "2027-01-08"],
])("toLagosDate maps %s to %s", (timestamp, expected) => {
  expect(toLagosDate(timestamp)).toBe(expected);
});

test("formatDateTime shows Lagos time", () => {
  expect(formatDateTime("2026-12-31T23:05:00Z")).toBe("1 Jan 2027, 00:05");
});

test.each([
  ["2027-01-07T23:30:00Z", "Today, 00:30"],
  ["2027-01-07T18:05:00Z", "Yesterday, 19:05"],
  ["2027-01-05T17:44:00Z", "Tue, 5 Jan, 18:44"],
  ["2026-12-30T06:10:00Z", "30 Dec 2026, 07:10"],
])("on 8 January 2027, formatRelativeDateTime formats %s as %s", (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });

  expect(formatRelativeDateTime(timestamp)).toBe(expected);
});

test("shiftDate includes a leap day", () => {
  expect(shiftDate("2028-02-28", 2)).toBe("2028-03-01");
});

test("countDays includes both dates", () => {
  expect(countDays("2027-01-01", "2027-01-08")).toBe(8);
});

test.each([
  ["2027-01-08T10:59:00Z", "morning"],
  ["2027-01-08T11:00:00Z", "afternoon"],
  ["2027-01-08T16:00:00Z", "evening"],
])("getDayPeriod maps %s to %s", (timestamp, expected) => {
  expect(getDayPeriod(timestamp)).toBe(expected);
});

test("formatLastUpdate adds the date to a time on an earlier day", () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });

  expect(formatLastUpdate("2027-01-07T08:14:00Z")).toBe("09:14, 7 Jan");
});
