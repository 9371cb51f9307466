import {
  type BarcodeScanningResult,
  Camera as ExpoCamera,
  CameraView,
  type PermissionResponse,
} from "expo-camera";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState, type LayoutRectangle, StyleSheet } from "react-native";

import type { BarcodeScannerProps, Camera, CameraPermission } from "@/device/device-services";

const START_TIMEOUT_MS = 6000;

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toCameraPermission),
};

/** Restarts the camera on each return from the background, where another app may have taken it. */
export function BarcodeScanner(props: BarcodeScannerProps) {
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      setIsInBackground(state === "background"),
    );
    return () => subscription.remove();
  }, []);

  return isInBackground ? null : <CameraPreview {...props} />;
}

function CameraPreview({ barcodeTypes, isTorchOn, onScan, onError }: BarcodeScannerProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [isReady, setIsReady] = useState(false);
  const reportTimeout = useEffectEvent(onError);

  // Android waits for a busy camera indefinitely and emits no event.
  useEffect(() => {
    if (isReady) return;
    const timeout = setTimeout(() => reportTimeout(), START_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isReady]);

  // On both platforms cornerPoints are in this view's layout units, but their order differs.
  function reportBarcode({ data, cornerPoints }: BarcodeScanningResult) {
    if (!layout || cornerPoints.length === 0) return;
    const getMean = (axis: "x" | "y") =>
      cornerPoints.reduce((sum, point) => sum + point[axis], 0) / cornerPoints.length;
    const center = { x: getMean("x") / layout.width, y: getMean("y") / layout.height };
    onScan({ text: data, center });
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [...barcodeTypes] }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onBarcodeScanned={reportBarcode}
      onCameraReady={() => setIsReady(true)}
      onMountError={onError}
    />
  );
}
