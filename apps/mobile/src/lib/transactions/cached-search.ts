import type { QueryClient } from "@tanstack/react-query";

import type { Transaction } from "@/lib/api/types";
import { getCachedAgentSales, getCachedTransactions } from "@/lib/queries/cache-updates";
import { toLagosDate } from "@/lib/time/dates";

import { getMatchingStatuses } from "./filters";
import type { TransactionListParameters } from "./history";
import { matchesSearch } from "./search-match";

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

/** Applies a list's filters and search to the transactions that are saved on the phone. */
export function searchCachedTransactions(
  queryClient: QueryClient,
  parameters: TransactionListParameters,
): Transaction[] {
  const { agentId, search = "" } = parameters;
  const transactions = agentId
    ? getCachedAgentSales(queryClient, agentId)
    : getCachedTransactions(queryClient);
  return transactions.filter(
    (transaction) => matchesFilters(transaction, parameters) && matchesSearch(transaction, search),
  );
}
