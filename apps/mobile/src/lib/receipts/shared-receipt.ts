import { appConfig } from "@/lib/api/app-config";
import type { Schemas, Transaction } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { i18n } from "@/lib/text/i18n";
import { isDepositRefund } from "@/lib/transactions/presentation";

import { getSharedRows, type ReceiptRow } from "./rows";

/** The content of a shared text or PDF. The server builds the same for the image. */
export interface SharedReceipt {
  title: string;
  amount: string;
  status: Transaction["status"];
  statusLabel: string;
  rows: ReceiptRow[];
  /** Null for a transaction that release 1.0.0 saved on the phone, until it is refreshed. */
  verificationUrl: string | null;
}

/** `currentName` applies to a copy from a list or a live event, which has no `ownerName`. */
export function buildSharedReceipt(
  transaction: Transaction & Partial<Pick<Schemas["TransactionDetailResponse"], "ownerName">>,
  currentName: string | null,
): SharedReceipt {
  const { type, status, amountKobo, verificationPath } = transaction;
  return {
    title: isDepositRefund(transaction)
      ? i18n.t("transactions.row.depositRefund")
      : i18n.t(`receipts.shared.types.${type}`),
    amount: formatNaira(amountKobo),
    status,
    statusLabel: i18n.t(`receipts.shared.statuses.${status}`),
    rows: getSharedRows(transaction, transaction.ownerName ?? currentName),
    verificationUrl: verificationPath ? appConfig.apiUrl + verificationPath : null,
  };
}

export function markAsCached(receipt: SharedReceipt): SharedReceipt {
  const statusLabel = i18n.t("receipts.shared.cachedStatus", { status: receipt.statusLabel });
  return { ...receipt, statusLabel };
}

export function buildReceiptText(receipt: SharedReceipt): string {
  const rows = [
    { label: receipt.title, value: receipt.amount },
    { label: i18n.t("receipts.rows.status"), value: receipt.statusLabel },
    ...receipt.rows,
    { label: i18n.t("receipts.shared.link"), value: receipt.verificationUrl },
  ];
  const lines = rows.flatMap(({ label, value }) => (value ? `${label}: ${value}` : []));
  return [i18n.t("receipts.shared.heading"), ...lines].join("\n");
}
