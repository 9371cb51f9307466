import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { appConfig } from "@/lib/api/app-config";

let connectionId = randomUUID();

/** Identifies the live connection. Data that was read under another ID may have missed events. */
export function getConnectionId(): string {
  return connectionId;
}

export function renewConnectionId(): void {
  connectionId = randomUUID();
}

/** Feeds NetInfo and AppState to TanStack Query. Returns the function that stops it. */
export function monitorConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${appConfig.apiUrl}/health`,
    reachabilityTest: async (response) => {
      // Android's events still carry its own check's result, and NetInfo corrects that only when
      // this test's result changes.
      if (response.ok) onlineManager.setOnline(true);
      return response.ok;
    },
    // Android's own check probes a Google host, and can fail while the Kaadi server answers.
    useNativeReachability: false,
  });
  // Both fields are null until they are known, which must not count as offline.
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState !== "background");
    // A suspended app receives no network events.
    if (appState === "active") void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (onChange) => onlineManager.subscribe(onChange),
    () => onlineManager.isOnline(),
  );
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(
    (onChange) => focusManager.subscribe(onChange),
    () => focusManager.isFocused(),
  );
}
