import { parseNarration } from "./narration";

test.each([
  [" School\nfees ", "School fees"],
  ["<b>rent</b>", "<b>rent</b>"],
  ["  ", null],
])("parseNarration normalizes %j to %j", (text, expected) => {
  expect(parseNarration(text)).toEqual({ value: expected });
});

test.each([
  [100, undefined],
  [101, "narrationTooLong"],
])("a narration of %d code points gives %s", (codePointCount, expected) => {
  expect(parseNarration("🙂".repeat(codePointCount)).validationError).toBe(expected);
});
