import { isKeystroke, normalizeLine, normalizeText } from "./text";

test.each([
  ["Rent \u202E005", "Rent 005"],
  ["\uFEFF\u2066Mu\u00ADsa\u200B\u2069", "Musa"],
  ["Mu\u200Dsa\u3164\uFE0F", "Musa"],
  ["Ade\u200E\u0301", "Ad\u00E9"],
  ["0803\u202F000\u00A00002", "0803 000 0002"],
  ["🎂\u202E🙏🏾\u200D", "🎂🙏🏾"],
])("normalizeText converts %j to %j", (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  "Sa’adatu Ɗanjuma",
  "₦1,500 for 2m²\nشكرا",
  "👩🏾\u200D🍳 ❤\uFE0F\u200D🔥 1\uFE0F\u20E3",
  "🇳🇬 🏴\u{E0067}\u{E0062}\u{E0065}\u{E006E}\u{E0067}\u{E007F}",
])("normalizeText leaves %j unchanged", (text) => {
  expect(normalizeText(text)).toBe(text);
});

test("normalizeLine collapses whitespace and control characters", () => {
  expect(normalizeLine("\u200E School\r\n\u0000fees \u202C")).toBe("School fees");
});

test.each([
  ["1000", "10000", true],
  ["1500", "100", true],
  ["1500", "1600", false],
  ["1500", "25000", false],
])("the edit of %j to %j is a keystroke: %p", (text, editedText, isExpected) => {
  expect(isKeystroke(text, editedText)).toBe(isExpected);
});
