import { router } from "expo-router";
import { useEffect, useState } from "react";
import { createStore } from "zustand";

import { hasErrorCode } from "@/lib/api/api-error";
import type { CardEntry } from "@/lib/cards/use-card-entry";
import { CARD_PIN_LENGTH } from "@/lib/formats/card-numbers";
import { groupDigits } from "@/lib/formats/digits";
import { usePayment } from "@/lib/payments/use-payment";
import { useInputLimits } from "@/lib/queries/config";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useLock } from "@/lib/session/locks";
import { openSupport } from "@/lib/support/support-link";
import { i18n } from "@/lib/text/i18n";

export const UNREADABLE_DIGIT = "?";

type TypedPin = Pick<CardEntry, "digits" | "isPinInvalid">;

// Not a route parameter, because those are part of the screen's URL.
const typedPinStore = createStore<TypedPin>(() => ({ digits: "", isPinInvalid: false }));

/** Opens the recovery form with the digits of the card PIN that the user has already typed. */
export function openCardRecovery({ digits, isPinInvalid }: TypedPin): void {
  typedPinStore.setState({ digits: digits.slice(0, CARD_PIN_LENGTH), isPinInvalid });
  router.navigate("/fund/recover");
}

/** The form that redeems a card from its serial and a PIN with unreadable digits. */
export function useCardRecovery() {
  const isOnline = useIsOnline();
  const { maxUnreadableDigits } = useInputLimits();
  const isLocked = useLock("cardEntry") > 0;
  const [serial, setSerial] = useState("");
  const [isEditingSerial, setIsEditingSerial] = useState(true);
  const [typedPin] = useState(typedPinStore.getState);
  const [partialCardPin, setPartialCardPin] = useState(typedPin.digits);
  const [refusedEntries, setRefusedEntries] = useState<string[]>([]);
  const [isOpeningSupport, setIsOpeningSupport] = useState(false);
  const unreadableCount = [...partialCardPin].filter((digit) => digit === UNREADABLE_DIGIT).length;
  const request = { path: "/cards/recover", fields: { serial, partialCardPin } } as const;

  const entry = `${serial} ${partialCardPin}`;
  const isEdited = partialCardPin !== typedPin.digits;
  // Repeating a refused entry would count toward the card entry lock again.
  const isRefused = refusedEntries.includes(entry) || (typedPin.isPinInvalid && !isEdited);
  const payment = usePayment((error) => {
    if (hasErrorCode(error, "CARD_INVALID")) setRefusedEntries((entries) => [...entries, entry]);
  });

  useEffect(() => typedPinStore.setState(typedPinStore.getInitialState()), []);

  // Navigates after the render that disables the discard confirmation, which would block it.
  useEffect(() => {
    if (isOpeningSupport) openSupport({ draft: "damaged_card", serial });
  }, [isOpeningSupport, serial]);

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
    hasNewDigits: isEdited && partialCardPin !== "",
    needsSupport: unreadableCount > maxUnreadableDigits,
    isOpeningSupport,
    contactSupport: () => setIsOpeningSupport(true),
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
