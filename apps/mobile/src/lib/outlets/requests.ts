import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";

export type ListedOutlet = Schemas["ListedOutlet"];
export type Outlet = Schemas["OutletResponse"];
export type StateName = Outlet["state"];

const OWN_OUTLET_KEY = queryKeys.agentOverview("outlet");

export function useOutlets(state: StateName, search: string) {
  return useInfiniteQuery({
    queryKey: queryKeys.outlets({ state, search }),
    queryFn: ({ pageParam, signal }) => {
      const params = { query: { state, search, cursor: pageParam || undefined } };
      return callApi(apiClient.GET("/outlets", { params, signal }));
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useOwnOutlet() {
  return useQuery({
    queryKey: OWN_OUTLET_KEY,
    queryFn: ({ signal }) => callApi(apiClient.GET("/agent/outlet", { signal })),
  });
}

export function useSaveOutlet() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (outlet: Outlet) =>
      callApi(apiClient.PUT("/agent/outlet", { body: { ...outlet, reference: randomUUID() } })),
    onSuccess: (outlet) => void queryClient.setQueryData(OWN_OUTLET_KEY, { outlet }),
  });
}
