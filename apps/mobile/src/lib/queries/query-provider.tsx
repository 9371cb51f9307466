import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useEffect, useState } from "react";

import { isRefusal } from "@/lib/api/api-error";
import { useBalanceAutoHide } from "@/lib/session/balance-privacy";
import { useSession } from "@/lib/session/session";
import { restoreServerClock } from "@/lib/time/server-clock";

import { monitorConnectivity } from "./connectivity";
import { PERSISTED_QUERY_ROOTS } from "./keys";
import { createPersistOptions } from "./persistence";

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

/** Gives each user their own query cache. Its children remount at sign-in and at sign-out. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { session } = useSession();
  const [signedOutClient] = useState(createQueryClient);
  useEffect(() => monitorConnectivity(), []);
  useEffect(() => void restoreServerClock().catch(console.warn), []);
  useBalanceAutoHide();

  if (!session) {
    return <QueryClientProvider client={signedOutClient}>{children}</QueryClientProvider>;
  }
  const { user } = session;
  return (
    <UserQueryProvider key={user.id} userId={user.id}>
      {children}
    </UserQueryProvider>
  );
}

function UserQueryProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const { getState } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(userId, () => getState()?.user.id === userId),
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Restored data is shown at once, but has missed every event since the app last ran.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: "none" })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
