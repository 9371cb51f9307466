import type { StockItem, StockSelection } from "@/lib/agents/types";
import { parseSerial } from "@/lib/formats/card-numbers";
import { removeNonDigits } from "@/lib/formats/digits";
import { getValidationMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";

/** The maximum of `StockSelection.quantity` in the API. */
const MAX_MOVEMENT_QUANTITY = 10_000;
const QUANTITY_PRESETS = [10, 20, 50, 100];
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:[, ]\d{3})+)$/;

export interface MovementFormValues {
  denominationKobo: number | undefined;
  quantityText: string;
  serialText: string;
}

export interface MovementFormResult {
  /** The stock of the chosen denomination, or of the only one. */
  item: StockItem | undefined;
  errors: { denomination?: string; quantity?: string; serial?: string };
  /** Undefined while there is an error. */
  selection: Omit<StockSelection, "agentId"> | undefined;
}

/** Returns undefined unless `text` is a positive whole number. */
export function parseQuantity(text: string): number | undefined {
  if (!WHOLE_NUMBER.test(text.trim())) return undefined;
  return Number(removeNonDigits(text)) || undefined;
}

/** Lists the usual quantities that the stock covers, then the whole stock if it can be moved. */
export function listQuantityPresets(availableCount = Infinity): number[] {
  const presets = QUANTITY_PRESETS.filter((quantity) => quantity < availableCount);
  return availableCount <= MAX_MOVEMENT_QUANTITY ? [...presets, availableCount] : presets;
}

function getQuantityError(quantity: number | undefined, item: StockItem | undefined) {
  if (quantity === undefined) return i18n.t("stock.form.validation.quantityInvalid");
  if (item && quantity > item.cardCount) {
    return i18n.t("errors.codes.INSUFFICIENT_STOCK", { availableCount: item.cardCount });
  }
  if (quantity > MAX_MOVEMENT_QUANTITY) {
    return i18n.t("stock.form.validation.quantityTooLarge", { quantity: MAX_MOVEMENT_QUANTITY });
  }
  return undefined;
}

/** Checks the form against `sourceItems`, the stock from which the cards are taken. */
export function validateMovementForm(
  values: MovementFormValues,
  sourceItems: readonly StockItem[],
): MovementFormResult {
  const item =
    values.denominationKobo === undefined && sourceItems.length === 1
      ? sourceItems[0]
      : sourceItems.find(({ denominationKobo }) => denominationKobo === values.denominationKobo);
  const quantity = parseQuantity(values.quantityText);
  const serial = values.serialText.trim() ? parseSerial(values.serialText) : undefined;
  const errors = {
    denomination: item ? undefined : i18n.t("stock.form.validation.denominationEmpty"),
    quantity: getQuantityError(quantity, item),
    serial: getValidationMessage(serial?.validationError),
  };
  if (!item || !quantity || errors.quantity || errors.serial) {
    return { item, errors, selection: undefined };
  }
  const { denominationKobo } = item;
  return { item, errors, selection: { denominationKobo, quantity, firstSerial: serial?.value } };
}
