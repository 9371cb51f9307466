import type { Href } from "expo-router";

import type { Transaction } from "@/lib/api/types";
import { getRepeatHref } from "@/lib/payments/repeat-payment";
import { i18n } from "@/lib/text/i18n";

export interface NextPayment {
  label: string;
  href: Href;
}

/** Returns the payment that a receipt offers next, if any. */
export function getNextPayment(transaction: Transaction): NextPayment | null {
  const { type, status, counterparty, isUnresolved } = transaction;
  // Another card is a separate deposit, so it is offered even while this one is pending.
  if (type === "card_deposit" && status !== "failed" && counterparty.kind === "bank") {
    const { bankCode, accountNumber } = counterparty;
    const narration = transaction.narration ?? undefined;
    return {
      label: i18n.t("receipts.actions.depositAnother"),
      href: { pathname: "/deposit", params: { bankCode, accountNumber, narration } },
    };
  }
  const href = getRepeatHref(transaction);
  if (href === null || isUnresolved) return null;
  const action = type === "card_deposit" ? "sendFromWallet" : "payAgain";
  return { label: i18n.t(`receipts.actions.${action}`), href };
}
