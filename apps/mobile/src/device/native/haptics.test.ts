import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

import { playHaptic } from "./haptics";

jest.mock("expo-haptics");

test("plays the platform's key press effect", () => {
  const expectedEffect = Platform.select({
    android: performAndroidHapticsAsync,
    ios: selectionAsync,
  });

  playHaptic("selection");

  expect(expectedEffect).toHaveBeenCalledTimes(1);
});

test.each(["success", "error"] as const)("plays the %s notification effect", (kind) => {
  playHaptic(kind);

  expect(notificationAsync).toHaveBeenCalledWith(kind);
});
