import type { ParseResult } from "./parse-result";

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

/** Splits an amount for display: 2435000 gives "₦24,350" and ".00". Ignores the device locale. */
export function splitNaira(amountKobo: number): { whole: string; fraction: string } {
  const digits = String(Math.abs(amountKobo)).padStart(3, "0");
  const naira = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ",");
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
  const compactText = text.replace(/\s/g, "").replace(CURRENCY_MARKER, "");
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
