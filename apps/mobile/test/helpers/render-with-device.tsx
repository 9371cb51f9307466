import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { DeviceContext } from "@/device/device-services";

import { createFakeDevice } from "./fake-device";

/** Renders one component with fake device services and without a router or session. */
export async function renderWithDevice(element: ReactElement, device = createFakeDevice()) {
  await render(element, {
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  return device;
}
