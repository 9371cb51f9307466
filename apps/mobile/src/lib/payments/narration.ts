import type { InputLimits } from "@/lib/api/types";
import type { ParseResult } from "@/lib/formats/parse-result";

/** Normalizes a narration as the server does. Blank text gives null. */
export function parseNarration(
  text: string,
  limits: InputLimits,
): ParseResult<string | null, "narrationTooLong"> {
  const narration = text.normalize("NFC").replace(/\s+/g, " ").trim();
  if ([...narration].length > limits.maxNarrationLength)
    return { validationError: "narrationTooLong" };
  return { value: narration || null };
}
