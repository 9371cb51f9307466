import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useDevice } from "@/device/device-services";
import { hasErrorCode } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import { CARD_PIN_LENGTH, parseCardPin } from "@/lib/formats/card-numbers";
import { extractDigits } from "@/lib/formats/digits";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useLock } from "@/lib/session/locks";
import { getErrorMessage, getValidationMessage } from "@/lib/text/error-messages";

export interface CardPinForm {
  digits: string;
  errorMessage: string | undefined;
  canLookUp: boolean;
  isLookingUp: boolean;
  setText: (text: string) => void;
  pasteFromClipboard: () => Promise<void>;
  lookUp: (onFound: (valueKobo: number) => void) => void;
}

/** The lookup waits for the user, because each wrong PIN counts toward the card entry lock. */
export function useCardPinForm(): CardPinForm {
  const { clipboard } = useDevice();
  const isOnline = useIsOnline();
  const lockSeconds = useLock("cardEntry");
  const [digits, setDigits] = useState("");
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const { validationError } = parseCardPin(digits);
  const lookup = useMutation({
    mutationFn: (cardPin: string) =>
      callApi(apiClient.POST("/cards/lookup", { body: { cardPin } })),
  });

  function setText(text: string): void {
    setDigits(extractDigits(text, CARD_PIN_LENGTH));
    setIsClipboardEmpty(false);
    lookup.reset();
  }

  async function pasteFromClipboard(): Promise<void> {
    const text = await clipboard.getText();
    if (/\d/.test(text)) setText(text);
    else setIsClipboardEmpty(true);
  }

  function lookUp(onFound: (valueKobo: number) => void): void {
    // On a small screen the keyboard would cover a refusal's message.
    Keyboard.dismiss();
    setIsClipboardEmpty(false);
    lookup.mutate(digits, { onSuccess: (card) => onFound(card.valueKobo) });
  }

  function getMessage(): string | undefined {
    if (isClipboardEmpty) return getValidationMessage("cardPinNotCopied");
    if (validationError === "cardPinTooLong") return getValidationMessage(validationError);
    // CardLockBanner shows the lock, with its countdown.
    if (!lookup.error || hasErrorCode(lookup.error, "CARD_ENTRY_LOCKED")) return undefined;
    return getErrorMessage(lookup.error);
  }

  const isKnownInvalid = hasErrorCode(lookup.error, "CARD_INVALID");
  return {
    digits,
    errorMessage: getMessage(),
    canLookUp: isOnline && lockSeconds === 0 && !validationError && !isKnownInvalid,
    isLookingUp: lookup.isPending,
    setText,
    pasteFromClipboard,
    lookUp,
  };
}
