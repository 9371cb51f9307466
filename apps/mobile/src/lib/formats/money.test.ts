import { applyAmountEdit, formatNaira, formatNairaShort, parseAmount, splitNaira } from "./money";

describe("formatNaira", () => {
  test.each([
    [0, "₦0.00"],
    [5, "₦0.05"],
    [100_000, "₦1,000.00"],
    [999_999_999, "₦9,999,999.99"],
    [-250_000, "−₦2,500.00"],
  ])("formats %d kobo as %s", (amountKobo, expected) => {
    expect(formatNaira(amountKobo)).toBe(expected);
  });
});

test("splitNaira separates the fraction", () => {
  expect(splitNaira(2_435_050)).toEqual({ whole: "₦24,350", fraction: ".50" });
});

test.each([
  [100_000, "₦1,000"],
  [100_050, "₦1,000.50"],
])("formatNairaShort formats %d kobo as %s", (amountKobo, expected) => {
  expect(formatNairaShort(amountKobo)).toBe(expected);
});

describe("parseAmount", () => {
  test.each([
    ["5,000", 500_000],
    ["₦1,024.35", 102_435],
    ["1500\u202C", 150_000],
    ["\u200E₦1,500.00", 150_000],
    ["N500", 50_000],
    ["#500", 50_000],
    ["NGN 1 500.00\n", 150_000],
    ["200 naira", 20_000],
    ["19.9", 1990],
    ["12.", 1200],
    [".5", 50],
    ["0", 0],
  ])("parses %j as %d kobo", (text, expected) => {
    expect(parseAmount(text)).toEqual({ value: expected });
  });

  test.each([
    [" ", "amountEmpty"],
    ["99,99", "amountMisplacedComma"],
    ["0,500", "amountMisplacedComma"],
    ["1.000,50", "amountMisplacedComma"],
    ["1.005", "amountTooManyDecimals"],
    ["-5", "amountNegative"],
    ["−₦5", "amountNegative"],
    ["1e3", "amountNotNumeric"],
    ["1.2.3", "amountNotNumeric"],
    [".", "amountNotNumeric"],
    ["99999999999", "amountTooLarge"],
  ])("rejects %j as %s", (text, expected) => {
    expect(parseAmount(text)).toEqual({ validationError: expected });
  });
});

test.each([
  ["1,000", "1,0000", "10,000"],
  ["1,000", "1,00", "100"],
  ["1,000.50", "1,2000.50", "12,000.50"],
  ["1,000", "1000", "1000"],
  ["1,000", "1,000,", "1,000,"],
  ["99,9", "99,99", "99,99"],
  ["1,000", "100,00", "100,00"],
  ["", "\u200E₦1,500.00", "1,500.00"],
])("applyAmountEdit turns the edit of %j to %j into %j", (text, editedText, expectedText) => {
  expect(applyAmountEdit(text, editedText)).toBe(expectedText);
});
