import { useState } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import { CARD_PIN_LENGTH } from "@/lib/formats/card-numbers";
import { usePayment } from "@/lib/payments/use-payment";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useLock } from "@/lib/session/locks";

export const UNREADABLE_DIGIT = "?";
const MAX_UNREADABLE_COUNT = 4;

/** The form that redeems a card from its serial and a PIN with unreadable digits. */
export function useCardRecovery() {
  const isOnline = useIsOnline();
  const isLocked = useLock("cardEntry") > 0;
  const [serial, setSerial] = useState("");
  const [isEditingSerial, setIsEditingSerial] = useState(true);
  const [partialCardPin, setPartialCardPin] = useState("");
  const payment = usePayment({
    send: (request) =>
      callApi(apiClient.POST("/cards/recover", { body: { ...request, serial, partialCardPin } })),
    formValues: { serial, partialCardPin },
  });
  const unreadableCount = [...partialCardPin].filter((digit) => digit === UNREADABLE_DIGIT).length;

  return {
    serial,
    isEditingSerial,
    partialCardPin,
    unreadableCount,
    payment,
    needsSupport: unreadableCount > MAX_UNREADABLE_COUNT,
    canSubmit: partialCardPin.length === CARD_PIN_LENGTH && isOnline && !isLocked,
    editSerial: () => setIsEditingSerial(true),
    confirmSerial: (enteredSerial: string) => {
      setSerial(enteredSerial);
      setIsEditingSerial(false);
    },
    appendDigit: (digit: string) =>
      setPartialCardPin((digits) => (digits + digit).slice(0, CARD_PIN_LENGTH)),
    deleteDigit: () => setPartialCardPin((digits) => digits.slice(0, -1)),
  };
}

export type CardRecovery = ReturnType<typeof useCardRecovery>;
