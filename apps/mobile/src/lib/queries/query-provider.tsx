import { QueryClientProvider } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useEffect, useState } from "react";

import { connectLiveUpdates } from "@/lib/live-updates/live-updates";
import { PaymentProvider } from "@/lib/payments/payment-provider";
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
  const { user, accessToken } = session;
  return (
    <UserQueryProvider key={user.id} userId={user.id} accessToken={accessToken}>
      {children}
    </UserQueryProvider>
  );
}

interface UserQueryProviderProps {
  userId: string;
  accessToken: string;
  children: ReactNode;
}

function UserQueryProvider({ userId, accessToken, children }: UserQueryProviderProps) {
  const { getState } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(userId, () => getState()?.user.id === userId),
  );

  useEffect(() => connectLiveUpdates(queryClient, accessToken), [queryClient, accessToken]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Restored data is shown at once, but has missed every event since the app last ran.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: "none" })}
    >
      <PaymentProvider userId={userId}>{children}</PaymentProvider>
    </PersistQueryClientProvider>
  );
}
