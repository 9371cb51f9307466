import { QueryClient } from "@tanstack/react-query";

import { isRefusal } from "@/lib/api/api-error";

import { PERSISTED_QUERY_ROOTS } from "./keys";

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      // A write fails at once offline instead of being queued, and its PINs soon leave the cache.
      mutations: { networkMode: "always", gcTime: 1000 },
    },
  });
  // Garbage collection would also remove a query from the offline copy.
  for (const root of PERSISTED_QUERY_ROOTS) {
    queryClient.setQueryDefaults([root], { gcTime: Infinity });
  }
  // Name lookups are rate limited, so a result is kept and only the user repeats a failed one.
  queryClient.setQueryDefaults(["lookup"], { staleTime: "static", retry: false });
  return queryClient;
}
