import { focusManager, type QueryClient } from "@tanstack/react-query";
import { io } from "socket.io-client";

import { invalidateStockQueries } from "@/lib/agents/queries";
import { appConfig } from "@/lib/api/app-config";
import type { Transaction, Wallet } from "@/lib/api/types";
import { storeTransaction, storeWallet } from "@/lib/queries/cache-updates";
import { storeSupportMessage } from "@/lib/support/message-cache";
import type { SupportMessage } from "@/lib/support/types";

/** Writes the user's live events into the query cache. Returns the function that disconnects. */
export function connectLiveUpdates(queryClient: QueryClient, accessToken: string): () => void {
  const socket = io(appConfig.apiUrl, {
    auth: { token: accessToken },
    // HTTP long-polling would need sticky sessions on the server.
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });

  socket.on("stock.moved", () => void invalidateStockQueries(queryClient));
  socket.on("wallet.updated", (wallet: Wallet) => storeWallet(queryClient, wallet));
  socket.on("transaction.updated", (transaction: Transaction) =>
    storeTransaction(queryClient, transaction),
  );
  socket.on("support.message", (message: SupportMessage) =>
    storeSupportMessage(queryClient, message),
  );

  // The server does not replay the events that a disconnected client missed.
  const refreshQueries = () => void queryClient.invalidateQueries({}, { cancelRefetch: false });
  socket.io.on("reconnect", refreshQueries);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && !socket.connected) {
      refreshQueries();
      socket.connect();
    }
  });

  return () => {
    unsubscribeFromFocus();
    socket.disconnect();
  };
}
