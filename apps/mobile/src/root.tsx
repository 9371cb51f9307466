import "@/lib/text/i18n";

import { ExpoRoot } from "expo-router";

import { DeviceContext, type DeviceServices } from "@/device/device-services";

const routes = require.context("./app");

export function Root({ device }: { device: DeviceServices }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
