import { useState } from "react";

import type { MovementKind, StockItem, StockSelection } from "@/lib/agents/types";
import { parseSerial } from "@/lib/formats/card-numbers";
import { removeNonDigits } from "@/lib/formats/digits";
import { normalizeLine } from "@/lib/formats/text";
import { useInputLimits } from "@/lib/queries/config";
import { getValidationMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";

import { findItemBySerial } from "./presentation";

const QUANTITY_PRESETS = [10, 20, 50, 100];
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:[, ]\d{3})+)$/;
/** In display order. */
const FIELD_NAMES = ["denomination", "quantity", "serial"] as const;

export type MovementFieldName = (typeof FIELD_NAMES)[number];

export interface MovementFormValues {
  denominationKobo: number | undefined;
  quantityText: string;
  serialText: string;
}

export interface MovementFormResult {
  /** The stock of the chosen denomination, or of the only one. */
  item: StockItem | undefined;
  errors: Partial<Record<MovementFieldName, string>>;
  /** Undefined while there is an error. */
  selection: Omit<StockSelection, "agentId"> | undefined;
}

/** Returns undefined unless `text` is a positive whole number. */
export function parseQuantity(text: string): number | undefined {
  if (!WHOLE_NUMBER.test(normalizeLine(text))) return undefined;
  return Number(removeNonDigits(text)) || undefined;
}

/** Lists the usual quantities that the stock covers, then the whole stock if it can be moved. */
export function listQuantityPresets(maxQuantity: number, availableCount = Infinity): number[] {
  const presets = QUANTITY_PRESETS.filter((quantity) => quantity < availableCount);
  return availableCount <= maxQuantity ? [...presets, availableCount] : presets;
}

function getQuantityError(
  quantity: number | undefined,
  item: StockItem | undefined,
  maxQuantity: number,
) {
  if (quantity === undefined) return i18n.t("stock.form.validation.quantityInvalid");
  if (item && quantity > item.cardCount) {
    return i18n.t("errors.codes.INSUFFICIENT_STOCK", { availableCount: item.cardCount });
  }
  if (quantity > maxQuantity) {
    return i18n.t("stock.form.validation.quantityTooLarge", { quantity: maxQuantity });
  }
  return undefined;
}

/** Checks the form against `sourceItems`, the stock from which the cards are taken. */
export function validateMovementForm(
  values: MovementFormValues,
  sourceItems: readonly StockItem[],
  maxQuantity: number,
): MovementFormResult {
  const item =
    values.denominationKobo === undefined && sourceItems.length === 1
      ? sourceItems[0]
      : sourceItems.find(({ denominationKobo }) => denominationKobo === values.denominationKobo);
  const quantity = parseQuantity(values.quantityText);
  const serial = normalizeLine(values.serialText) ? parseSerial(values.serialText) : undefined;
  const errors = {
    denomination: item ? undefined : i18n.t("stock.form.validation.denominationEmpty"),
    quantity: getQuantityError(quantity, item, maxQuantity),
    serial: getValidationMessage(serial?.validationError),
  };
  if (!item || !quantity || errors.quantity || errors.serial) {
    return { item, errors, selection: undefined };
  }
  const { denominationKobo } = item;
  return { item, errors, selection: { denominationKobo, quantity, firstSerial: serial?.value } };
}

export function useMovementForm(kind: MovementKind, sourceItems: readonly StockItem[] = []) {
  const maxQuantity = useInputLimits().maxMovementQuantity;
  const [denominationKobo, setDenominationKobo] = useState<number>();
  const [quantityText, setQuantityText] = useState("");
  const [serialText, setSerialText] = useState("");
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const values = { denominationKobo, quantityText, serialText };
  const { item, errors, selection } = validateMovementForm(values, sourceItems, maxQuantity);

  /** A serial belongs to one denomination, so choosing another discards it. */
  function selectDenomination(selectedKobo: number) {
    if (selectedKobo !== item?.denominationKobo) setSerialText("");
    setDenominationKobo(selectedKobo);
  }

  function enterSerial(text: string) {
    setSerialText(text);
    const serial = parseSerial(text).value;
    const matchingItem = serial && findItemBySerial(sourceItems, serial);
    if (matchingItem) setDenominationKobo(matchingItem.denominationKobo);
  }

  /** Keeps the denomination and quantity, which usually repeat from one agent to the next. */
  function resetAfterMovement() {
    setSerialText("");
    setAreErrorsVisible(false);
  }

  return {
    kind,
    sourceItems,
    item,
    quantityText,
    quantityPresets: listQuantityPresets(maxQuantity, item?.cardCount),
    serialText,
    selection,
    errors: areErrorsVisible ? errors : {},
    firstInvalidField: FIELD_NAMES.find((fieldName) => errors[fieldName]),
    selectDenomination,
    setQuantityText,
    enterSerial,
    showErrors: () => setAreErrorsVisible(true),
    resetAfterMovement,
  };
}

export type MovementForm = ReturnType<typeof useMovementForm>;
