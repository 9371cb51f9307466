import type { InputLimits } from "@/lib/api/types";
import { formatAccountName } from "@/lib/formats/account-name";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import type { ParseResult } from "@/lib/formats/parse-result";
import { formatPhone, parsePhone } from "@/lib/formats/phone";

import type { Beneficiary, Recipient } from "./types";

export function parseLabel(
  text: string,
  limits: InputLimits,
): ParseResult<string, "labelEmpty" | "labelTooLong"> {
  const label = text.normalize("NFC").trim();
  if (label === "") return { validationError: "labelEmpty" };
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

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\p{M}\s-]/gu, "")
    .toLowerCase();
}

/** Matches a label, name or number, ignoring case, tone marks and separators. */
export function matchesSearch({ label, recipient }: Beneficiary, searchText: string): boolean {
  const { name, details } = describeRecipient(recipient);
  // Without its prefix, a phone number also matches the banks that use it as an account number.
  const searchTerm = parsePhone(searchText).value?.replace("+234", "") ?? foldText(searchText);
  return [label ?? "", name, details].some((text) => foldText(text).includes(searchTerm));
}
