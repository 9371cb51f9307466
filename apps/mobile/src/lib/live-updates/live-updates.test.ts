import { focusManager } from "@tanstack/react-query";

import { queryKeys } from "@/lib/queries/keys";
import { createQueryClient } from "@/lib/queries/query-client";
import { getSocket, io } from "@test/helpers/fake-socket";
import { buildHome } from "@test/helpers/fixtures";

import { connectLiveUpdates } from "./live-updates";

function connectWithCachedHome() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.home, buildHome());
  const disconnect = connectLiveUpdates(queryClient, "token-1");
  return {
    disconnect,
    isHomeStale: () => queryClient.getQueryState(queryKeys.home)?.isInvalidated,
  };
}

test("the token is sent in the handshake, over the websocket transport", () => {
  connectWithCachedHome();

  expect(io).toHaveBeenCalledWith(
    "https://api.kaadi.test",
    expect.objectContaining({ auth: { token: "token-1" }, transports: ["websocket"] }),
  );
});

test("a reconnection refreshes the queries", () => {
  const { isHomeStale } = connectWithCachedHome();

  getSocket().io.emit("reconnect");

  expect(isHomeStale()).toBe(true);
});

test.each([
  [false, true],
  [true, false],
])(
  "with socket.connected %s, returning to the app refreshes the queries: %s",
  (isConnected, expected) => {
    const { isHomeStale } = connectWithCachedHome();
    getSocket().connected = isConnected;
    focusManager.setFocused(false);

    focusManager.setFocused(true);

    expect(isHomeStale()).toBe(expected);
  },
);

test("the returned function closes the socket", () => {
  connectWithCachedHome().disconnect();

  expect(getSocket().disconnect).toHaveBeenCalledTimes(1);
});
