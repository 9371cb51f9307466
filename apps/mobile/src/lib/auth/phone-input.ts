import type { MaskArray } from "react-native-mask-input";

import { createDigitMask } from "@/lib/mask";
import { parsePhone } from "@/lib/phone";

export const COUNTRY_CODE = "+234";

/** Reduces a complete international number to what follows the field's fixed "+234" prefix. */
export function removeCountryCode(text: string): string {
  const { value: phone } = parsePhone(text);
  return phone && !text.startsWith("0") ? phone.slice(COUNTRY_CODE.length) : text;
}

export function getPhoneMask(text = ""): MaskArray {
  return createDigitMask(text.startsWith("0") ? "#### ### ####" : "### ### ####");
}
