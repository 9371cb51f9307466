import type { InputLimits } from "@/lib/api/types";
import type { ParseResult } from "@/lib/formats/parse-result";

/** Parses a meter number, a smartcard number or an account ID, which can be an email address. */
export function parseCustomerRef(
  text: string,
  limits: InputLimits,
): ParseResult<string, "customerRefCharacters" | "customerRefLength"> {
  const customerRef = text.replace(/[\s\p{Pd}\p{Cf}]/gu, "");
  if (/[^0-9A-Za-z@._/]/.test(customerRef)) return { validationError: "customerRefCharacters" };
  if (
    customerRef.length < limits.minCustomerRefLength ||
    customerRef.length > limits.maxCustomerRefLength
  ) {
    return { validationError: "customerRefLength" };
  }
  return { value: customerRef };
}
