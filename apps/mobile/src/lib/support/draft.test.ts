import {
  addLinkedContent,
  canSendDraft,
  countCharacters,
  EMPTY_DRAFT,
  normalizeBody,
  openSavedDraft,
  parseLocality,
} from "./draft";

const PHOTO = { uri: "file:///card.jpg", width: 800, height: 600 };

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
  expect(canSendDraft({ ...EMPTY_DRAFT, ...fields }, 1000)).toBe(expected);
});

function buildReport(transactionId: string, body = "") {
  return {
    ...EMPTY_DRAFT,
    topic: "transaction",
    transaction: { id: transactionId },
    body,
  } as const;
}

test("a reported transaction labels a draft that has no subject", () => {
  const draft = addLinkedContent({ ...EMPTY_DRAFT, body: "Not paid" }, buildReport("first"));

  expect(draft).toEqual(buildReport("first", "Not paid"));
});

test("reporting the same transaction again continues its draft", () => {
  const draft = addLinkedContent(buildReport("first", "Not paid"), buildReport("first"));

  expect(draft).toEqual(buildReport("first", "Not paid"));
});

test("opening the saved draft saves the current one", () => {
  const draft = { ...buildReport("second", "Late"), savedDraft: buildReport("first", "Not paid") };

  expect(openSavedDraft(draft)).toMatchObject({ body: "Not paid", savedDraft: { body: "Late" } });
});

test.each([
  ["  Sabon \n Gari ", { value: "Sabon Gari" }],
  [" ", { validationError: "localityRequired" }],
  ["a".repeat(61), { validationError: "localityTooLong" }],
])("parseLocality(%j)", (text, expected) => {
  expect(parseLocality(text)).toEqual(expected);
});
