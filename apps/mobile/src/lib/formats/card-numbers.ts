import { extractDigits } from "./digits";
import type { ParseResult } from "./parse-result";

export const CARD_PIN_LENGTH = 16;
export const SERIAL_LENGTH = 12;

export type CardPinValidationError = "cardPinTooShort" | "cardPinTooLong";
export type SerialValidationError = "serialLength" | "serialCheckDigit";

export function parseCardPin(text: string): ParseResult<string, CardPinValidationError> {
  const digits = extractDigits(text, CARD_PIN_LENGTH);
  if (digits.length < CARD_PIN_LENGTH) return { validationError: "cardPinTooShort" };
  if (digits.length > CARD_PIN_LENGTH) return { validationError: "cardPinTooLong" };
  return { value: digits };
}

/** Parses a card serial: an 11-digit sequence number followed by a Luhn check digit. */
export function parseSerial(text: string): ParseResult<string, SerialValidationError> {
  const digits = extractDigits(text, SERIAL_LENGTH);
  if (digits.length !== SERIAL_LENGTH) return { validationError: "serialLength" };
  if (!hasValidLuhnDigit(digits)) return { validationError: "serialCheckDigit" };
  return { value: digits };
}

function hasValidLuhnDigit(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return checksum % 10 === 0;
}
