import { normalizeLine } from "./text";

// Unicode has no decomposition for Hausa's hooked letters.
const BASE_LETTERS: Partial<Record<string, string>> = { ɓ: "b", ɗ: "d", ƙ: "k", ƴ: "y" };
// A decimal point is significant, so that 5000 does not match ₦50.00.
const SIGNIFICANT_CHARACTER = /[₦\p{Ll}\p{Lo}\p{N}\p{Extended_Pictographic}]|\.(?=\d\d?(?!\d))/gu;
const DIGIT_SEPARATORS = /(\d)[ ,()\p{Pd}]+(?=\d)/gu;
const NAIRA_MARKER = /(?:₦|\bNGN|\bN) ?(?=[\d.]+(?: |$))/gi;
const NAIRA_AFTER_AMOUNT = /(\d) ?naira\b/gi;
// Without its prefix, a phone number also matches the banks that use it as an account number.
const PHONE_PREFIX = /^(?:234)?0?(?=[789][01]\d)/;

/** Drops case, tone marks, hooks, spaces and punctuation. */
function foldText(text: string): string {
  const characters = text.normalize("NFKD").toLowerCase().match(SIGNIFICANT_CHARACTER) ?? [];
  return characters.map((character) => BASE_LETTERS[character] ?? character).join("");
}

/** Splits `searchText` into words and numbers. Adjacent groups of digits are one number. */
function splitTerms(searchText: string): string[] {
  return normalizeLine(searchText)
    .replace(DIGIT_SEPARATORS, "$1")
    .replace(NAIRA_AFTER_AMOUNT, "$1")
    .replace(NAIRA_MARKER, " ₦")
    .replace(/\+234/g, " ")
    .split(/[ ,]/)
    .map((term) => foldText(term).replace(PHONE_PREFIX, ""))
    .filter(Boolean);
}

/** An amount matches whole, so ₦500 finds ₦500.00 and a narration's N500, but not ₦5,000. */
function containsTerm(text: string, term: string): boolean {
  return /^₦\d+$/.test(term)
    ? new RegExp(`[₦n]${term.slice(1)}(?!\\d)`).test(text)
    : text.includes(term);
}

/** Returns the items whose texts contain every term of `searchText`, in any order. */
export function searchItems<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: (item: Item) => (string | null | undefined)[],
): Item[] {
  const terms = splitTerms(searchText);
  if (terms.length === 0) return [...items];
  return items.filter((item) => {
    const texts = getTexts(item).map((text) => foldText(text ?? ""));
    return terms.every((term) => texts.some((text) => containsTerm(text, term)));
  });
}
