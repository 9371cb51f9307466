import { Camera as ExpoCamera, CameraView, type PermissionResponse } from "expo-camera";
import { StyleSheet } from "react-native";

import type { BarcodeScannerProps, Camera, CameraPermission } from "@/device/device-services";

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toCameraPermission),
};

export function BarcodeScanner({ isTorchOn, onScan, onError }: BarcodeScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["code128"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}
