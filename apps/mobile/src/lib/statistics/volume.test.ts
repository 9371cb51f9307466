import { buildVolumeBars } from "./volume";

const DAY_TOTALS = [
  { date: "2026-12-31", amountKobo: 100, count: 1 },
  { date: "2027-01-03", amountKobo: 2000, count: 1 },
  { date: "2027-01-05", amountKobo: 30_000, count: 1 },
];

function buildBars(startDate: string, endDate: string) {
  return buildVolumeBars({ startDate, endDate }, DAY_TOTALS);
}

test("a week has a bar for each day, including days without transactions", () => {
  const amounts = buildBars("2027-01-04", "2027-01-10").map((bar) => bar.amountKobo);

  expect(amounts).toEqual([0, 30_000, 0, 0, 0, 0, 0]);
});

test("a month labels every seventh day", () => {
  const labels = buildBars("2027-01-01", "2027-01-31").flatMap((bar) => bar.axisLabel ?? []);

  expect(labels).toEqual(["1 Jan", "8 Jan", "15 Jan", "22 Jan", "29 Jan"]);
});

test("more than 31 days are totalled in weeks that start on Monday", () => {
  const amounts = buildBars("2026-12-08", "2027-01-08").map((bar) => bar.amountKobo);

  expect(amounts).toEqual([0, 0, 0, 2100, 30_000]);
});

test("a year is totalled in months", () => {
  const bars = buildBars("2026-02-01", "2027-01-31");

  expect(bars).toHaveLength(12);
  expect(bars.slice(-2)).toMatchObject([
    { label: "Dec 2026", amountKobo: 100 },
    { label: "Jan 2027", amountKobo: 32_000 },
  ]);
});

test("a partial month is labelled with its dates", () => {
  expect(buildBars("2024-01-20", "2024-12-31")[0].label).toBe("20–31 Jan 2024");
});
