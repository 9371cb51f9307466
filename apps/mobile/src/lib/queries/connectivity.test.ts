import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { emitAppState } from "@test/helpers/app-state";

import { monitorConnectivity } from "./connectivity";

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  "isConnected %s and isInternetReachable %s is online: %s",
  (isConnected, isInternetReachable, expected) => {
    monitorConnectivity();
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

    // The listener reads no other field of the state.
    listener({ isConnected, isInternetReachable } as NetInfoState);

    expect(onlineManager.isOnline()).toBe(expected);
  },
);

test("reachability is measured against the Kaadi server", () => {
  monitorConnectivity();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://api.kaadi.test/health",
      useNativeReachability: false,
    }),
  );
});

test("returning to the foreground refreshes the network state", () => {
  monitorConnectivity();

  emitAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("a server response overrides Android's failed reachability check", async () => {
  monitorConnectivity();
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.calls[0];
  onlineManager.setOnline(false);

  await reachabilityTest?.(new Response());

  expect(onlineManager.isOnline()).toBe(true);
});
