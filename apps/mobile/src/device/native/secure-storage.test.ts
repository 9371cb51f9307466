import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secure-storage";

jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this-device-only",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test("stores an item for this device only", async () => {
  await secureStorage.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "this-device-only",
  });
});

describe("registerInstallation", () => {
  beforeEach(() => AsyncStorage.clear());

  test("reports only the first launch as a new installation", async () => {
    expect(await secureStorage.registerInstallation()).toBe(true);
    expect(await secureStorage.registerInstallation()).toBe(false);
  });

  test("does not report an upgrade from 1.0.0 as a new installation", async () => {
    await AsyncStorage.setItem("kaadi.user|https://api.kaadi.test|user-1|queryCache", "{}");

    expect(await secureStorage.registerInstallation()).toBe(false);
  });
});
