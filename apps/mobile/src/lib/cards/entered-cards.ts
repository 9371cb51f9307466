import { hasErrorCode } from "@/lib/api/api-error";

/** A card whose value the server has confirmed. */
export interface EnteredCard {
  pin: string;
  valueKobo: number;
  /** Why a payment refused this card after its lookup. */
  refusalMessage?: string;
}

const CARD_ERROR_CODES = ["CARD_INVALID", "CARD_NOT_ACTIVE", "CARD_USED", "CARD_VOID"] as const;

export function getPinEnding(pin: string): string {
  return pin.slice(-4);
}

export function sumCardValues(cards: EnteredCard[]): number {
  return cards.reduce((totalKobo, card) => totalKobo + card.valueKobo, 0);
}

/** Returns the card that `error` is about. `cards` is in the order of the request. */
export function findRefusedCard(cards: EnteredCard[], error: unknown): EnteredCard | undefined {
  if (!hasErrorCode(error, ...CARD_ERROR_CODES)) return undefined;
  return cards.find((_card, index) => index === error.details.cardIndex);
}
