import { apiClient, callApi } from "@/lib/api/client";
import type { Transaction } from "@/lib/api/types";
import { describeRecipient } from "@/lib/beneficiaries/presentation";
import type { Recipient } from "@/lib/beneficiaries/types";
import { formatAccountName } from "@/lib/formats/account-name";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import { formatPhone } from "@/lib/formats/phone";
import { describePlan, type Plan } from "@/lib/purchases/plans";
import type { BillCustomer } from "@/lib/purchases/use-bill-customer-form";
import type { PhoneLine } from "@/lib/purchases/use-top-up-form";
import { getTransferAddress } from "@/lib/send/recipients";
import { i18n } from "@/lib/text/i18n";

import type { PaymentRecipient } from "./duplicates";
import type { PaymentRequest } from "./use-payment";

/** A wallet payment without its amount: what the confirmation shows, and how it is sent. */
export interface PaymentOrder {
  title: string;
  rows: { label: string; value: string }[];
  recipient: PaymentRecipient;
  send: (request: PaymentRequest & { amountKobo: number }) => Promise<Transaction>;
}

export function buildTransferOrder(
  recipient: Recipient<"wallet" | "bank">,
  narration: string | null,
): PaymentOrder {
  const { name, details } = describeRecipient(recipient);
  const isBank = recipient.kind === "bank";
  const fields = { recipient: getTransferAddress(recipient), narration };
  return {
    title: i18n.t("send.confirmation", { name }),
    rows: [
      { label: i18n.t(isBank ? "send.account" : "send.wallet"), value: details },
      ...(narration ? [{ label: i18n.t("send.narration"), value: narration }] : []),
    ],
    recipient,
    send: (request) => callApi(apiClient.POST("/transfers", { body: { ...request, ...fields } })),
  };
}

export function buildAirtimeOrder(line: PhoneLine): PaymentOrder {
  return {
    title: i18n.t("purchases.airtime.confirmation", { phone: formatPhone(line.phone) }),
    rows: [{ label: i18n.t("purchases.network"), value: NETWORK_NAMES[line.network] }],
    recipient: { kind: "phone", phone: line.phone },
    send: (request) => callApi(apiClient.POST("/airtime", { body: { ...request, ...line } })),
  };
}

export function buildDataOrder(line: PhoneLine, plan: Plan): PaymentOrder {
  const fields = { ...line, planCode: plan.code };
  return {
    title: i18n.t("purchases.data.confirmation", { phone: formatPhone(line.phone) }),
    rows: [
      { label: i18n.t("purchases.network"), value: NETWORK_NAMES[line.network] },
      { label: i18n.t("purchases.plans.label"), value: describePlan(plan) },
    ],
    recipient: { kind: "phone", phone: line.phone },
    send: (request) => callApi(apiClient.POST("/data", { body: { ...request, ...fields } })),
  };
}

export function buildBillOrder(customer: BillCustomer, plan: Plan): PaymentOrder {
  const { biller, customerRef, customerName } = customer;
  const fields = { billerCode: biller.code, planCode: plan.code, customerRef };
  return {
    title: i18n.t("purchases.bills.confirmation", { name: biller.name }),
    rows: [
      { label: i18n.t("receipts.rows.customer"), value: formatAccountName(customerName) },
      { label: i18n.t(`receipts.rows.${biller.category}`), value: customerRef },
      { label: i18n.t("purchases.plans.label"), value: describePlan(plan) },
    ],
    recipient: { kind: "biller", billerCode: biller.code, customerRef },
    send: (request) => callApi(apiClient.POST("/bills", { body: { ...request, ...fields } })),
  };
}
