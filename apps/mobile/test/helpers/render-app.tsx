import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { DeviceContext } from "@/device/device-services";
import type { User } from "@/lib/api/types";
import { SESSION_KEY } from "@/lib/session/session-store";
import { synchronizeServerClock } from "@/lib/time/server-clock";

import { createFakeApi, type FakeApi } from "./fake-api";
import { createFakeDevice, type FakeDevice } from "./fake-device";
import { getSocket } from "./fake-socket";

const ROUTES_DIRECTORY = path.resolve(__dirname, "../../src/app");

interface RenderAppOptions {
  api?: FakeApi;
  device?: FakeDevice;
  url?: string;
  /** The signed-in user's role; null starts signed out. */
  role?: User["role"] | null;
}

afterEach(async () => {
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

async function launchApp(device: FakeDevice, url: string) {
  const app = await renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  // With fake microtasks, Jest's clock throws when React clears the timer that is due next.
  globalThis.queueMicrotask = (callback) => void Promise.resolve().then(callback);
  await advanceTime(0);
  return app;
}

/** Renders the real routes with fake timers, signed in as `api.home.user`. */
export async function renderApp({
  api = createFakeApi(),
  device = createFakeDevice(),
  url = "/",
  role = api.home.user.role,
}: RenderAppOptions = {}) {
  synchronizeServerClock(new Date().toUTCString());
  if (role) {
    api.home.user = { ...api.home.user, role };
    const session = { accessToken: "test-token", user: api.home.user };
    await device.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }
  const { getPathname, getSearchParams } = await launchApp(device, url);

  /** Terminates the app and launches it again with the same storage. */
  async function restart(restartUrl = "/") {
    await advanceTime(1000); // The query cache is saved at most once a second.
    await screen.unmount();
    await launchApp(device, restartUrl);
  }

  return { api, device, getPathname, getSearchParams, restart };
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setOnline(isOnline: boolean) {
  return act(() => onlineManager.setOnline(isOnline));
}

export async function emitLiveEvent(eventName: string, payload: unknown) {
  await act(() => getSocket().emit(eventName, payload));
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Types on the in-app keypad. */
export async function enterPin(pin: string) {
  for (const digit of pin) await pressButton(digit);
}
