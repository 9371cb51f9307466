import {
  validateDateRange,
  formatDateRange,
  getMonthRange,
  getPresetRange,
  getWeekRange,
} from "./date-range";

test("a Sunday ends its week", () => {
  expect(getWeekRange("2027-01-03")).toEqual({ startDate: "2026-12-28", endDate: "2027-01-03" });
});

test.each([
  ["2027-01-31", "2027-01-31"],
  ["2027-02-01", "2027-02-28"],
  ["2028-02-10", "2028-02-29"],
])("the month of %s ends on %s", (date, expectedEndDate) => {
  expect(getMonthRange(date).endDate).toBe(expectedEndDate);
});

test.each([
  ["last7Days", "2027-01-03", "2026-12-28", "2027-01-03"],
  ["lastMonth", "2027-03-31", "2027-02-01", "2027-02-28"],
  ["last12Months", "2027-01-31", "2026-02-01", "2027-01-31"],
  ["last12Months", "2027-02-01", "2026-03-01", "2027-02-01"],
] as const)("%s on %s is %s to %s", (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

test.each([
  ["2027-01-09", "startAfterEnd"],
  ["2027-01-08", null],
  ["2026-01-08", null],
  ["2026-01-07", "tooLong"],
])("the validation error of %s to 2027-01-08 is %s", (startDate, expectedValidationError) => {
  expect(validateDateRange({ startDate, endDate: "2027-01-08" }, 366)).toBe(
    expectedValidationError,
  );
});

test.each([
  ["2027-01-08", "2027-01-08", "8 Jan"],
  ["2027-01-01", "2027-01-08", "1–8 Jan"],
  ["2027-01-25", "2027-02-03", "25 Jan – 3 Feb"],
  ["2026-12-01", "2026-12-31", "1–31 Dec 2026"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027"],
])("formats %s to %s as %s", (startDate, endDate, expectedText) => {
  jest.useFakeTimers({ now: new Date("2027-03-01T09:00:00Z") });

  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});
