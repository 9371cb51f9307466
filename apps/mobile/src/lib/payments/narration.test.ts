import { buildConfig } from "@test/helpers/fixtures";

import { parseNarration } from "./narration";

const { inputLimits } = buildConfig();

test.each([
  [" School\nfees ", "School fees"],
  ["<b>rent</b>", "<b>rent</b>"],
  ["Rent \u202E005", "Rent 005"],
  ["  ", null],
])("parseNarration normalizes %j to %j", (text, expected) => {
  expect(parseNarration(text, inputLimits)).toEqual({ value: expected });
});

test.each([
  [100, undefined],
  [101, "narrationTooLong"],
])("a narration of %d code points gives %s", (codePointCount, expected) => {
  expect(parseNarration("🙂".repeat(codePointCount), inputLimits).validationError).toBe(expected);
});
