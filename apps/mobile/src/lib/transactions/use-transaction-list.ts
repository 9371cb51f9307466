import { type InfiniteData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { queryKeys } from "@/lib/queries/keys";

import type { TransactionFilters, TransactionSource } from "./filters";

export type TransactionListParameters = TransactionSource &
  TransactionFilters & { search?: string };

type TransactionPages = InfiniteData<Schemas["TransactionPage"]>;

function hasLaterPages(data: TransactionPages | undefined): boolean {
  return data !== undefined && data.pages.length > 1;
}

function dropLaterPages(data: TransactionPages | undefined): TransactionPages | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/**
 * A refetch requests every loaded page in turn, so only a single page is refetched. New transactions
 * appear at the start of a list: once `isNearStart`, it drops its later pages and refreshes.
 */
export function useTransactionList(parameters: TransactionListParameters, isNearStart: boolean) {
  const { type, dateRange, ...otherParameters } = parameters;
  const filters = { ...otherParameters, ...dateRange, type: type && [type] };
  const queryKey = queryKeys.transactionList(filters);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      callApi(
        apiClient.GET("/transactions", {
          params: { query: { ...filters, cursor: pageParam || undefined } },
          signal,
        }),
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    enabled: ({ state }) => !hasLaterPages(state.data),
    // Old search results would push the unfiltered list out of the offline copy.
    gcTime: filters.search ? 0 : Infinity,
    // A hidden list waits for focus to refresh. A search needs its subscription to stay cached.
    subscribed: isFocused || Boolean(filters.search),
  });

  const refreshFirstPage = useEffectEvent(() => {
    queryClient.setQueryData(queryKey, dropLaterPages, { updatedAt: query.dataUpdatedAt });
    void queryClient.invalidateQueries({ queryKey, exact: true });
  });
  // A hidden list can share its query with a visible list that shows the later pages.
  const needsRefresh = isFocused && isOnline && isNearStart && hasLaterPages(query.data);
  useEffect(() => {
    if (needsRefresh) refreshFirstPage();
  }, [needsRefresh]);

  return query;
}
