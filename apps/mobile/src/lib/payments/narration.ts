import type { InputLimits } from "@/lib/api/types";
import type { ParseResult } from "@/lib/formats/parse-result";
import { normalizeLine } from "@/lib/formats/text";

/** Normalizes a narration as the server does. Blank text gives null. */
export function parseNarration(
  text: string,
  limits: InputLimits,
): ParseResult<string | null, "narrationTooLong"> {
  const narration = normalizeLine(text);
  if ([...narration].length > limits.maxNarrationLength)
    return { validationError: "narrationTooLong" };
  return { value: narration || null };
}
