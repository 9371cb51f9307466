import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

import type { ParseResult } from "./parse-result";
import { normalizeLine } from "./text";

export type PhoneValidationError = "phoneInvalid";

/** Parses a Nigerian mobile number in any common notation into E.164. */
export function parsePhone(text: string): ParseResult<string, PhoneValidationError> {
  const phoneNumber = parsePhoneNumberFromString(normalizeLine(text), "NG");
  if (phoneNumber?.country !== "NG" || !phoneNumber.isValid())
    return { validationError: "phoneInvalid" };
  return { value: phoneNumber.number };
}

/** Formats "+2348030000001" as "0803 000 0001". */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+234(\d{3})(\d{3})(\d{4})$/, "0$1 $2 $3");
}
