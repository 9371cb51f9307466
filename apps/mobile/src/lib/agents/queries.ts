import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import { queryKeys } from "@/lib/queries/keys";

const AGENT_PAGE_SIZE = 15;

const STOCK_QUERY_KEYS = [
  queryKeys.agentOverviews,
  queryKeys.agentSearch(),
  queryKeys.agentDetail(),
  queryKeys.stockMovements(),
];

/** Resolves at once while offline, because TanStack Query does not await a paused refetch. */
export function invalidateStockQueries(queryClient: QueryClient): Promise<unknown> {
  return Promise.all(
    STOCK_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

export function useRefreshStock(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => invalidateStockQueries(queryClient);
}

export function useAgentHome() {
  return useQuery({
    queryKey: queryKeys.agentOverview("agentHome"),
    queryFn: ({ signal }) => callApi(apiClient.GET("/agent/home", { signal })),
  });
}

export function useSuperAgentHome() {
  return useQuery({
    queryKey: queryKeys.agentOverview("superAgentHome"),
    queryFn: ({ signal }) => callApi(apiClient.GET("/superagent/home", { signal })),
  });
}

/** An agent's unsold cards, or a super agent's unallocated cards. */
export function useOwnStock() {
  return useQuery({
    queryKey: queryKeys.agentOverview("stock"),
    queryFn: ({ signal }) => callApi(apiClient.GET("/stock", { signal })),
  });
}

export function useAgents(search: string) {
  return useInfiniteQuery({
    // Search results have their own root, so that they are not saved for offline use.
    queryKey: search ? queryKeys.agentSearch({ search }) : queryKeys.agentOverview("agents"),
    queryFn: ({ pageParam, signal }) => {
      const query = { search, cursor: pageParam || undefined, limit: AGENT_PAGE_SIZE };
      return callApi(apiClient.GET("/superagent/agents", { params: { query }, signal }));
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function useAgent(agentId: string | undefined) {
  return useQuery({
    queryKey: queryKeys.agentDetail({ agentId }),
    queryFn: agentId
      ? ({ signal }) => {
          const params = { path: { id: agentId } };
          return callApi(apiClient.GET("/superagent/agents/{id}", { params, signal }));
        }
      : skipToken,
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
