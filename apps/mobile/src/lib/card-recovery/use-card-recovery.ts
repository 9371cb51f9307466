import { router } from "expo-router";
import { useEffect, useState } from "react";
import { createStore } from "zustand";

import { hasErrorCode } from "@/lib/api/api-error";
import { CARD_PIN_LENGTH } from "@/lib/formats/card-numbers";
import { groupDigits } from "@/lib/formats/digits";
import { usePayment } from "@/lib/payments/use-payment";
import { useInputLimits } from "@/lib/queries/config";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useLock } from "@/lib/session/locks";
import { i18n } from "@/lib/text/i18n";

export const UNREADABLE_DIGIT = "?";

// Not a route parameter, because those are part of the screen's URL.
const typedDigitsStore = createStore(() => "");

/** Opens the recovery form with the digits of the card PIN that the user has already typed. */
export function openCardRecovery(typedDigits: string): void {
  typedDigitsStore.setState(typedDigits.slice(0, CARD_PIN_LENGTH));
  router.navigate("/fund/recover");
}

/** The form that redeems a card from its serial and a PIN with unreadable digits. */
export function useCardRecovery() {
  const isOnline = useIsOnline();
  const { maxUnreadableDigits } = useInputLimits();
  const isLocked = useLock("cardEntry") > 0;
  const [serial, setSerial] = useState("");
  const [isEditingSerial, setIsEditingSerial] = useState(true);
  const [initialDigits] = useState(typedDigitsStore.getState);
  const [partialCardPin, setPartialCardPin] = useState(initialDigits);
  const [refusedEntries, setRefusedEntries] = useState<string[]>([]);
  const payment = usePayment();
  const unreadableCount = [...partialCardPin].filter((digit) => digit === UNREADABLE_DIGIT).length;
  const request = { path: "/cards/recover", fields: { serial, partialCardPin } } as const;

  const entry = `${serial} ${partialCardPin}`;
  // Repeating a refused entry would count toward the card entry lock again.
  const isRefused = refusedEntries.includes(entry);
  if (payment.isOpen && hasErrorCode(payment.request.error, "CARD_INVALID") && !isRefused) {
    setRefusedEntries([...refusedEntries, entry]);
  }

  useEffect(() => typedDigitsStore.setState(""), []);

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
    isRefused,
    hasNewDigits: partialCardPin !== initialDigits && partialCardPin !== "",
    needsSupport: unreadableCount > maxUnreadableDigits,
    canSubmit: partialCardPin.length === CARD_PIN_LENGTH && isOnline && !isLocked && !isRefused,
    editSerial: () => setIsEditingSerial(true),
    confirmSerial: (enteredSerial: string) => {
      setSerial(enteredSerial);
      setIsEditingSerial(false);
    },
    appendDigit: (digit: string) =>
      setPartialCardPin((digits) => (digits + digit).slice(0, CARD_PIN_LENGTH)),
    clearDigits: () => setPartialCardPin(""),
    deleteDigit: () => setPartialCardPin((digits) => digits.slice(0, -1)),
  };
}

export type CardRecovery = ReturnType<typeof useCardRecovery>;
