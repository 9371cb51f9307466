import { formatWithMask, type Mask, type MaskArray } from "react-native-mask-input";

import { normalizeText } from "./text";

/** Formats `text` with `mask`, or returns it unchanged if masking would drop a character. */
export function applyMask(text: string, mask: Mask): string {
  const compactText = normalizeText(text).replace(/[\s\p{Pd}]/gu, "");
  const { masked, unmasked } = formatWithMask({ text: compactText, mask });
  return unmasked === compactText ? masked : text;
}

/** Builds a mask from a pattern in which "#" is a digit, such as "#### ####". */
export function createDigitMask(pattern: string): MaskArray {
  return [...pattern].map((character) => (character === "#" ? /\d/ : character));
}

export const SERIAL_MASK = createDigitMask("#### #### ####");
