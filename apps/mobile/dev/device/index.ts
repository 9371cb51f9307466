import { getStringAsync, setStringAsync } from "expo-clipboard";

import type { DeviceServices } from "@/device/device-services";

import { BarcodeScanner, camera } from "./camera";
import { DateField } from "./date-field";
import { photos } from "./photos";
import { sharing } from "./sharing";
import { Tabs } from "./tabs";

async function doNothing(): Promise<void> {}

/** Browser stand-ins for the services that need a phone. */
export const browserDevice: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
    registerInstallation: async () => false,
  },
  biometrics: {
    isAvailable: async () => true,
    authenticate: async (promptMessage) => window.confirm(promptMessage),
  },
  camera,
  photos,
  sharing,
  clipboard: { getText: getStringAsync, setText: setStringAsync },
  screenCapture: {
    block: doNothing,
    allow: doNothing,
    hideAppPreview: doNothing,
    showAppPreview: doNothing,
  },
  playHaptic: doNothing,
  openSettings: doNothing,
  openUrl: async (url) => window.open(url),
  BarcodeScanner,
  DateField,
  Tabs,
};
