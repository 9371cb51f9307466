import type { ParseResult } from "@/lib/formats/parse-result";

const MAX_LABEL_LENGTH = 40;

export function parseLabel(text: string): ParseResult<string, "labelEmpty" | "labelTooLong"> {
  const label = text.normalize("NFC").trim();
  if (label === "") return { validationError: "labelEmpty" };
  return [...label].length > MAX_LABEL_LENGTH
    ? { validationError: "labelTooLong" }
    : { value: label };
}
