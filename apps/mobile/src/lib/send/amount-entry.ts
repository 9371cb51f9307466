import { parseAmount } from "@/lib/formats/money";
import { formatAmountText } from "@/lib/payments/use-amount-form";

/** At most ₦9,999,999.99, which fits on one line of a small phone. */
const KEYPAD_AMOUNT = /^(\d{0,7})(\.\d{0,2})?$/;

/** Regroups a partial amount: "1,2000." gives "12,000.". Returns null for any other text. */
function groupAmountText(text: string): string | null {
  const match = KEYPAD_AMOUNT.exec(text.replace(/,/g, ""));
  if (!match) return null;
  const [amountText, naira, fraction = ""] = match;
  return amountText && formatAmountText(Number(naira) * 100) + fraction;
}

function isValidAmount(text: string): boolean {
  return parseAmount(text).value !== undefined;
}

/** Applies a digit or ".". A key that does not fit is ignored, and invalid text is replaced. */
export function appendKey(text: string, key: string): string {
  return groupAmountText(isValidAmount(text) ? text + key : key) ?? text;
}

/** Clears invalid text whole, because regrouping would turn "99,99" into another amount. */
export function deleteLastKey(text: string): string {
  if (!isValidAmount(text)) return "";
  return groupAmountText(text.slice(0, -1)) ?? "";
}

export function getDisplayText(text: string): string {
  return isValidAmount(text) ? `₦${text}` : text;
}

/** Applies an edit of the displayed text: a hardware key, or a paste, which replaces the amount. */
export function applyTextEdit(text: string, editedText: string): string {
  const displayText = getDisplayText(text);
  if (editedText === displayText.slice(0, -1)) return deleteLastKey(text);

  const isAppended = editedText.startsWith(displayText);
  const insertedText = isAppended ? editedText.slice(displayText.length) : editedText;
  if (/^[\d.,]$/.test(insertedText)) return appendKey(isAppended ? text : "", insertedText);

  const amountKobo = parseAmount(editedText).value ?? parseAmount(insertedText).value;
  return amountKobo === undefined ? insertedText : formatAmountText(amountKobo);
}
