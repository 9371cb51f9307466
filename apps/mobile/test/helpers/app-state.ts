import { AppState, type AppStateStatus } from "react-native";

/** Calls the listeners that the current test has added to React Native's AppState mock. */
export function emitAppState(appState: AppStateStatus): void {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === "change") listener(appState);
  }
}
