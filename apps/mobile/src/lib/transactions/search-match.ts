import type { Transaction } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { searchItems } from "@/lib/formats/search";
import { normalizeLine } from "@/lib/formats/text";
import { getDetailRows, getSharedRows } from "@/lib/receipts/rows";
import { i18n } from "@/lib/text/i18n";
import {
  formatMonth,
  formatRelativeDate,
  formatTime,
  parseLagosDate,
  toLagosDate,
} from "@/lib/time/dates";

import { getMatchingStatuses, STATUSES } from "./filters";
import { getStatusLabel, getTransactionSubtitle, getTransactionTitle } from "./presentation";

/** Returns what the row and the receipt show, and the names of the filters that list them. */
function getSearchTexts(transaction: Transaction): (string | null)[] {
  const { type, status, amountKobo, counterparty } = transaction;
  const phraseLabels: string[] = [i18n.t("receipts.rows.date"), i18n.t("receipts.rows.cardUsed")];
  return [
    getTransactionTitle(transaction),
    type === "card_sale" ? null : getTransactionSubtitle(transaction),
    formatNaira(amountKobo),
    i18n.t(`transactions.types.${type}`),
    i18n.t(`receipts.shared.types.${type}`),
    counterparty.kind === "biller"
      ? i18n.t(`purchases.bills.categories.${counterparty.category}`)
      : null,
    ...STATUSES.filter((filter) => getMatchingStatuses(filter).includes(status)).map(
      getStatusLabel,
    ),
    ...[...getDetailRows(transaction), ...getSharedRows(transaction, null)]
      .filter(({ label }) => !phraseLabels.includes(label))
      .map(({ value }) => value),
  ];
}

function getDatePatterns({ createdAt }: Transaction): string[] {
  const lagosDate = toLagosDate(createdAt);
  const date = parseLagosDate(lagosDate);
  const monthName = i18n.t("time.monthNames", { returnObjects: true })[date.getMonth()];
  const day = `0?${date.getDate()}(?:st|nd|rd|th)?`;
  const month = `(?:${monthName}|${formatMonth(lagosDate)})`;
  const monthWithoutDay = `(?<!\\b\\d\\d? )${month}(?! \\d\\d?\\b)`;
  return [
    `(?:${day} ${month}|${month} ${day}|${monthWithoutDay})(?:,? ${date.getFullYear()})?`,
    formatRelativeDate(lagosDate),
    formatTime(createdAt).replace(/^0/, "0?"),
  ];
}

function getCardUsePatterns({ type, status, cardUsedAt }: Transaction): string[] {
  if (type !== "card_sale" || status !== "successful") return [];
  return cardUsedAt ? ["used"] : ["not used(?: yet)?", "unused"];
}

/** Follows the server's search, for a transaction that is saved on the phone. */
export function matchesSearch(transaction: Transaction, search: string): boolean {
  // These match as phrases. Word by word, "8 Jan" would find any day of January with an 8 in its
  // phone number, and "used" would find "Not used yet".
  const patterns = [...getDatePatterns(transaction), ...getCardUsePatterns(transaction)];
  const phrases = new RegExp(`\\b(?:${patterns.join("|")})\\b`, "gi");
  const remainingSearch = normalizeLine(search).replace(phrases, "");
  return searchItems([transaction], remainingSearch, getSearchTexts).length > 0;
}
