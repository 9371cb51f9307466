import { applyMask, createDigitMask } from "./mask";

const mask = createDigitMask("#### ####");

test.each([
  ["12345", "1234 5"],
  ["1234-5678\n", "1234 5678"],
  ["1234 ", "1234"],
  ["", ""],
])("formats %j as %j", (text, expectedText) => {
  expect(applyMask(text, mask)).toBe(expectedText);
});

test.each(["123456789", "PIN 1234", "+234"])("drops no character of %j", (text) => {
  expect(applyMask(text, mask)).toBe(text);
});
