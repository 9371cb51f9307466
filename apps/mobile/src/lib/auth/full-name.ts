import type { ParseResult } from "@/lib/parse-result";

export const MAX_NAME_LENGTH = 80;

export type NameProblem = "nameMissing" | "nameTooLong";

export function parseFullName(text: string): ParseResult<string, NameProblem> {
  const fullName = text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  const letterCount = fullName.match(/\p{L}/gu)?.length ?? 0;
  if (letterCount < 2) return { problem: "nameMissing" };
  if ([...fullName].length > MAX_NAME_LENGTH) return { problem: "nameTooLong" };
  return { value: fullName };
}
