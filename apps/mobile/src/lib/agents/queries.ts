import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";
import { useState } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useWallet } from "@/lib/queries/home";
import { queryKeys } from "@/lib/queries/keys";
import { useSearchText } from "@/lib/time/use-debounced-value";

import type { AgentSort } from "./types";

const AGENT_PAGE_SIZE = 15;

const AGENT_QUERY_KEYS = [
  queryKeys.agentOverviews,
  queryKeys.agentSearch(),
  queryKeys.agentDetail(),
  queryKeys.cardCheck(),
  queryKeys.debtHistory(),
  queryKeys.stockMovements(),
];

/** Resolves at once while offline, because TanStack Query does not await a paused refetch. */
export function invalidateAgentQueries(queryClient: QueryClient): Promise<unknown> {
  return Promise.all(
    AGENT_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

export function useRefreshAgentQueries(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => invalidateAgentQueries(queryClient);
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

export function useAgentSearch() {
  const { text, setText, term: search } = useSearchText();
  const [sort, setSort] = useState<AgentSort>("sales");
  const query = useInfiniteQuery({
    // Search results have their own root, so that they are not saved for offline use.
    queryKey: search
      ? queryKeys.agentSearch({ search, sort })
      : queryKeys.agentOverview(`agents:${sort}`),
    queryFn: ({ pageParam, signal }) => {
      const params = {
        query: { search, sort, cursor: pageParam || undefined, limit: AGENT_PAGE_SIZE },
      };
      return callApi(apiClient.GET("/superagent/agents", { params, signal }));
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  return { text, setText, term: search, sort, setSort, query };
}

export type AgentSearch = ReturnType<typeof useAgentSearch>;

export function useAgent(id: string | undefined) {
  return useQuery({
    queryKey: queryKeys.agentDetail({ id }),
    queryFn: id
      ? ({ signal }) =>
          callApi(apiClient.GET("/superagent/agents/{id}", { params: { path: { id } }, signal }))
      : skipToken,
  });
}

export function useIsFrozen(): boolean {
  return useWallet()?.status === "frozen";
}

/** Whether the user can sell cards or manage a group now. */
export function useCanSubmit(): boolean {
  const isOnline = useIsOnline();
  const isFrozen = useIsFrozen();
  return isOnline && !isFrozen;
}
