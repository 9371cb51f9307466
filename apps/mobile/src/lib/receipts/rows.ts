import type { Transaction } from "@/lib/api/types";
import { formatAccountName } from "@/lib/formats/account-name";
import { groupDigits } from "@/lib/formats/digits";
import { formatNaira } from "@/lib/formats/money";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import { formatPhone } from "@/lib/formats/phone";
import { i18n } from "@/lib/text/i18n";
import { formatDateTime } from "@/lib/time/dates";
import {
  getStatusLabel,
  getTransactionTitle,
  STATUS_COLORS,
} from "@/lib/transactions/presentation";
import type { ColorName } from "@/lib/ui/theme";
import type { receipts } from "@/locales/en/receipts";

export interface ReceiptRow {
  label: string;
  value: string;
  color?: ColorName;
}

/** A field without a value is omitted. */
type Field = [name: keyof typeof receipts.rows, value: string | false | null, color?: ColorName];

function buildRows(fields: Field[]): ReceiptRow[] {
  return fields.flatMap(([name, value, color]) =>
    value ? { label: i18n.t(`receipts.rows.${name}`), value, color } : [],
  );
}

function getCounterpartyFields({ counterparty }: Transaction): Field[] {
  switch (counterparty.kind) {
    case "card":
      return [
        ["agent", counterparty.agentName],
        ["serial", groupDigits(counterparty.serial)],
      ];
    case "bank":
      return [
        ["bank", counterparty.bankName],
        ["account", counterparty.accountNumber],
      ];
    case "operator":
      return [];
    case "wallet":
      return [["phone", formatPhone(counterparty.phone)]];
    case "phone":
      return [
        ["phone", formatPhone(counterparty.phone)],
        ["network", NETWORK_NAMES[counterparty.network]],
        ["plan", counterparty.planName],
      ];
    case "biller":
      return [
        ["plan", counterparty.planName],
        [counterparty.category, counterparty.customerRef],
        ["customer", formatAccountName(counterparty.customerName)],
      ];
  }
}

function getNameFields(transaction: Transaction, ownerName: string | null): Field[] {
  const { type, direction, counterparty } = transaction;
  if (type === "card_sale") return [];
  const hasName = counterparty.kind !== "card" && counterparty.kind !== "phone";
  return [
    [direction === "debit" ? "from" : "to", ownerName],
    [direction === "debit" ? "to" : "from", hasName && getTransactionTitle(transaction)],
  ];
}

/** The rows on the owner's own screen. */
export function getDetailRows(transaction: Transaction): ReceiptRow[] {
  const { status, amountKobo, feeKobo, balanceAfterKobo } = transaction;
  // The timeline shows the balance after a refund.
  const isRefunded = status === "failed" || status === "reversed";
  return buildRows([
    ["status", getStatusLabel(status), STATUS_COLORS[status]],
    ...getCounterpartyFields(transaction),
    ["narration", transaction.narration],
    ["fee", feeKobo > 0 && formatNaira(feeKobo)],
    ["total", feeKobo > 0 && formatNaira(amountKobo + feeKobo)],
    ["balanceAfter", !isRefunded && balanceAfterKobo !== null && formatNaira(balanceAfterKobo)],
    ["date", formatDateTime(transaction.createdAt)],
    ["receiptNumber", transaction.receiptNumber],
  ]);
}

/** The rows that other people see, which never include the balance. */
export function getSharedRows(transaction: Transaction, ownerName: string | null): ReceiptRow[] {
  const { token, feeKobo } = transaction;
  return buildRows([
    ...getNameFields(transaction, ownerName),
    ...getCounterpartyFields(transaction),
    ["token", token && groupDigits(token)],
    ["narration", transaction.narration],
    ["fee", feeKobo > 0 && formatNaira(feeKobo)],
    ["date", formatDateTime(transaction.createdAt)],
    ["receiptNumber", transaction.receiptNumber],
  ]);
}
