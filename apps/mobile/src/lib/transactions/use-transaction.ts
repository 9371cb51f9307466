import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { isFinalRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { Transaction } from "@/lib/api/types";
import { findCachedTransaction, selectLatest, storeTransaction } from "@/lib/queries/cache-updates";
import { queryKeys } from "@/lib/queries/keys";
import { getServerTime } from "@/lib/time/server-clock";

// Most payments resolve within two minutes; after that, slower polling saves mobile data.
const FAST_POLL_DURATION_MS = 120_000;
const FAST_POLL_INTERVAL_MS = 3000;
const SLOW_POLL_INTERVAL_MS = 15_000;
const RETRY_INTERVAL_MS = 5000;

function getPollInterval(transaction: Transaction | undefined): number | false {
  if (!transaction?.isUnresolved) return false;
  const ageMs = getServerTime() - Date.parse(transaction.createdAt);
  return ageMs < FAST_POLL_DURATION_MS ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
}

/** Starts from any cached copy, so that it opens offline, and polls until it is resolved and current. */
export function useTransaction(id: string): UseQueryResult<Transaction> {
  const queryClient = useQueryClient();
  const selectLatestCopy = (transaction: Transaction) =>
    selectLatest(findCachedTransaction(queryClient, id), transaction);

  return useQuery({
    queryKey: queryKeys.transaction(id),
    queryFn: async ({ signal }) => {
      const transaction = await callApi(
        apiClient.GET("/transactions/{id}", { params: { path: { id } }, signal }),
      );
      storeTransaction(queryClient, transaction);
      return selectLatestCopy(transaction);
    },
    initialData: () => findCachedTransaction(queryClient, id),
    initialDataUpdatedAt: 0,
    select: selectLatestCopy,
    refetchInterval: ({ state }) =>
      state.error && !isFinalRefusal(state.error) ? RETRY_INTERVAL_MS : getPollInterval(state.data),
  });
}
