import type { Transaction, TransactionType } from "@/lib/api/types";
import { getServerTime } from "@/lib/server-clock";

const DUPLICATE_WINDOW_MS = 5 * 60_000;

export interface PaymentRecipient {
  type: TransactionType;
  /** An E.164 phone number, a bank account number or a biller's customer reference. */
  identifier: string;
}

function getRecipientIdentifier({ counterparty }: Transaction): string | null {
  switch (counterparty.kind) {
    case "bank":
      return counterparty.accountNumber;
    case "wallet":
    case "phone":
      return counterparty.phone;
    case "biller":
      return counterparty.customerRef;
    case "card":
      return null;
  }
}

/** Returns the latest payment of `amountKobo` to `recipient` in the last five minutes. */
export function findRecentDuplicate(
  transactions: Transaction[],
  recipient: PaymentRecipient,
  amountKobo: number,
): Transaction | undefined {
  const windowStart = getServerTime() - DUPLICATE_WINDOW_MS;
  return transactions.find(
    (transaction) =>
      transaction.type === recipient.type &&
      transaction.direction === "debit" &&
      transaction.amountKobo === amountKobo &&
      (transaction.status === "pending" || transaction.status === "successful") &&
      getRecipientIdentifier(transaction) === recipient.identifier &&
      Date.parse(transaction.createdAt) >= windowStart,
  );
}
