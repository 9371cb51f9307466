import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PermissionStatus } from "expo";
import { Camera } from "expo-camera";

import { emitAppState } from "@test/helpers/app-state";

import { BarcodeScanner, camera } from "./camera";

jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props: object) => <View testID="camera" {...props} />,
  };
});

function buildResponse(status: PermissionStatus, canAskAgain: boolean) {
  const granted = status === PermissionStatus.GRANTED;
  return { status, granted, canAskAgain, expires: "never" } as const;
}

test.each([
  [PermissionStatus.GRANTED, true, "granted"],
  [PermissionStatus.UNDETERMINED, true, "requestable"],
  [PermissionStatus.DENIED, true, "requestable"],
  [PermissionStatus.DENIED, false, "blocked"],
])("status %s with canAskAgain=%s is %s", async (status, canAskAgain, expectedPermission) => {
  const response = buildResponse(status, canAskAgain);
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedPermission);
});

test("returns the result of the permission prompt", async () => {
  const response = buildResponse(PermissionStatus.GRANTED, true);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe("granted");
});

describe("BarcodeScanner", () => {
  beforeEach(() => jest.useFakeTimers());

  async function renderScanner({ isTorchOn = false } = {}) {
    const handlers = { onScan: jest.fn(), onError: jest.fn() };
    await render(<BarcodeScanner barcodeTypes={["code128"]} isTorchOn={isTorchOn} {...handlers} />);
    const layout = { x: 0, y: 0, width: 320, height: 400 };
    await emitCameraEvent("layout", { nativeEvent: { layout } });
    return handlers;
  }

  function emitCameraEvent(eventName: string, payload?: object) {
    return fireEvent(screen.getByTestId("camera"), eventName, payload);
  }

  test("reports a barcode's center in fractions of the preview", async () => {
    const { onScan } = await renderScanner();
    const cornerPoints = [
      { x: 60, y: 80 },
      { x: 260, y: 80 },
      { x: 260, y: 120 },
      { x: 60, y: 120 },
    ];

    await emitCameraEvent("barcodeScanned", { data: "270100044191", cornerPoints });

    expect(onScan).toHaveBeenCalledWith({ text: "270100044191", center: { x: 0.5, y: 0.25 } });
  });

  test("ignores a barcode without a position", async () => {
    const { onScan } = await renderScanner();

    await emitCameraEvent("barcodeScanned", { data: "270100044191", cornerPoints: [] });

    expect(onScan).not.toHaveBeenCalled();
  });

  test("turns the torch on", async () => {
    await renderScanner({ isTorchOn: true });

    expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
  });

  test("reports a camera that cannot start", async () => {
    const { onError } = await renderScanner();

    await emitCameraEvent("mountError", { message: "In use" });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("reports a camera that is not ready after six seconds", async () => {
    const { onError } = await renderScanner();

    jest.advanceTimersByTime(6000);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("a ready camera does not time out", async () => {
    const { onError } = await renderScanner();
    await emitCameraEvent("cameraReady");

    jest.advanceTimersByTime(6000);

    expect(onError).not.toHaveBeenCalled();
  });

  test("reports a camera that became busy while the app was in the background", async () => {
    const { onError } = await renderScanner();
    await emitCameraEvent("cameraReady");

    await act(() => emitAppState("background"));
    await act(() => emitAppState("active"));
    jest.advanceTimersByTime(6000);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
