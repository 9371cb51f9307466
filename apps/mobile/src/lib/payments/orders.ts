import type { TransactionType } from "@/lib/api/types";
import { describeRecipient } from "@/lib/beneficiaries/presentation";
import type { Recipient } from "@/lib/beneficiaries/types";
import { formatAccountName } from "@/lib/formats/account-name";
import { formatNaira } from "@/lib/formats/money";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import { formatPhone } from "@/lib/formats/phone";
import { describePlan, type Plan } from "@/lib/purchases/plans";
import type { BillCustomer } from "@/lib/purchases/use-bill-customer-form";
import type { PhoneLine } from "@/lib/purchases/use-top-up-form";
import { getTransferAddress } from "@/lib/send/recipients";
import { i18n } from "@/lib/text/i18n";

import type { PaymentRecipient } from "./duplicates";
import type { PaymentRequest } from "./payment-request";

/** A complete payment: what its confirmation shows, and what is sent. */
export interface PaymentOrder {
  type: TransactionType;
  title: string;
  /** Undefined if only the server knows it, as for a damaged card. */
  amountKobo: number | undefined;
  feeKobo?: number;
  rows: { label: string; value: string }[];
  /** Enables the warning about a duplicate payment. */
  recipient?: PaymentRecipient;
  /** Replaces the PIN keypad with a button, for a payment that takes no transaction PIN. */
  confirmLabel?: string;
  request: PaymentRequest;
}

export function buildTransferOrder(
  recipient: Recipient<"wallet" | "bank">,
  narration: string | null,
  amountKobo: number,
): PaymentOrder {
  const { name, details } = describeRecipient(recipient);
  const isBank = recipient.kind === "bank";
  const fields = { recipient: getTransferAddress(recipient), narration, amountKobo };
  return {
    type: isBank ? "transfer_bank" : "transfer_wallet",
    amountKobo,
    title: i18n.t("send.confirmation", { name }),
    rows: [
      { label: i18n.t(isBank ? "send.account" : "send.wallet"), value: details },
      ...(narration ? [{ label: i18n.t("send.narration"), value: narration }] : []),
    ],
    recipient,
    request: { path: "/transfers", fields },
  };
}

export function buildAirtimeOrder(line: PhoneLine, amountKobo: number): PaymentOrder {
  return {
    type: "airtime",
    amountKobo,
    title: i18n.t("purchases.airtime.confirmation", { phone: formatPhone(line.phone) }),
    rows: [{ label: i18n.t("purchases.network"), value: NETWORK_NAMES[line.network] }],
    recipient: { kind: "phone", phone: line.phone },
    request: { path: "/airtime", fields: { ...line, amountKobo } },
  };
}

export function buildDataOrder(line: PhoneLine, plan: Plan, amountKobo: number): PaymentOrder {
  const fields = { ...line, planCode: plan.code, amountKobo };
  return {
    type: "data",
    amountKobo,
    title: i18n.t("purchases.data.confirmation", { phone: formatPhone(line.phone) }),
    rows: [
      { label: i18n.t("purchases.network"), value: NETWORK_NAMES[line.network] },
      { label: i18n.t("purchases.plans.label"), value: describePlan(plan) },
    ],
    recipient: { kind: "phone", phone: line.phone },
    request: { path: "/data", fields },
  };
}

export function buildBillOrder(
  customer: BillCustomer,
  plan: Plan,
  amountKobo: number,
): PaymentOrder {
  const { biller, customerRef, customerName } = customer;
  const fields = { billerCode: biller.code, planCode: plan.code, customerRef, amountKobo };
  return {
    type: "bill",
    amountKobo,
    title: i18n.t("purchases.bills.confirmation", { name: biller.name }),
    rows: [
      { label: i18n.t("receipts.rows.customer"), value: formatAccountName(customerName) },
      { label: i18n.t(`receipts.rows.${biller.category}`), value: customerRef },
      { label: i18n.t("purchases.plans.label"), value: describePlan(plan) },
    ],
    recipient: { kind: "biller", billerCode: biller.code, customerRef },
    request: { path: "/bills", fields },
  };
}

function getPaidWithCardRow() {
  return { label: i18n.t("cards.paidWith"), value: i18n.t("cards.cardName") };
}

export function buildFundingOrder(cardPin: string, amountKobo: number): PaymentOrder {
  return {
    type: "card_fund",
    amountKobo,
    title: i18n.t("cards.fund.confirmation"),
    rows: [getPaidWithCardRow()],
    request: { path: "/cards/redeem", fields: { cardPin } },
  };
}

export function buildDepositOrder(
  recipient: Recipient<"bank">,
  { cardPin, narration = null }: { cardPin: string; narration?: string | null },
  amountKobo: number,
): PaymentOrder {
  const { name, details } = describeRecipient(recipient);
  const { bankCode, accountNumber } = recipient;
  return {
    type: "card_deposit",
    amountKobo,
    title: i18n.t("cards.deposit.confirmation", { name }),
    rows: [
      { label: i18n.t("cards.deposit.account"), value: details },
      ...(narration ? [{ label: i18n.t("cards.deposit.narration"), value: narration }] : []),
      getPaidWithCardRow(),
    ],
    recipient,
    confirmLabel: i18n.t("cards.deposit.confirm", { amount: formatNaira(amountKobo) }),
    request: { path: "/deposits", fields: { bankCode, accountNumber, cardPin, narration } },
  };
}
