import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import bundledConfig from "@/lib/api/generated/config.json";
import type { Config, InputLimits } from "@/lib/api/types";

import { queryKeys } from "./keys";

export const configQueryOptions = queryOptions({
  queryKey: queryKeys.config,
  queryFn: ({ signal }) => callApi(apiClient.GET("/config", { signal })),
  staleTime: 3_600_000,
  // A payment form cannot continue without the fees.
  refetchInterval: (query) => (query.state.data ? false : 5000),
});

/** Reads the server's fees and limits. */
export function useConfig(): UseQueryResult<Config> {
  return useQuery(configQueryOptions);
}

/** Returns the config that the server last sent, or the one at build time. Sends no request. */
export function useCachedConfig(): Config {
  const { data: config } = useQuery({ ...configQueryOptions, enabled: false });
  // A JSON import widens each enum value to string.
  return config ?? (bundledConfig as Config);
}

export function useInputLimits(): InputLimits {
  return useCachedConfig().inputLimits;
}
