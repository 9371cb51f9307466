import { authenticateAsync } from "expo-local-authentication";

import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
}));

test("resolves to true after a match", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await biometrics.authenticate("Show balance")).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Show balance" });
});

test("resolves to false when the user cancels", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: "user_cancel" });

  expect(await biometrics.authenticate("Show balance")).toBe(false);
});

test.each(["not_enrolled", "passcode_not_set"] as const)(
  "resolves to true after the screen lock is removed (%s)",
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticate("Show balance")).toBe(true);
  },
);
