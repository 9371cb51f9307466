import type { ParseResult } from "@/lib/formats/parse-result";
import { normalizeLine } from "@/lib/formats/text";
import { useInputLimits } from "@/lib/queries/config";
import { i18n } from "@/lib/text/i18n";

export function parseFullName(
  text: string,
  maxLength: number,
): ParseResult<string, "nameMissing" | "nameTooLong"> {
  const fullName = normalizeLine(text);
  const letterCount = fullName.match(/\p{L}/gu)?.length ?? 0;
  if (letterCount < 2) return { validationError: "nameMissing" };
  if ([...fullName].length > maxLength) return { validationError: "nameTooLong" };
  return { value: fullName };
}

export function useFullName(text: string): { fullName?: string; errorMessage?: string } {
  const maxLength = useInputLimits().maxNameLength;
  const { value: fullName, validationError } = parseFullName(text, maxLength);
  const errorMessage = validationError && i18n.t(`auth.name.${validationError}`, { maxLength });
  return { fullName, errorMessage };
}
