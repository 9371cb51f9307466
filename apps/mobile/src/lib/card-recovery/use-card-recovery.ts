import { useState } from "react";

import { hasErrorCode } from "@/lib/api/api-error";
import { CARD_PIN_LENGTH } from "@/lib/formats/card-numbers";
import { groupDigits } from "@/lib/formats/digits";
import { isSameRequest } from "@/lib/payments/payment-request";
import { usePayment } from "@/lib/payments/use-payment";
import { useInputLimits } from "@/lib/queries/config";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useLock } from "@/lib/session/locks";
import { i18n } from "@/lib/text/i18n";

export const UNREADABLE_DIGIT = "?";

/** The form that redeems a card from its serial and a PIN with unreadable digits. */
export function useCardRecovery() {
  const isOnline = useIsOnline();
  const { maxUnreadableDigits } = useInputLimits();
  const isLocked = useLock("cardEntry") > 0;
  const [serial, setSerial] = useState("");
  const [isEditingSerial, setIsEditingSerial] = useState(true);
  const [partialCardPin, setPartialCardPin] = useState("");
  const payment = usePayment();
  const unreadableCount = [...partialCardPin].filter((digit) => digit === UNREADABLE_DIGIT).length;
  const request = { path: "/cards/recover", fields: { serial, partialCardPin } } as const;
  // Sending a refused entry again would count toward the card entry lock again.
  const isKnownInvalid =
    hasErrorCode(payment.request.error, "CARD_INVALID") &&
    isSameRequest(request, payment.order?.request);

  function openConfirmation(): void {
    payment.open({
      type: "card_fund",
      amountKobo: undefined,
      title: i18n.t("cardRecovery.confirmation"),
      rows: [
        { label: i18n.t("cardRecovery.serialLabel"), value: groupDigits(serial) },
        { label: i18n.t("cardRecovery.missingDigits"), value: String(unreadableCount) },
      ],
      request,
    });
  }

  return {
    serial,
    isEditingSerial,
    partialCardPin,
    unreadableCount,
    payment,
    openConfirmation,
    needsSupport: unreadableCount > maxUnreadableDigits,
    canSubmit:
      partialCardPin.length === CARD_PIN_LENGTH && isOnline && !isLocked && !isKnownInvalid,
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
