import type { InputLimits } from "@/lib/api/types";
import { normalizeLine } from "@/lib/formats/text";
import { i18n } from "@/lib/text/i18n";

import type { Outlet, StateName } from "./requests";

export type OutletTextField = "name" | "town" | "address";
export type OutletValues = Omit<Outlet, "state"> & { state?: StateName };

export const EMPTY_OUTLET: OutletValues = { name: "", town: "", address: "", isListed: false };

interface OutletFormResult {
  errors: Partial<Record<OutletTextField | "state", string>>;
  /** Undefined while there is an error. */
  outlet: Outlet | undefined;
}

export function validateOutlet(values: OutletValues, limits: InputLimits): OutletFormResult {
  function getTextError(field: OutletTextField, text: string, maxLength: number) {
    const characterCount = [...text].length;
    if (characterCount < limits.minOutletTextLength) {
      return i18n.t(`outlets.fields.${field}.required`);
    }
    return characterCount > maxLength ? i18n.t("outlets.fields.tooLong", { maxLength }) : undefined;
  }

  const { state, isListed } = values;
  const [name, town, address] = [values.name, values.town, values.address].map(normalizeLine);
  const errors = {
    name: getTextError("name", name, limits.maxOutletNameLength),
    state: state ? undefined : i18n.t("support.area.stateRequired"),
    town: getTextError("town", town, limits.maxOutletTownLength),
    address: getTextError("address", address, limits.maxOutletAddressLength),
  };
  const isValid = state && !Object.values(errors).some(Boolean);
  return { errors, outlet: isValid ? { name, state, town, address, isListed } : undefined };
}
