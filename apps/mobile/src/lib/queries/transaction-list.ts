import { type InfiniteData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useIsOnline } from "@/lib/connectivity";
import type { TransactionFilters, TransactionSource } from "@/lib/transactions/filters";

import { queryKeys } from "./keys";
import { useRefreshOnFocus } from "./use-refresh-on-focus";

const MAX_REFETCHED_PAGE_COUNT = 3;

export type TransactionListParameters = TransactionSource &
  TransactionFilters & { search?: string };

type TransactionPages = InfiniteData<Schemas["TransactionPage"]>;

function exceedsRefetchLimit(data: TransactionPages | undefined): boolean {
  return data !== undefined && data.pages.length > MAX_REFETCHED_PAGE_COUNT;
}

function limitPages({ pages, pageParams }: TransactionPages): TransactionPages {
  return {
    pages: pages.slice(0, MAX_REFETCHED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_REFETCHED_PAGE_COUNT),
  };
}

/**
 * A refetch requests every loaded page in turn, so a long list is not refetched. New transactions
 * appear only at its start: once `isNearStart`, it drops its later pages and refreshes.
 */
export function useTransactionList(parameters: TransactionListParameters, isNearStart: boolean) {
  const { type, dateRange, ...otherParameters } = parameters;
  const filters = { ...otherParameters, ...dateRange, type: type && [type] };
  const queryKey = queryKeys.transactionList(filters);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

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
    enabled: ({ state }) => !exceedsRefetchLimit(state.data),
    // Old search results would push the unfiltered list out of the offline copy.
    gcTime: filters.search ? 0 : Infinity,
  });
  useRefreshOnFocus(queryKey);

  const refreshFirstPages = useEffectEvent(() => {
    queryClient.setQueryData<TransactionPages>(queryKey, (data) => data && limitPages(data));
    void query.refetch();
  });
  const needsRefresh = isOnline && isNearStart && exceedsRefetchLimit(query.data);
  useEffect(() => {
    if (needsRefresh) refreshFirstPages();
  }, [needsRefresh]);

  return query;
}
