import {
  type InfiniteData,
  onlineManager,
  useInfiniteQuery,
  useIsRestoring,
  useQueryClient,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas, Transaction } from "@/lib/api/types";
import { getConnectionId } from "@/lib/queries/connectivity";
import { queryKeys } from "@/lib/queries/keys";
import { type LagosDate, toLagosDate } from "@/lib/time/dates";

import { getMatchingStatuses, type TransactionFilters, type TransactionSource } from "./filters";

export type HistoryItem =
  | { kind: "day"; key: string; date: LagosDate }
  | { kind: "transaction"; key: string; transaction: Transaction; isLastOfDay: boolean };

/** Puts a heading before the first transaction of each Lagos day. */
export function groupByDay(transactions: Transaction[]): HistoryItem[] {
  const dates = transactions.map(({ createdAt }) => toLagosDate(createdAt));
  return transactions.flatMap((transaction, index): HistoryItem[] => {
    const date = dates[index];
    const isLastOfDay = date !== dates[index + 1];
    const row = { kind: "transaction", key: transaction.id, transaction, isLastOfDay } as const;
    return date === dates[index - 1] ? [row] : [{ kind: "day", key: date, date }, row];
  });
}

export type TransactionListParameters = TransactionSource &
  TransactionFilters & { search?: string };

type TransactionPage = Schemas["TransactionPage"] & { connectionId: string };
type TransactionPages = InfiniteData<TransactionPage>;

/** Extends `page` to the end of the cached page that it overlaps, so that the next cursor is cached. */
function alignPage(page: TransactionPage, cached: TransactionPages | undefined): TransactionPage {
  const lastId = page.items.at(-1)?.id;
  // With one page there is nothing to reuse, and extending it would make it grow without bound.
  for (const { items, nextCursor } of cached?.pages.slice(0, -1) ?? []) {
    const lastIndex = items.findIndex(({ id }) => id === lastId);
    if (lastIndex >= 0)
      return { ...page, items: [...page.items, ...items.slice(lastIndex + 1)], nextCursor };
  }
  return page;
}

function findSettledPage(
  cursor: string,
  cached: TransactionPages | undefined,
): TransactionPage | undefined {
  const page = cached?.pages[cached.pageParams.indexOf(cursor)];
  return page?.items.some(({ isUnresolved }) => isUnresolved) ? undefined : page;
}

/**
 * A refresh requests the first page, where new transactions appear, and reuses each later page that
 * has no unresolved transaction and has missed no live event. Opening the list and `reload` drop
 * the later pages.
 */
export function useTransactionList(parameters: TransactionListParameters) {
  const { type, status, dateRange, ...otherParameters } = parameters;
  const filters = {
    ...otherParameters,
    ...dateRange,
    type: type && [type],
    status: status && getMatchingStatuses(status),
  };
  const queryKey = queryKeys.transactionList(filters);
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const connectionId = getConnectionId();
      const data = queryClient.getQueryData<TransactionPages>(queryKey);
      const isReusable = data?.pages.every((page) => page.connectionId === connectionId);
      const cached = isReusable ? data : undefined;
      const settledPage = cursor && findSettledPage(cursor, cached);
      if (settledPage) return settledPage;
      const params = { query: { ...filters, cursor: cursor || undefined } };
      const page = await callApi(apiClient.GET("/transactions", { params, signal }));
      return alignPage({ ...page, connectionId }, cached);
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    // Old search results would push the unfiltered list out of the offline copy.
    gcTime: filters.search ? 0 : Infinity,
    // A hidden list waits for focus to refresh. A search needs its subscription to stay cached.
    subscribed: isFocused || Boolean(filters.search),
  });

  async function reload(): Promise<void> {
    if (!onlineManager.isOnline()) return;
    queryClient.setQueryData<TransactionPages>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    await query.refetch();
  }

  // A list opens at its top, so requesting its cached later pages again would waste mobile data.
  const reloadCachedPages = useEffectEvent(() => {
    if (query.data && query.data.pages.length > 1) void reload();
  });
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (!isRestoring) reloadCachedPages();
  }, [isRestoring]);

  return { query, reload };
}
