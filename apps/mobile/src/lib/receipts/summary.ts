import type { Transaction } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { formatPhone } from "@/lib/formats/phone";
import { i18n } from "@/lib/text/i18n";
import { getTransactionTitle, isDepositRefund } from "@/lib/transactions/presentation";

/** One line that says what happened, such as "Paid to Ikeja Electric". */
export function getReceiptHeadline(transaction: Transaction): string {
  const { type, status, direction, counterparty } = transaction;
  const name =
    counterparty.kind === "phone"
      ? formatPhone(counterparty.phone)
      : getTransactionTitle(transaction);

  if (status !== "successful") {
    const payment = i18n.t(`receipts.payments.${type}`);
    return i18n.t(`receipts.headlines.${status}`, { payment, name });
  }
  if (isDepositRefund(transaction)) return i18n.t("receipts.headlines.depositRefund");
  const isReceived = type === "transfer_wallet" && direction === "credit";
  return i18n.t(`receipts.headlines.${isReceived ? "received" : type}`, { name });
}

/** Says where the money is, or returns null if it has reached the recipient. */
export function getReceiptNotice({ status, amountKobo, feeKobo }: Transaction): string | null {
  if (status === "successful") return null;
  return i18n.t(`receipts.notices.${status}`, { amount: formatNaira(amountKobo + feeKobo) });
}
