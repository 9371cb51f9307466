import { getStringAsync, setStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";

import { nativeDevice } from ".";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-clipboard");
jest.mock("expo-linking");
jest.mock("expo-screen-capture");

test("reads the clipboard", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("1234 5678");

  expect(await nativeDevice.clipboard.getText()).toBe("1234 5678");
});

test("writes to the clipboard", async () => {
  await nativeDevice.clipboard.setText("KD-7Q4M-X2PA");

  expect(setStringAsync).toHaveBeenCalledWith("KD-7Q4M-X2PA");
});

test("blocks screen capture under the caller's key", async () => {
  await nativeDevice.screenCapture.block("pin");

  expect(preventScreenCaptureAsync).toHaveBeenCalledWith("pin");
});

test("allows screen capture under the caller's key", async () => {
  await nativeDevice.screenCapture.allow("pin");

  expect(allowScreenCaptureAsync).toHaveBeenCalledWith("pin");
});

test("opens the app's page in Settings", async () => {
  await nativeDevice.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("opens a URL in the app that handles it", async () => {
  await nativeDevice.openUrl("tel:+2348000000000");

  expect(openURL).toHaveBeenCalledWith("tel:+2348000000000");
});
