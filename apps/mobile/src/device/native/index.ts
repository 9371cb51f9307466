import { getStringAsync, setStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";

import type { DeviceServices } from "@/device/device-services";

import { biometrics } from "./biometrics";
import { BarcodeScanner, camera } from "./camera";
import { DateField } from "./date-field";
import { playHaptic } from "./haptics";
import { photos } from "./photos";
import { screenCapture } from "./screen-capture";
import { secureStorage } from "./secure-storage";
import { sharing } from "./sharing";
import { Tabs } from "./tabs";

export const nativeDevice: DeviceServices = {
  secureStorage,
  biometrics,
  camera,
  photos,
  sharing,
  clipboard: { getText: getStringAsync, setText: setStringAsync },
  screenCapture,
  playHaptic,
  openSettings,
  openUrl: openURL,
  BarcodeScanner,
  DateField,
  Tabs,
};
