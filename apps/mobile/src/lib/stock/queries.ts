import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import { queryKeys } from "@/lib/queries/keys";

/** An agent's unsold cards, or a super agent's unallocated cards. */
export function useOwnStock() {
  return useQuery({
    queryKey: queryKeys.agentOverview("stock"),
    queryFn: ({ signal }) => callApi(apiClient.GET("/stock", { signal })),
  });
}

export function useStockMovements(agentId: string | undefined) {
  return useInfiniteQuery({
    queryKey: queryKeys.stockMovements({ agentId }),
    queryFn: ({ pageParam, signal }) =>
      callApi(
        apiClient.GET("/stock/movements", {
          params: { query: { agentId, cursor: pageParam || undefined } },
          signal,
        }),
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
}
