import { QueryClientProvider } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useEffect, useState } from "react";

import { useBalanceAutoHide } from "@/lib/session/balance-privacy";
import { useSession } from "@/lib/session/session";
import { restoreServerClock } from "@/lib/time/server-clock";

import { monitorConnectivity } from "./connectivity";
import { createPersistOptions } from "./persistence";
import { createQueryClient } from "./query-client";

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
