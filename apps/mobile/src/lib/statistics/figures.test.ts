import { formatCompactNaira, formatPercentage, getAxisMaximum } from "./figures";

test.each([
  [5000, 10_000],
  [100_000, 100_000],
  [100_001, 120_000],
  [1_730_000, 2_000_000],
  [999_999_999, 1_000_000_000],
])("the axis for %i kobo ends at %i", (amountKobo, expectedKobo) => {
  expect(getAxisMaximum(amountKobo)).toBe(expectedKobo);
});

test.each([
  [0, "₦0"],
  [50_000, "₦500"],
  [1_734_000, "₦17.3k"],
  [99_999_999, "₦1m"],
  [250_000_000_000, "₦2.5bn"],
])("formats %i kobo as %s", (amountKobo, expectedText) => {
  expect(formatCompactNaira(amountKobo)).toBe(expectedText);
});

test("a very small share is not shown as zero", () => {
  expect(formatPercentage(5000, 20_000_000)).toBe("<1%");
});
