import { fireEvent, render, screen } from "@testing-library/react-native";
import { PermissionStatus } from "expo";
import { Camera } from "expo-camera";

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

test("reports the text of a scanned barcode", async () => {
  const onScan = jest.fn();
  await render(<BarcodeScanner isTorchOn={false} onScan={onScan} onError={jest.fn()} />);

  await fireEvent(screen.getByTestId("camera"), "barcodeScanned", { data: "270100044191" });

  expect(onScan).toHaveBeenCalledWith("270100044191");
});

test("turns the torch on", async () => {
  await render(<BarcodeScanner isTorchOn onScan={jest.fn()} onError={jest.fn()} />);

  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
});

test("reports a camera that cannot start", async () => {
  const onError = jest.fn();
  await render(<BarcodeScanner isTorchOn={false} onScan={jest.fn()} onError={onError} />);

  await fireEvent(screen.getByTestId("camera"), "mountError", { message: "In use" });

  expect(onError).toHaveBeenCalledTimes(1);
});
