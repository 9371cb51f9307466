import type { InputLimits } from "@/lib/api/types";
import { formatAccountName } from "@/lib/formats/account-name";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import type { ParseResult } from "@/lib/formats/parse-result";
import { formatPhone } from "@/lib/formats/phone";
import { searchItems } from "@/lib/formats/search";
import { normalizeLine } from "@/lib/formats/text";

import type { Beneficiary, Recipient } from "./types";

/** An empty label is valid, and clears the nickname. */
export function parseLabel(text: string, limits: InputLimits): ParseResult<string, "labelTooLong"> {
  const label = normalizeLine(text);
  return [...label].length > limits.maxLabelLength
    ? { validationError: "labelTooLong" }
    : { value: label };
}

export interface RecipientDescription {
  name: string;
  details: string;
}

export function describeRecipient(recipient: Recipient): RecipientDescription {
  switch (recipient.kind) {
    case "bank":
      return {
        name: formatAccountName(recipient.accountName),
        details: `${recipient.bankName} · ${recipient.accountNumber}`,
      };
    case "wallet":
      return { name: recipient.fullName, details: formatPhone(recipient.phone) };
    case "phone":
      return { name: formatPhone(recipient.phone), details: NETWORK_NAMES[recipient.network] };
    case "biller":
      return {
        name: formatAccountName(recipient.customerName),
        details: `${recipient.billerName} · ${recipient.customerRef}`,
      };
  }
}

/** A label replaces the name. A phone's name is its number, which then moves to the details. */
export function describeBeneficiary({ label, recipient }: Beneficiary): RecipientDescription {
  const { name, details } = describeRecipient(recipient);
  if (label === null) return { name, details };
  return { name: label, details: recipient.kind === "phone" ? `${details} · ${name}` : details };
}

export function searchBeneficiaries<Item extends Beneficiary>(
  beneficiaries: Item[],
  searchText: string,
): Item[] {
  return searchItems(beneficiaries, searchText, ({ label, recipient }) => {
    const { name, details } = describeRecipient(recipient);
    return [label, name, details];
  });
}
