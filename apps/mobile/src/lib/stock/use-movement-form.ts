import { useState } from "react";

import type { MovementKind, StockItem } from "@/lib/agents/types";
import { parseSerial } from "@/lib/formats/card-numbers";

import { validateMovementForm } from "./movement-form";
import { findItemBySerial } from "./presentation";

export function useMovementForm(kind: MovementKind, sourceItems: readonly StockItem[] = []) {
  const [denominationKobo, setDenominationKobo] = useState<number>();
  const [quantityText, setQuantityText] = useState("");
  const [serialText, setSerialText] = useState("");
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const values = { denominationKobo, quantityText, serialText };
  const { item, errors, selection } = validateMovementForm(values, sourceItems);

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
    serialText,
    selection,
    errors: areErrorsVisible ? errors : {},
    selectDenomination,
    setQuantityText,
    enterSerial,
    showErrors: () => setAreErrorsVisible(true),
    resetAfterMovement,
  };
}

export type MovementForm = ReturnType<typeof useMovementForm>;
