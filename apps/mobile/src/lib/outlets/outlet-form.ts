import { normalizeLine } from "@/lib/formats/text";
import { i18n } from "@/lib/text/i18n";

import type { Outlet, StateName } from "./requests";

/** The bounds of `OutletRequest` in the API. */
const MIN_LENGTH = 2;
const MAX_LENGTHS = { name: 60, town: 40, address: 120 };

export type OutletTextField = keyof typeof MAX_LENGTHS;
export type OutletValues = Omit<Outlet, "state"> & { state?: StateName };

export const EMPTY_OUTLET: OutletValues = { name: "", town: "", address: "", isListed: false };

interface OutletFormResult {
  errors: Partial<Record<OutletTextField | "state", string>>;
  /** Undefined while there is an error. */
  outlet: Outlet | undefined;
}

function getTextError(field: OutletTextField, text: string): string | undefined {
  const characterCount = [...text].length;
  const maxLength = MAX_LENGTHS[field];
  if (characterCount < MIN_LENGTH) return i18n.t(`outlets.fields.${field}.required`);
  return characterCount > maxLength ? i18n.t("outlets.fields.tooLong", { maxLength }) : undefined;
}

export function validateOutlet(values: OutletValues): OutletFormResult {
  const { state, isListed } = values;
  const [name, town, address] = [values.name, values.town, values.address].map(normalizeLine);
  const errors = {
    name: getTextError("name", name),
    state: state ? undefined : i18n.t("support.area.stateRequired"),
    town: getTextError("town", town),
    address: getTextError("address", address),
  };
  const isValid = state && !Object.values(errors).some(Boolean);
  return { errors, outlet: isValid ? { name, state, town, address, isListed } : undefined };
}
