import type { Href } from "expo-router";

import type { Transaction } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { formatPhone } from "@/lib/formats/phone";
import { i18n } from "@/lib/text/i18n";
import { getTransactionTitle, isDepositRefund } from "@/lib/transactions/presentation";
import type { IconName } from "@/lib/ui/icons";
import type { Tone } from "@/lib/ui/theme";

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

interface ReceiptNotice {
  tone: Tone;
  message: string;
}

interface NextPayment {
  icon: IconName;
  label: string;
  href: Href;
}

/** Only the operator reverses a card sale or a wallet transfer; no bank has refused either. */
export function getOperatorReversal({ type, status, direction }: Transaction) {
  if (status !== "reversed") return null;
  if (type === "card_sale") return "voidedSale";
  if (type !== "transfer_wallet") return null;
  return direction === "debit" ? "reversedDebit" : "reversedCredit";
}

/** One line that says what happened, such as "Paid to Ikeja Electric". */
export function getReceiptHeadline(transaction: Transaction): string {
  const { type, status, direction, counterparty } = transaction;
  const name =
    counterparty.kind === "phone"
      ? formatPhone(counterparty.phone)
      : getTransactionTitle(transaction);

  if (status !== "successful") {
    const payment = i18n.t(`receipts.payments.${type}`);
    const outcome = getOperatorReversal(transaction) ?? status;
    return i18n.t(`receipts.headlines.${outcome}`, { payment, name });
  }
  if (isDepositRefund(transaction)) return i18n.t("receipts.headlines.depositRefund");
  const isReceived = type === "transfer_wallet" && direction === "credit";
  if (type === "adjustment") return i18n.t(`receipts.headlines.adjustment.${direction}`);
  return i18n.t(`receipts.headlines.${isReceived ? "received" : type}`, { name });
}

/** Says where the money is, or returns null if it has reached the recipient. */
export function getReceiptNotice(transaction: Transaction): ReceiptNotice | null {
  const { status, direction, amountKobo, feeKobo } = transaction;
  if (status === "successful") return null;
  const outcome = getOperatorReversal(transaction) ?? status;
  const finalTone = direction === "debit" ? "accent" : "neutral";
  return {
    tone: status === "pending" ? "warning" : finalTone,
    message: i18n.t(`receipts.notices.${outcome}`, {
      amount: formatNaira(amountKobo + feeKobo),
      count: transaction.cardCount,
    }),
  };
}

/** Returns the payment that a receipt offers next, if any. */
export function getNextPayment(transaction: Transaction): NextPayment | null {
  const { type, status, counterparty, isUnresolved } = transaction;
  // Another card is a separate deposit, so it is offered even while this one is pending.
  if (type === "card_deposit" && status !== "failed" && counterparty.kind === "bank") {
    const { bankCode, accountNumber } = counterparty;
    const narration = transaction.narration ?? undefined;
    return {
      icon: "repeat",
      label: i18n.t("receipts.actions.depositAgain"),
      href: { pathname: "/deposit", params: { bankCode, accountNumber, narration } },
    };
  }
  if (isDepositRefund(transaction)) {
    const params = { repeatId: transaction.linkedTransactionId };
    const label = i18n.t("receipts.actions.sendRefund");
    return { icon: "send", label, href: { pathname: "/send", params } };
  }
  const href = getRepeatHref(transaction);
  if (href === null || isUnresolved) return null;
  return type === "card_deposit"
    ? { icon: "send", label: i18n.t("receipts.actions.sendFromWallet"), href }
    : { icon: "repeat", label: i18n.t("receipts.actions.payAgain"), href };
}

/** Returns the form that pays the same recipient again, or null if `transaction` is no payment. */
function getRepeatHref({ id, type, direction }: Transaction): Href | null {
  const pathname = FORM_PATHS[type];
  return pathname && direction === "debit" ? { pathname, params: { repeatId: id } } : null;
}
