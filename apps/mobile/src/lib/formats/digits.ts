import { normalizeText } from "./text";

const DIGIT_SEQUENCE = /\d(?:[ \t.\p{Pd}]*\d)*/gu;

export function removeNonDigits(text: string): string {
  return text.replace(/\D/g, "");
}

/**
 * Returns the number with `digitCount` digits from text that may also contain words and other
 * numbers. Without exactly one such number it returns every digit, so that nothing is truncated.
 */
export function extractDigits(text: string, digitCount: number): string {
  const numbers = (normalizeText(text).match(DIGIT_SEQUENCE) ?? []).map(removeNonDigits);
  const [match, ...otherMatches] = numbers.filter((digits) => digits.length === digitCount);
  return match !== undefined && otherMatches.length === 0 ? match : removeNonDigits(text);
}

/** Formats "270100044191" as "2701 0004 4191". */
export function groupDigits(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, "$1 ");
}
