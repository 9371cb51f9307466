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
import { i18n } from "@/lib/text/i18n";

import { type EnteredCard, getPinEnding } from "./entered-cards";

export interface CardEntry {
  cards: EnteredCard[];
  /** The cards that no payment has refused. */
  usableCards: EnteredCard[];
  /** The PIN in the field. A successful lookup moves it to `cards`. */
  digits: string;
  /** Whether the server has said that no card has the PIN in `digits`. */
  isPinInvalid: boolean;
  errorMessage: string | undefined;
  isLookingUp: boolean;
  canLookUp: boolean;
  /** Handles typing. The sixteenth digit starts the lookup, except during a correction. */
  setText(text: string): void;
  /** Handles a whole PIN from the scanner. */
  submitText(text: string): void;
  pasteFromClipboard(): Promise<void>;
  lookUpCard(): void;
  removeCard(pin: string): void;
  markCardRefused(pin: string, refusalMessage: string): void;
  reset(): void;
}

/** Refusals that a second lookup of the same PIN would repeat. */
const FINAL_ERROR_CODES = ["CARD_INVALID", "CARD_USED", "CARD_VOID"] as const;

/** Holds card PINs in component state only, so that none reaches a route parameter or storage. */
export function useCardEntry(): CardEntry {
  const { clipboard, playHaptic } = useDevice();
  const isOnline = useIsOnline();
  const isLocked = useLock("cardEntry") > 0;
  const [cards, setCards] = useState<EnteredCard[]>([]);
  const [digits, setDigits] = useState("");
  // Each wrong PIN counts toward the lock, so a PIN that is being corrected waits for `lookUpCard`.
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const lookup = useMutation({
    mutationFn: (cardPin: string) =>
      callApi(apiClient.POST("/cards/lookup", { body: { cardPin } })),
  });

  const usableCards = cards.filter((card) => !card.refusalMessage);
  const isAdded = (pin: string) => usableCards.some((card) => card.pin === pin);

  function isLookupAllowed(pin: string): boolean {
    const isRefused = pin === lookup.variables && hasErrorCode(lookup.error, ...FINAL_ERROR_CODES);
    return pin.length === CARD_PIN_LENGTH && isOnline && !isLocked && !isRefused && !isAdded(pin);
  }

  function addCard(card: EnteredCard): void {
    setCards((current) => [...current.filter(({ pin }) => pin !== card.pin), card]);
    setDigits("");
    setIsCorrecting(false);
    playHaptic("success");
  }

  function reportFailure(): void {
    // On a small screen the keyboard would cover the message.
    Keyboard.dismiss();
    playHaptic("error");
  }

  function updateDigits(text: string, startsLookup: boolean): void {
    if (lookup.isPending) return;
    const pin = extractDigits(text, CARD_PIN_LENGTH);
    if (pin !== digits) lookup.reset();
    setDigits(pin);
    setIsCorrecting(pin.length >= CARD_PIN_LENGTH || (isCorrecting && pin !== ""));
    setIsClipboardEmpty(false);
    if (isAdded(pin)) reportFailure();
    if (!startsLookup || !isLookupAllowed(pin)) return;
    lookup.mutate(pin, {
      onSuccess: ({ valueKobo }) => addCard({ pin, valueKobo }),
      onError: reportFailure,
    });
  }

  async function pasteFromClipboard(): Promise<void> {
    const text = await clipboard.getText();
    if (extractDigits(text, CARD_PIN_LENGTH) === "") setIsClipboardEmpty(true);
    else updateDigits(text, true);
  }

  function getMessage(): string | undefined {
    const { validationError } = parseCardPin(digits);
    if (isClipboardEmpty) return getValidationMessage("cardPinNotCopied");
    if (validationError === "cardPinTooLong") return getValidationMessage(validationError);
    if (isAdded(digits)) return i18n.t("cards.duplicate", { digits: getPinEnding(digits) });
    // The screen shows the lock, with its countdown.
    if (!lookup.error || hasErrorCode(lookup.error, "CARD_ENTRY_LOCKED")) return undefined;
    return getErrorMessage(lookup.error);
  }

  function markCardRefused(pin: string, refusalMessage: string): void {
    setCards((current) =>
      current.map((card) => (card.pin === pin ? { ...card, refusalMessage } : card)),
    );
  }

  function resetEntry(): void {
    lookup.reset();
    setCards([]);
    setDigits("");
    setIsCorrecting(false);
  }

  return {
    cards,
    usableCards,
    digits,
    isPinInvalid: hasErrorCode(lookup.error, "CARD_INVALID"),
    errorMessage: getMessage(),
    isLookingUp: lookup.isPending,
    canLookUp: !lookup.isPending && isLookupAllowed(digits),
    setText: (text) => updateDigits(text, !isCorrecting),
    submitText: (text) => updateDigits(text, true),
    pasteFromClipboard,
    lookUpCard: () => updateDigits(digits, true),
    removeCard: (pin) => setCards((current) => current.filter((card) => card.pin !== pin)),
    markCardRefused,
    reset: resetEntry,
  };
}
