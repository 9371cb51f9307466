import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import type { Home, Wallet } from "@/lib/api/types";
import { useSession } from "@/lib/session/session";

import { mergeHome } from "./cache-updates";
import { queryKeys } from "./keys";

/** Reads the wallet and recent transactions, and keeps the session's user current. */
export function useHome(): UseQueryResult<Home> {
  const { updateUser } = useSession();
  return useQuery({
    queryKey: queryKeys.home,
    queryFn: async ({ client, signal }) => {
      const home = await callApi(apiClient.GET("/home", { signal }));
      updateUser(home.user);
      return mergeHome(client.getQueryData<Home>(queryKeys.home), home);
    },
    refetchOnReconnect: "always",
  });
}

export function useWallet(): Wallet | undefined {
  return useHome().data?.wallet;
}
