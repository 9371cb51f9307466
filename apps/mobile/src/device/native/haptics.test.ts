import { notificationAsync, selectionAsync } from "expo-haptics";

import { playHaptic } from "./haptics";

jest.mock("expo-haptics");

test("plays the selection effect", () => {
  playHaptic("selection");

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(["success", "error"] as const)("plays the %s notification effect", (kind) => {
  playHaptic(kind);

  expect(notificationAsync).toHaveBeenCalledWith(kind);
});
