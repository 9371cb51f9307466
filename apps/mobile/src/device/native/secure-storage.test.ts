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

test("reads a stored item", async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue("token");

  expect(await secureStorage.getItem("session")).toBe("token");
});

test("removes an item", async () => {
  await secureStorage.removeItem("session");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("session", expect.anything());
});
