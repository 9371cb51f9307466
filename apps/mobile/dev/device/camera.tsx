import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import type { BarcodeScannerProps, Camera, CameraPermission } from "@/device/device-services";
import { typography } from "@/lib/ui/theme";

/** Set the localStorage item `preview.cameraPermission` to `blocked` to preview that state. */
async function getPermission(): Promise<CameraPermission> {
  return localStorage.getItem("preview.cameraPermission") === "blocked" ? "blocked" : "granted";
}

export const camera: Camera = { getPermission, requestPermission: getPermission };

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
