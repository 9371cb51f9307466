import type { MaskArray } from "react-native-mask-input";

import { createDigitMask } from "./mask";
import { parsePhone } from "./phone";

export const COUNTRY_CODE = "+234";

/** Reduces a complete international number to what follows the field's fixed "+234" prefix. */
export function removeCountryCode(text: string): string {
  const { value: phone } = parsePhone(text);
  return phone && !text.startsWith("0") ? phone.slice(COUNTRY_CODE.length) : text;
}

export function getPhoneMask(text = ""): MaskArray {
  return createDigitMask(text.startsWith("0") ? "#### ### ####" : "### ### ####");
}
