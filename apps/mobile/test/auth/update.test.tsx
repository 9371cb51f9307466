import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { useIsUpdateRequired } from "@/lib/api/client";
import { SESSION_KEY } from "@/lib/session/session-store";

import { createFakeApi, refuse } from "@test/helpers/fake-api";
import { pressButton, renderApp } from "@test/helpers/render-app";

beforeEach(() => useIsUpdateRequired.setState(false));

function launchOutdatedApp() {
  const api = createFakeApi();
  api.on("GET /home", () => refuse("UPDATE_REQUIRED", {}, 426));
  return renderApp({ api });
}

test("a request carries the app’s version", async () => {
  const { api } = await renderApp();

  expect(api.getRequests("GET /home")[0].headers.get("X-App-Version")).toBe("2.0.0");
});

test("a refused version replaces the app and keeps the session", async () => {
  const { device } = await launchOutdatedApp();

  expect(await screen.findByText("Update Kaadi to continue")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Home tab")).toBeNull();
  expect(await device.secureStorage.getItem(SESSION_KEY)).toContain("test-token");
});

test("the update button opens the platform’s store", async () => {
  const { device } = await launchOutdatedApp();

  await pressButton("Update Kaadi");

  expect(device.openUrl).toHaveBeenCalledWith(
    Platform.OS === "ios" ? "https://kaadi.test/app-store" : "https://kaadi.test/play-store",
  );
});
