import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import type { BarcodeScannerProps, Camera, CameraPermission } from "@/device/device-services";
import { typography } from "@/lib/ui/theme";

/** Set this localStorage item to `blocked` or `requestable` to preview that state. */
const PERMISSION_KEY = "preview.cameraPermission";

async function getPermission(): Promise<CameraPermission> {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === "blocked" || permission === "requestable" ? permission : "granted";
}

async function requestPermission(): Promise<CameraPermission> {
  if ((await getPermission()) === "requestable") localStorage.removeItem(PERMISSION_KEY);
  return getPermission();
}

export const camera: Camera = { getPermission, requestPermission };

/**
 * Enter reports the typed text as a barcode in the frame. "A,B" reports two barcodes, and "error" a
 * camera failure.
 */
export function BarcodeScanner({ isTorchOn, onScan, onError }: BarcodeScannerProps) {
  const [barcode, setBarcode] = useState("");

  function reportTwoImages() {
    const texts = barcode.split(",");
    for (const text of [...texts, ...texts]) onScan({ text, center: { x: 0.5, y: 0.5 } });
  }

  return (
    <TextInput
      aria-label="Simulated barcode"
      placeholder="Type a barcode, press Enter"
      placeholderTextColor="#C4CAC8"
      allowFontScaling={false}
      value={barcode}
      onChangeText={setBarcode}
      onSubmitEditing={() => {
        if (barcode === "error") onError();
        else reportTwoImages();
        setBarcode("");
      }}
      style={[
        StyleSheet.absoluteFill,
        styles.input,
        { backgroundImage: `radial-gradient(${isTorchOn ? "#5C635D" : "#454A46"}, #323532)` },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.detail, color: "#FFFFFF", textAlign: "center" },
});
