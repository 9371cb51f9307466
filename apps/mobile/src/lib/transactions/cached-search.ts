import type { QueryClient } from "@tanstack/react-query";

import type { Transaction } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { searchItems } from "@/lib/formats/search";
import { getCachedAgentSales, getCachedTransactions } from "@/lib/queries/cache-updates";
import { getSharedRows } from "@/lib/receipts/rows";
import { i18n } from "@/lib/text/i18n";
import { toLagosDate } from "@/lib/time/dates";

import { getMatchingStatuses, STATUSES } from "./filters";
import type { TransactionListParameters } from "./history";
import { getStatusLabel, getTransactionSubtitle, getTransactionTitle } from "./presentation";

function matchesFilters(transaction: Transaction, parameters: TransactionListParameters): boolean {
  const { scope, type, direction, status, dateRange } = parameters;
  const date = toLagosDate(transaction.createdAt);
  return (
    scope === (transaction.type === "card_sale" ? "sales" : "wallet") &&
    (!type || type === transaction.type) &&
    (!direction || direction === transaction.direction) &&
    (!status || getMatchingStatuses(status).includes(transaction.status)) &&
    (!dateRange || (date >= dateRange.startDate && date <= dateRange.endDate))
  );
}

/** Returns what the row and the receipt show, and the names of the filters that list them. */
function getSearchTexts(transaction: Transaction): (string | null)[] {
  const { type, status, amountKobo, counterparty } = transaction;
  return [
    getTransactionTitle(transaction),
    getTransactionSubtitle(transaction),
    formatNaira(amountKobo),
    i18n.t(`transactions.types.${type}`),
    counterparty.kind === "biller"
      ? i18n.t(`purchases.bills.categories.${counterparty.category}`)
      : null,
    ...STATUSES.filter((filter) => getMatchingStatuses(filter).includes(status)).map(
      getStatusLabel,
    ),
    ...getSharedRows(transaction, null).map(({ value }) => value),
  ];
}

/** Applies a list's filters and search to the transactions that are saved on the phone. */
export function searchCachedTransactions(
  queryClient: QueryClient,
  parameters: TransactionListParameters,
): Transaction[] {
  const { agentId, search = "" } = parameters;
  const transactions = agentId
    ? getCachedAgentSales(queryClient, agentId)
    : getCachedTransactions(queryClient);
  const candidates = transactions.filter((transaction) => matchesFilters(transaction, parameters));
  return searchItems(candidates, search, getSearchTexts);
}
