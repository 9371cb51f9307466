import AsyncStorage from "@react-native-async-storage/async-storage";
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";
import { useCurrentUser } from "@/lib/session/session";
import { getUserStorageKey } from "@/lib/session/user-storage";

export type ListedOutlet = Schemas["ListedOutlet"];
export type Outlet = Schemas["OutletResponse"];
export type StateName = Outlet["state"];

const OWN_OUTLET_KEY = queryKeys.agentOverview("outlet");

function createSearchStore(userId: string) {
  return createStore<{ stateName?: StateName }>()(
    persist(() => ({}), {
      name: getUserStorageKey(userId, "outletSearch"),
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}

/** The state in which the user looks for cards, remembered between visits. */
export function useSavedStateName() {
  const userId = useCurrentUser().id;
  const [store] = useState(() => createSearchStore(userId));
  const setStateName = (stateName: StateName) => void store.setState({ stateName });
  return [useStore(store).stateName, setStateName] as const;
}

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
