import { type Dispatch, type SetStateAction, useState } from "react";

import { formatNairaShort, parseAmount } from "@/lib/formats/money";
import { getValidationMessage } from "@/lib/text/error-messages";
import { useDebouncedValue } from "@/lib/time/use-debounced-value";

import type { AmountTerms, WalletPaymentType } from "./limits";
import { type AmountCheck, useAmountCheck } from "./use-amount-check";

const TYPING_DELAY_MS = 900;

export interface AmountForm extends AmountCheck {
  text: string;
  setText: Dispatch<SetStateAction<string>>;
}

/** Formats 102435 as "1,024.35", the text of an amount field. */
export function formatAmountText(amountKobo: number): string {
  return formatNairaShort(amountKobo).replace("₦", "");
}

export function useAmountForm(
  type: WalletPaymentType,
  initialText = "",
  terms?: AmountTerms,
): AmountForm {
  const [text, setText] = useState(initialText);
  const isTyping = useDebouncedValue(text, TYPING_DELAY_MS) !== text;
  const { value: amountKobo, validationError } = parseAmount(text);
  const check = useAmountCheck(type, amountKobo, terms);
  const errorMessage = (text && getValidationMessage(validationError)) || check.errorMessage;
  // "1,000" begins as an amount below the minimum and then has a misplaced comma.
  const mayBeIncomplete = isTyping && (validationError !== undefined || check.isBelowMinimum);

  return {
    ...check,
    text,
    errorMessage: mayBeIncomplete ? undefined : errorMessage,
    setText,
  };
}
