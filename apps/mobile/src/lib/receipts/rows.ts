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
  isCompact?: boolean;
}

/** A field without a value is omitted. */
type Field = [
  name: keyof typeof receipts.rows,
  value: string | false | null,
  style?: Pick<ReceiptRow, "color" | "isCompact">,
];

function buildRows(fields: Field[]): ReceiptRow[] {
  return fields.flatMap(([name, value, style]) =>
    value ? { label: i18n.t(`receipts.rows.${name}`), value, ...style } : [],
  );
}

function getCounterpartyFields({ type, counterparty, cardCount }: Transaction): Field[] {
  const cards = i18n.t("receipts.cards", { count: cardCount });
  switch (counterparty.kind) {
    case "card":
      return [
        ["agent", counterparty.agentName],
        cardCount > 1 ? ["paidWith", cards] : ["serial", groupDigits(counterparty.serial)],
      ];
    case "bank":
      return [
        ["account", `${counterparty.bankName} · ${counterparty.accountNumber}`],
        ["paidWith", type === "card_deposit" && cards],
      ];
    case "wallet":
      return [["account", i18n.t("receipts.wallet", { phone: formatPhone(counterparty.phone) })]];
    case "phone":
      return [
        ["phone", `${NETWORK_NAMES[counterparty.network]} · ${formatPhone(counterparty.phone)}`],
        ["plan", counterparty.planName],
      ];
    case "biller":
      return [
        [counterparty.category, counterparty.customerRef],
        ["customer", formatAccountName(counterparty.customerName)],
        ["plan", counterparty.planName],
      ];
    case "operator":
      return [];
  }
}

function getCounterpartyName(transaction: Transaction): string | null {
  const { kind } = transaction.counterparty;
  if (kind === "card" || kind === "phone") return null;
  return kind === "operator" ? i18n.t("receipts.operator") : getTransactionTitle(transaction);
}

function getNameFields(transaction: Transaction, ownerName: string | null): Field[] {
  if (transaction.type === "card_sale") return [];
  const isDebit = transaction.direction === "debit";
  return [
    [isDebit ? "from" : "to", ownerName],
    [isDebit ? "to" : "from", getCounterpartyName(transaction)],
  ];
}

function getReferenceFields({ createdAt, receiptNumber, sessionId }: Transaction): Field[] {
  return [
    ["date", formatDateTime(createdAt)],
    ["receiptNumber", receiptNumber],
    ["sessionId", sessionId, { isCompact: true }],
  ];
}

/** The rows on the owner's own screen. */
export function getDetailRows(transaction: Transaction): ReceiptRow[] {
  const { type, status, counterparty, amountKobo, feeKobo, balanceAfterKobo, cardUsedAt } =
    transaction;
  // The timeline shows the balance after a refund.
  const isRefunded = status === "failed" || status === "reversed";
  const cardUse = cardUsedAt ? formatDateTime(cardUsedAt) : i18n.t("receipts.cardNotUsed");
  const zeroFeeLabel = counterparty.kind === "bank" && i18n.t("payments.free");
  return buildRows([
    ["status", getStatusLabel(status), { color: STATUS_COLORS[status] }],
    ...getCounterpartyFields(transaction),
    ["cardUsed", type === "card_sale" && status === "successful" && cardUse],
    ["units", transaction.units],
    [transaction.type === "adjustment" ? "reason" : "narration", transaction.narration],
    ["fee", feeKobo > 0 ? formatNaira(feeKobo) : zeroFeeLabel],
    ["total", feeKobo > 0 && formatNaira(amountKobo + feeKobo)],
    ["balanceAfter", !isRefunded && balanceAfterKobo !== null && formatNaira(balanceAfterKobo)],
    ...getReferenceFields(transaction),
  ]);
}

/** The rows that other people see, which never include the balance. */
export function getSharedRows(transaction: Transaction, ownerName: string | null): ReceiptRow[] {
  const { token, feeKobo } = transaction;
  return buildRows([
    ...getNameFields(transaction, ownerName),
    ...getCounterpartyFields(transaction),
    ["token", token && groupDigits(token)],
    ["units", transaction.units],
    ["narration", transaction.narration],
    ["fee", feeKobo > 0 && formatNaira(feeKobo)],
    ...getReferenceFields(transaction),
  ]);
}
