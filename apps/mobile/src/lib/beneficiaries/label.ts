import type { ParseResult } from "@/lib/parse-result";

const MAX_LABEL_LENGTH = 40;

export function parseLabel(text: string): ParseResult<string, "labelEmpty" | "labelTooLong"> {
  const label = text.normalize("NFC").trim();
  if (label === "") return { problem: "labelEmpty" };
  return [...label].length > MAX_LABEL_LENGTH ? { problem: "labelTooLong" } : { value: label };
}
