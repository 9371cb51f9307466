import banks from "@/lib/api/generated/banks.json";

import { extractDigits } from "./digits";
import type { ParseResult } from "./parse-result";
import { parsePhone } from "./phone";
import { searchItems } from "./search";

export const ACCOUNT_NUMBER_LENGTH = 10;

const MAX_SUGGESTION_COUNT = 4;
const NUBAN_WEIGHTS = [3, 7, 3];

const POPULAR_BANK_CODES = [
  "999992", // OPay
  "100033", // PalmPay
  "50515", // Moniepoint
  "044", // Access Bank
  "058", // GTBank
  "011", // First Bank
  "033", // UBA
  "057", // Zenith Bank
  "50211", // Kuda
  "070", // Fidelity Bank
  "035", // Wema Bank
  "214", // FCMB
  "032", // Union Bank
];

const FULL_NAMES_BY_CODE: Partial<Record<string, string>> = {
  "033": "United Bank for Africa",
  "058": "Guaranty Trust Bank",
  "214": "First City Monument Bank",
};

export interface Bank {
  code: string;
  name: string;
  /** The institution code in an account number's check digit, where it is known. */
  nubanCode: string | null;
  usesPhoneNumbers: boolean;
}

export type AccountNumberValidationError = "accountNumberLength" | "accountNumberIsPhone";

/** Popular banks first, then the rest in the bundled list's alphabetical order. */
const SORTED_BANKS: Bank[] = [
  ...POPULAR_BANK_CODES.flatMap((code) => banks.filter((bank) => bank.code === code)),
  ...banks.filter((bank) => !POPULAR_BANK_CODES.includes(bank.code)),
];

/** Lists the matches among `firstBanks` first. */
export function searchBanks(searchText: string, firstBanks: Bank[] = []): Bank[] {
  const orderedBanks = [...new Set([...firstBanks, ...SORTED_BANKS])];
  // The suffix lets "Kuda bank" find Kuda.
  return searchItems(orderedBanks, searchText, ({ code, name }) => [
    `${name} bank`,
    FULL_NAMES_BY_CODE[code],
  ]);
}

export function parseAccountNumber(
  text: string,
): ParseResult<string, AccountNumberValidationError> {
  const digits = extractDigits(text, ACCOUNT_NUMBER_LENGTH);
  if (digits.length === ACCOUNT_NUMBER_LENGTH) return { value: digits };
  const isNationalPhone = digits.startsWith("0") && parsePhone(digits).value !== undefined;
  return { validationError: isNationalPhone ? "accountNumberIsPhone" : "accountNumberLength" };
}

/** Checks the last digit by the Central Bank of Nigeria's NUBAN standard. */
export function hasValidCheckDigit(accountNumber: string, nubanCode: string): boolean {
  const institutionCode = nubanCode.padStart(6, nubanCode.length === 5 ? "9" : "0");
  const weightedSum = [...(institutionCode + accountNumber.slice(0, -1))].reduce(
    (sum, digit, index) => sum + Number(digit) * NUBAN_WEIGHTS[index % NUBAN_WEIGHTS.length],
    0,
  );
  return (weightedSum + Number(accountNumber.slice(-1))) % 10 === 0;
}

/** Returns the likeliest banks for an account number. Only the name lookup is authoritative. */
export function suggestBanks(accountNumber: string): Bank[] {
  const isPhoneNumber = parsePhone(accountNumber).value !== undefined;
  const phoneMatches = SORTED_BANKS.filter((bank) => isPhoneNumber && bank.usesPhoneNumbers);
  const checkDigitMatches = SORTED_BANKS.filter(
    ({ nubanCode }) => nubanCode !== null && hasValidCheckDigit(accountNumber, nubanCode),
  );
  return [...new Set([...phoneMatches, ...checkDigitMatches])].slice(0, MAX_SUGGESTION_COUNT);
}
