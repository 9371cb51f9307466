import type { ParseResult } from "@/lib/formats/parse-result";

const MIN_LENGTH = 4;
const MAX_LENGTH = 50;

/** Parses a meter number, a smartcard number or an account ID, which can be an email address. */
export function parseCustomerRef(
  text: string,
): ParseResult<string, "customerRefCharacters" | "customerRefLength"> {
  const customerRef = text.replace(/[\s\p{Pd}\p{Cf}]/gu, "");
  if (/[^0-9A-Za-z@._/]/.test(customerRef)) return { validationError: "customerRefCharacters" };
  if (customerRef.length < MIN_LENGTH || customerRef.length > MAX_LENGTH) {
    return { validationError: "customerRefLength" };
  }
  return { value: customerRef };
}
