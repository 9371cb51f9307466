import type { Transaction, TransactionType } from "@/lib/api/types";
import { getServerTime } from "@/lib/time/server-clock";

const DUPLICATE_WINDOW_MS = 5 * 60_000;

/** The fields that identify a transaction's counterparty. */
export type PaymentRecipient =
  | { kind: "wallet" | "phone"; phone: string }
  | { kind: "bank"; bankCode: string; accountNumber: string }
  | { kind: "biller"; billerCode: string; customerRef: string };

function getRecipientKey(recipient: PaymentRecipient): string {
  switch (recipient.kind) {
    case "wallet":
    case "phone":
      return `${recipient.kind}|${recipient.phone}`;
    case "bank":
      return `bank|${recipient.bankCode}|${recipient.accountNumber}`;
    case "biller":
      return `biller|${recipient.billerCode}|${recipient.customerRef}`;
  }
}

/** Returns the pending and successful payments to `recipient`, in the order of `transactions`. */
export function filterPayments(
  transactions: Transaction[],
  recipient: PaymentRecipient,
): Transaction[] {
  return transactions.filter(
    ({ direction, status, counterparty }) =>
      direction === "debit" &&
      (status === "pending" || status === "successful") &&
      counterparty.kind !== "card" &&
      counterparty.kind !== "operator" &&
      getRecipientKey(counterparty) === getRecipientKey(recipient),
  );
}

/** Returns the latest equal payment that is still pending or completed in the last five minutes. */
export function findDuplicate(
  transactions: Transaction[],
  {
    type,
    recipient,
    amountKobo,
  }: { type: TransactionType; recipient?: PaymentRecipient; amountKobo?: number },
): Transaction | undefined {
  if (!recipient) return undefined;
  const windowStart = getServerTime() - DUPLICATE_WINDOW_MS;
  return filterPayments(transactions, recipient).find(
    (payment) =>
      payment.amountKobo === amountKobo &&
      // A deposit and a transfer deliver the same thing; airtime and data do not.
      (recipient.kind === "bank" || payment.type === type) &&
      (payment.status === "pending" ||
        Date.parse(payment.completedAt ?? payment.createdAt) >= windowStart),
  );
}
