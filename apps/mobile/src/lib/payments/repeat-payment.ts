import type { Href } from "expo-router";

import type { Transaction } from "@/lib/api/types";

const FORM_PATHS = {
  transfer_wallet: "/send",
  transfer_bank: "/send",
  airtime: "/airtime",
  data: "/data",
  bill: "/bills",
  // A failed deposit is resent from the wallet, as a bank transfer with no fee.
  card_deposit: "/send",
  card_fund: null,
  card_sale: null,
  adjustment: null,
} as const;

/** Returns the form that pays the same recipient again, or null if `transaction` is no payment. */
export function getRepeatHref({ id, type, direction }: Transaction): Href | null {
  const pathname = FORM_PATHS[type];
  return pathname && direction === "debit" ? { pathname, params: { repeatId: id } } : null;
}
