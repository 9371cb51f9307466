import {
  canSendDraft,
  countCharacters,
  EMPTY_DRAFT,
  validatePhoto,
  mergeDrafts,
  normalizeBody,
  parseLocality,
} from "./draft";

const PHOTO = { uri: "file:///card.jpg", width: 800, height: 600, sizeBytes: 50_000 };

test("pasted text loses its control characters and keeps its lines", () => {
  expect(normalizeBody(" Token\u0000123\r\nAmount\u001b ")).toBe("Token 123\nAmount");
});

test.each([
  ["an emoji", "🙏", 1],
  ["a letter typed with a separate tone mark", "a\u0301", 1],
  ["text between spaces", "  Hello \n", 5],
])("%s is counted as the server counts it", (_name, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  ["blank text", { body: " \n" }, false],
  ["1,000 characters", { body: "a".repeat(1000) }, true],
  ["1,001 characters", { body: "a".repeat(1001) }, false],
  ["a photo without text", { photo: PHOTO }, true],
])("canSendDraft with %s", (_name, fields, expected) => {
  expect(canSendDraft({ ...EMPTY_DRAFT, ...fields })).toBe(expected);
});

test("merging appends to the typed text", () => {
  expect(mergeDrafts({ ...EMPTY_DRAFT, body: "Hello" }, { body: "Help" }).body).toBe("Hello\nHelp");
});

test("merging the same text twice adds it once", () => {
  expect(mergeDrafts({ ...EMPTY_DRAFT, body: "Help" }, { body: "Help" }).body).toBe("Help");
});

test.each([
  ["  Sabon \n Gari ", { value: "Sabon Gari" }],
  [" ", { validationError: "localityRequired" }],
  ["a".repeat(61), { validationError: "localityTooLong" }],
])("parseLocality(%j)", (text, expected) => {
  expect(parseLocality(text)).toEqual(expected);
});

test.each([
  [{ sizeBytes: 10_485_760 }, undefined],
  [{ sizeBytes: 10_485_761 }, "tooLarge"],
  [{ width: 8160, height: 6144 }, undefined],
  [{ width: 9248, height: 6936 }, "tooManyPixels"],
])("a photo with %j has the validation error %s", (fields, expectedValidationError) => {
  expect(validatePhoto({ ...PHOTO, ...fields })).toBe(expectedValidationError);
});
