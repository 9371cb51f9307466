import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

import type { ParseResult } from "./parse-result";

export type PhoneValidationError = "phoneInvalid";

/** Parses a Nigerian mobile number in any common notation into E.164. */
export function parsePhone(text: string): ParseResult<string, PhoneValidationError> {
  // Contact and chat apps add invisible direction marks to a copied number.
  const visibleText = text.replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, "");
  const phoneNumber = parsePhoneNumberFromString(visibleText, "NG");
  if (phoneNumber?.country !== "NG" || !phoneNumber.isValid())
    return { validationError: "phoneInvalid" };
  return { value: phoneNumber.number };
}

/** Formats "+2348030000001" as "0803 000 0001". */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+234(\d{3})(\d{3})(\d{4})$/, "0$1 $2 $3");
}
