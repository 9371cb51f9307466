import type { ParseResult } from "@/lib/formats/parse-result";

const MAX_NARRATION_LENGTH = 100;

/** Normalizes a narration as the server does. Blank text gives null. */
export function parseNarration(text: string): ParseResult<string | null, "narrationTooLong"> {
  const narration = text.normalize("NFC").replace(/\s+/g, " ").trim();
  if ([...narration].length > MAX_NARRATION_LENGTH) return { validationError: "narrationTooLong" };
  return { value: narration || null };
}
