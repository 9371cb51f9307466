import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenCapture } from "@/device/device-services";

const APP_SWITCHER_KEY = "appSwitcher";
const MAX_BLUR_INTENSITY = 1;

// Android hides an app's preview only with FLAG_SECURE, which also blocks screenshots.
export const screenCapture: ScreenCapture = {
  block: preventScreenCaptureAsync,
  allow: allowScreenCaptureAsync,
  hideAppPreview: () =>
    Platform.OS === "ios"
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(APP_SWITCHER_KEY),
  showAppPreview: () =>
    Platform.OS === "ios"
      ? disableAppSwitcherProtectionAsync()
      : allowScreenCaptureAsync(APP_SWITCHER_KEY),
};
