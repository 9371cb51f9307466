import type { QueryClient } from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import type { paths } from "@/lib/api/generated/schema";
import type { Transaction, Wallet } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { storeTransaction, storeWallet } from "@/lib/queries/cache-updates";
import type { RequestAttempt } from "@/lib/requests/request-store";
import type { RequestKind, ResultDescription } from "@/lib/requests/tracker";
import { i18n } from "@/lib/text/i18n";
import { getTransactionSubtitle, getTransactionTitle } from "@/lib/transactions/presentation";

type PaymentPath =
  "/airtime" | "/bills" | "/cards/recover" | "/cards/redeem" | "/data" | "/deposits" | "/transfers";

/** A payment's route, and its body without the fields that each attempt adds. */
export type PaymentRequest = {
  [Path in PaymentPath]: {
    path: Path;
    fields: Omit<
      paths[Path]["post"]["requestBody"]["content"]["application/json"],
      keyof RequestAttempt | "transactionPin"
    >;
  };
}[PaymentPath];

/** Only a response has the wallet; a lookup and a live event do not. */
type PaymentResult = Transaction & { wallet?: Wallet };

export function isSameRequest(first: PaymentRequest, second: PaymentRequest | undefined): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function sendPayment(
  { path, fields }: PaymentRequest,
  attempt: RequestAttempt,
  transactionPin: string,
): Promise<PaymentResult> {
  // The card's PIN authorizes a deposit.
  const body =
    path === "/deposits" ? { ...fields, ...attempt } : { ...fields, ...attempt, transactionPin };
  return callApi(apiClient.POST(path, { body }));
}

function storePayment(queryClient: QueryClient, { wallet, ...transaction }: PaymentResult): void {
  if (wallet) storeWallet(queryClient, wallet);
  storeTransaction(queryClient, transaction);
}

export function describePaymentOutcome(payment: Transaction): ResultDescription {
  const { id, type, status } = payment;
  const name = getTransactionTitle(payment);
  const values = {
    name,
    amount: formatNaira(payment.amountKobo),
    recipient: [name, getTransactionSubtitle(payment)].filter(Boolean).join(", "),
  };
  return {
    message: i18n.t(
      type === "card_fund" ? "payments.earlierFunding" : `payments.earlier.${status}`,
      values,
    ),
    href: { pathname: "/transaction/[id]", params: { id } },
    tone: status === "successful" ? "accent" : "warning",
  };
}

export const paymentRequestKind: RequestKind<PaymentResult> = {
  name: "payment",
  liveEvent: "transaction.updated",
  lookUp: (reference) =>
    callApi(apiClient.GET("/transactions", { params: { query: { reference } } })),
  storeResult: storePayment,
  describeResult: describePaymentOutcome,
};
