import type { ParseResult } from "@/lib/formats/parse-result";

export const MAX_NAME_LENGTH = 80;

export type NameValidationError = "nameMissing" | "nameTooLong";

export function parseFullName(text: string): ParseResult<string, NameValidationError> {
  const fullName = text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  const letterCount = fullName.match(/\p{L}/gu)?.length ?? 0;
  if (letterCount < 2) return { validationError: "nameMissing" };
  if ([...fullName].length > MAX_NAME_LENGTH) return { validationError: "nameTooLong" };
  return { value: fullName };
}
