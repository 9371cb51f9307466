import { hasErrorCode } from "@/lib/api/api-error";
import type { TransactionType } from "@/lib/api/types";
import { describeRecipient } from "@/lib/beneficiaries/presentation";
import type { Recipient } from "@/lib/beneficiaries/types";
import {
  type EnteredCard,
  findRefusedCard,
  getPinEnding,
  sumCardValues,
} from "@/lib/cards/entered-cards";
import { formatAccountName } from "@/lib/formats/account-name";
import { formatNaira } from "@/lib/formats/money";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import { formatPhone } from "@/lib/formats/phone";
import { describePlan, type Plan } from "@/lib/purchases/plans";
import type { BillCustomer } from "@/lib/purchases/use-bill-customer-form";
import type { PhoneLine } from "@/lib/purchases/use-top-up-form";
import { getTransferAddress, TRANSFER_TYPES } from "@/lib/send/recipients";
import { getErrorMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";

import type { PaymentRecipient } from "./duplicates";
import type { PaymentRequest } from "./payment-request";

/** A complete payment: what its confirmation shows, and what is sent. */
export interface PaymentOrder {
  type: TransactionType;
  title: string;
  /** Identifies the recipient in `title`: its account, network or meter. */
  subtitle?: string;
  /** Undefined if only the server knows it, as for a damaged card. */
  amountKobo: number | undefined;
  feeKobo?: number;
  rows: { label: string; value: string }[];
  /** Enables the warning about a duplicate payment. */
  recipient?: PaymentRecipient;
  /** Replaces the PIN keypad with a button, for a payment that takes no transaction PIN. */
  confirmLabel?: string;
  /** Replaces `getErrorMessage`, to name the card or the network that a refusal is about. */
  describeError?: (error: unknown) => string;
  request: PaymentRequest;
}

function getNarrationRows(narration: string | null) {
  return narration ? [{ label: i18n.t("send.narration"), value: narration }] : [];
}

interface TransferFields {
  amountKobo: number;
  narration: string | null;
  /** Claims that deposit's free resend. */
  failedDepositId?: string;
}

export function buildTransferOrder(
  recipient: Recipient<"wallet" | "bank">,
  transfer: TransferFields,
): PaymentOrder {
  const fields = { recipient: getTransferAddress(recipient), ...transfer };
  const { name, details } = describeRecipient(recipient);
  return {
    type: TRANSFER_TYPES[recipient.kind],
    amountKobo: transfer.amountKobo,
    title: i18n.t("send.confirmation", { name }),
    subtitle: recipient.kind === "bank" ? details : i18n.t("receipts.wallet", { phone: details }),
    rows: getNarrationRows(transfer.narration),
    recipient,
    request: { path: "/transfers", fields },
  };
}

/** Only the network knows its subscribers and its minimum, so the form cannot check either. */
function describeTopUpError(error: unknown, line: PhoneLine): string {
  const network = NETWORK_NAMES[line.network];
  if (hasErrorCode(error, "CUSTOMER_NOT_FOUND")) {
    return i18n.t("purchases.unknownSubscriber", { network, phone: formatPhone(line.phone) });
  }
  if (hasErrorCode(error, "AMOUNT_BELOW_MINIMUM") && error.details.limitKobo) {
    const minimum = formatNaira(error.details.limitKobo);
    return i18n.t("purchases.networkMinimum", { network, minimum });
  }
  return getErrorMessage(error);
}

export function buildAirtimeOrder(line: PhoneLine, amountKobo: number): PaymentOrder {
  return {
    type: "airtime",
    amountKobo,
    title: i18n.t("purchases.airtime.confirmation", { phone: formatPhone(line.phone) }),
    subtitle: NETWORK_NAMES[line.network],
    rows: [],
    recipient: { kind: "phone", phone: line.phone },
    describeError: (error) => describeTopUpError(error, line),
    request: { path: "/airtime", fields: { ...line, amountKobo } },
  };
}

export function buildDataOrder(line: PhoneLine, plan: Plan, amountKobo: number): PaymentOrder {
  const fields = { ...line, planCode: plan.code, amountKobo };
  return {
    type: "data",
    amountKobo,
    title: i18n.t("purchases.data.confirmation", { phone: formatPhone(line.phone) }),
    subtitle: NETWORK_NAMES[line.network],
    rows: [{ label: i18n.t("purchases.plans.label"), value: describePlan(plan) }],
    recipient: { kind: "phone", phone: line.phone },
    describeError: (error) => describeTopUpError(error, line),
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
    subtitle: `${formatAccountName(customerName)} · ${customerRef}`,
    rows: [{ label: i18n.t("purchases.plans.label"), value: describePlan(plan) }],
    recipient: { kind: "biller", billerCode: biller.code, customerRef },
    request: { path: "/bills", fields },
  };
}

function getPaidWithRow(cardCount: number) {
  return { label: i18n.t("cards.paidWith"), value: i18n.t("receipts.cards", { count: cardCount }) };
}

export function buildFundingOrder({ pin, valueKobo }: EnteredCard): PaymentOrder {
  return {
    type: "card_fund",
    amountKobo: valueKobo,
    title: i18n.t("cards.fund.confirmation"),
    rows: [getPaidWithRow(1)],
    request: { path: "/cards/redeem", fields: { cardPin: pin } },
  };
}

export function buildDepositOrder(
  recipient: Recipient<"bank">,
  cards: EnteredCard[],
  narration: string | null,
): PaymentOrder {
  const { bankCode, accountNumber } = recipient;
  const [cardPin, ...additionalCardPins] = cards.map(({ pin }) => pin);
  const fields = { bankCode, accountNumber, cardPin, additionalCardPins, narration };
  return {
    type: "card_deposit",
    amountKobo: sumCardValues(cards),
    title: i18n.t("deposit.confirmation", { name: describeRecipient(recipient).name }),
    subtitle: describeRecipient(recipient).details,
    rows: [...getNarrationRows(narration), getPaidWithRow(cards.length)],
    recipient,
    confirmLabel: i18n.t("deposit.confirm"),
    describeError: (error) => describeDepositError(error, cards),
    request: { path: "/deposits", fields },
  };
}

function describeDepositError(error: unknown, cards: EnteredCard[]): string {
  const card = findRefusedCard(cards, error);
  const message = getErrorMessage(error);
  return card ? i18n.t("cards.refusal", { digits: getPinEnding(card.pin), message }) : message;
}
