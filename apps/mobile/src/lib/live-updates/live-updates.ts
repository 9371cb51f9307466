import {
  focusManager,
  matchQuery,
  onlineManager,
  type QueryClient,
  type QueryFilters,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { io, type Socket } from "socket.io-client";

import { appConfig } from "@/lib/api/app-config";
import type { Home, User, Wallet } from "@/lib/api/types";
import { remittanceRequestKind } from "@/lib/debts/requests";
import { paymentRequestKind } from "@/lib/payments/payment-request";
import { storeWallet } from "@/lib/queries/cache-updates";
import { renewConnectionId } from "@/lib/queries/connectivity";
import { queryKeys } from "@/lib/queries/keys";
import type { RequestResult } from "@/lib/requests/request-store";
import type { RequestKind, RequestTracker } from "@/lib/requests/tracker";
import { useRequestTracker } from "@/lib/requests/tracker-provider";
import { saleRequestKind } from "@/lib/sales/sale-request";
import { useSession } from "@/lib/session/session";
import { movementRequestKind } from "@/lib/stock/use-movement";
import { storeSupportMessage } from "@/lib/support/queries";
import type { SupportMessage } from "@/lib/support/types";

/**
 * Every kind of write that moves value. A new kind also needs its text in locales/en/requests.ts,
 * and a sheet that passes the result of `useTrackedRequest` to `RequestFooter`.
 */
export const REQUEST_KINDS: readonly RequestKind[] = [
  paymentRequestKind,
  saleRequestKind,
  movementRequestKind,
  remittanceRequestKind,
];

/** Queries that no change in the card network affects. */
const WALLET_QUERY_KEYS = [
  queryKeys.beneficiaries,
  queryKeys.config,
  queryKeys.plans,
  queryKeys.supportMessages,
  queryKeys.statistics({ scope: "wallet" }),
  queryKeys.transactionList({ scope: "wallet" }),
];

interface LiveUpdateTargets {
  queryClient: QueryClient;
  tracker: RequestTracker;
  updateUser(user: User): void;
}

function invalidateNetworkQueries(queryClient: QueryClient): void {
  // Only a customer's Home has invitations.
  const isCustomer = queryClient.getQueryData<Home>(queryKeys.home)?.user.role === "customer";
  const unaffectedKeys = isCustomer ? WALLET_QUERY_KEYS : [...WALLET_QUERY_KEYS, queryKeys.home];
  void queryClient.invalidateQueries({
    predicate: (query) => !unaffectedKeys.some((queryKey) => matchQuery({ queryKey }, query)),
  });
}

/** A read in flight may predate a change. It is not cancelled, so that its screen fills sooner. */
function repeatReadsInFlight(queryClient: QueryClient, filters?: QueryFilters): void {
  const queries = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: "fetching" });
  for (const { promise, queryKey } of queries) {
    void promise?.then(
      () => queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false }),
      // A failed or cancelled read stores nothing.
      () => undefined,
    );
  }
}

function subscribeToEvents(
  socket: Socket,
  { queryClient, tracker, updateUser }: LiveUpdateTargets,
): void {
  // A first read has no data for an event to update, and an invalidation does not restart it.
  socket.onAny(() =>
    repeatReadsInFlight(queryClient, { predicate: ({ state }) => state.data === undefined }),
  );
  for (const kind of REQUEST_KINDS) {
    socket.on(kind.liveEvent, (result: RequestResult) => tracker.acceptResult(kind, result));
  }
  socket.on("network.updated", () => invalidateNetworkQueries(queryClient));
  socket.on("user.updated", (user: User) => {
    updateUser(user);
    // This also cancels a request in flight, whose response would restore the old role.
    void queryClient.invalidateQueries({ queryKey: queryKeys.home });
  });
  socket.on("wallet.updated", (wallet: Wallet) => storeWallet(queryClient, wallet));
  socket.on("support.message", (message: SupportMessage) =>
    storeSupportMessage(queryClient, message),
  );
}

/** Returns the function that disconnects. */
function connectLiveUpdates(accessToken: string, targets: LiveUpdateTargets): () => void {
  const socket = io(appConfig.apiUrl, {
    auth: { token: accessToken },
    // HTTP long-polling would need sticky sessions on the server.
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  subscribeToEvents(socket, targets);

  function refreshQueries(): void {
    renewConnectionId();
    void targets.queryClient.invalidateQueries({}, { cancelRefetch: false });
  }

  // The server does not replay events, including those between a launch's reads and its connection.
  socket.on("connect", () => {
    repeatReadsInFlight(targets.queryClient);
    refreshQueries();
  });

  function reconnectNow(): void {
    refreshQueries();
    // `connect` does nothing during a backoff, which `disconnect` cancels.
    socket.disconnect().connect();
  }

  // After a network change, a dead socket counts as connected until its ping times out.
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (isOnline) reconnectNow();
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && !socket.connected) reconnectNow();
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    socket.disconnect();
  };
}

/** Passes the user's live events to the query cache, the request tracker and the session. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const tracker = useRequestTracker();
  const { session, updateUser } = useSession();
  const accessToken = session?.accessToken;

  useEffect(() => {
    if (accessToken) return connectLiveUpdates(accessToken, { queryClient, tracker, updateUser });
  }, [accessToken, queryClient, tracker, updateUser]);
}
