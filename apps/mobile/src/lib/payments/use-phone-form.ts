import { useState } from "react";

import { removeNonDigits } from "@/lib/formats/digits";
import { formatPhone, parsePhone } from "@/lib/formats/phone";
import { getValidationMessage } from "@/lib/text/error-messages";

const NATIONAL_NUMBER_LENGTH = 10;

export interface PhoneForm {
  text: string;
  /** In E.164 format; undefined until `text` is a valid number. */
  phone: string | undefined;
  error: string | undefined;
  setText: (text: string) => void;
  validate: () => void;
}

/** Returns the digits after the country code and the leading 0 of a whole or partial number. */
export function getNationalDigits(text: string): string {
  return removeNonDigits(text).replace(/^(234)?0?/, "");
}

export function usePhoneForm(initialPhone = ""): PhoneForm {
  const [text, setText] = useState(formatPhone(initialPhone));
  const [isTyping, setIsTyping] = useState(false);
  const { value: phone, validationError } = parsePhone(text);
  const isIncomplete =
    text === "" || (isTyping && getNationalDigits(text).length < NATIONAL_NUMBER_LENGTH);

  function changeText(newText: string): void {
    const newPhone = parsePhone(newText).value;
    setText(newPhone ? formatPhone(newPhone) : newText);
    // A paste adds several digits at once, and is validated without waiting for more.
    setIsTyping(removeNonDigits(newText).length - removeNonDigits(text).length <= 1);
  }

  return {
    text,
    phone,
    error: isIncomplete ? undefined : getValidationMessage(validationError),
    setText: changeText,
    validate: () => setIsTyping(false),
  };
}
