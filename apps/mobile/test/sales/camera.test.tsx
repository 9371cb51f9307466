import { act, fireEvent, screen } from "@testing-library/react-native";

import { createAgentApi } from "@test/helpers/agent-fixtures";
import { emitAppState } from "@test/helpers/app-state";
import { createFakeDevice } from "@test/helpers/fake-device";
import { pressButton, renderApp } from "@test/helpers/render-app";

function renderSaleScreen(device = createFakeDevice()) {
  return renderApp({ api: createAgentApi(), device, url: "/record-sale" });
}

test("a camera that fails to start can be restarted", async () => {
  await renderSaleScreen();
  await fireEvent(await screen.findByLabelText("Simulated barcode"), "error");
  await screen.findByText(/^The camera didn’t start/);

  await pressButton("Restart the camera");

  expect(screen.getByLabelText("Simulated barcode")).toBeVisible();
});

test("the torch button turns the torch on", async () => {
  await renderSaleScreen();

  await pressButton("Turn on the torch");

  expect(screen.getByTestId("scanner-torch-on")).toBeVisible();
});

describe("permission", () => {
  test("the scanner starts once the permission is granted", async () => {
    const device = createFakeDevice();
    device.camera.getPermission.mockResolvedValue("requestable");
    await renderSaleScreen(device);

    await pressButton("Turn on the camera");

    expect(await screen.findByLabelText("Simulated barcode")).toBeVisible();
  });

  test("a blocked permission offers Settings and typing", async () => {
    const device = createFakeDevice();
    device.camera.getPermission.mockResolvedValue("blocked");
    await renderSaleScreen(device);

    await pressButton("Open Settings");

    expect(device.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("button", { name: "Type the serial" })).toBeEnabled();
  });

  test("a permission granted in Settings applies on return to the app", async () => {
    const device = createFakeDevice();
    device.camera.getPermission.mockResolvedValueOnce("blocked");
    await renderSaleScreen(device);
    await screen.findByRole("button", { name: "Open Settings" });

    await act(() => emitAppState("background"));
    await act(() => emitAppState("active"));

    expect(await screen.findByLabelText("Simulated barcode")).toBeVisible();
  });
});
