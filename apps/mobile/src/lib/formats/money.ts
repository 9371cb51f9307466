import type { ParseResult } from "./parse-result";
import { isKeystroke, normalizeLine, normalizeText } from "./text";

const MAX_NAIRA_DIGIT_COUNT = 10;
const CURRENCY_MARKER = /^(?:₦|NGN|N|#)|(?:NGN|naira|₦)$/gi;
const GROUPED_NAIRA = /^[1-9]\d{0,2}(?:,\d{3})+$/;

export type AmountValidationError =
  | "amountEmpty"
  | "amountNotNumeric"
  | "amountNegative"
  | "amountMisplacedComma"
  | "amountTooManyDecimals"
  | "amountTooLarge";

function groupThousands(amountText: string): string {
  return amountText.replace(/^\d+/, (naira) => naira.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** Splits an amount for display: 2435000 gives "₦24,350" and ".00". Ignores the device locale. */
export function splitNaira(amountKobo: number): { whole: string; fraction: string } {
  const digits = String(Math.abs(amountKobo)).padStart(3, "0");
  const naira = groupThousands(digits.slice(0, -2));
  const sign = amountKobo < 0 ? "−" : "";
  return { whole: `${sign}₦${naira}`, fraction: `.${digits.slice(-2)}` };
}

/** Formats 100000 as "₦1,000.00". */
export function formatNaira(amountKobo: number): string {
  const { whole, fraction } = splitNaira(amountKobo);
  return whole + fraction;
}

/** Omits a zero fraction, for denominations and preset amounts: 100000 gives "₦1,000". */
export function formatNairaShort(amountKobo: number): string {
  return formatNaira(amountKobo).replace(/\.00$/, "");
}

/** Parses naira text into integer kobo by joining its digits, so no float is involved. */
export function parseAmount(text: string): ParseResult<number, AmountValidationError> {
  const compactText = normalizeLine(text).replace(/ /g, "").replace(CURRENCY_MARKER, "");
  if (compactText === "") return { validationError: "amountEmpty" };
  if (/^[-−–]/.test(compactText)) return { validationError: "amountNegative" };

  const match = /^([\d,]*)(?:\.([\d,]*))?$/.exec(compactText);
  if (!match || !/\d/.test(compactText)) return { validationError: "amountNotNumeric" };

  const [, naira = "", fraction = ""] = match;
  if (fraction.includes(",") || (naira.includes(",") && !GROUPED_NAIRA.test(naira))) {
    return { validationError: "amountMisplacedComma" };
  }
  if (fraction.length > 2) return { validationError: "amountTooManyDecimals" };

  const nairaDigits = naira.replace(/,/g, "").replace(/^0+/, "");
  if (nairaDigits.length > MAX_NAIRA_DIGIT_COUNT) return { validationError: "amountTooLarge" };
  return { value: Number(nairaDigits + fraction.padEnd(2, "0")) };
}

/**
 * Returns the next text of a field with a "₦" prefix. A keystroke in a grouped amount moves its
 * commas: "1,000" and "0" give "10,000". Other commas stay, because "99,99" may mean ₦99.99.
 */
export function applyAmountEdit(text: string, editedText: string): string {
  const amountText = normalizeText(editedText).replace(/^\s*₦?\s*/, "");
  const ungroupedText = amountText.replace(/,/g, "");
  const wasGrouped = text.includes(",") && parseAmount(text).value !== undefined;
  return wasGrouped && isKeystroke(text, amountText) && ungroupedText !== text.replace(/,/g, "")
    ? groupThousands(ungroupedText)
    : amountText;
}
