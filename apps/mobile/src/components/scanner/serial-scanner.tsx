import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useDevice } from "@/device/device-services";
import { useCameraPermission } from "@/device/use-camera-permission";
import { parseSerial } from "@/lib/formats/card-numbers";
import { createScanFilter } from "@/lib/scanner/scan-filter";
import { ColorSchemeContext, radii, spacing, useTheme } from "@/lib/ui/theme";

interface ViewfinderProps {
  isPaused?: boolean;
  /** Called once each time a card's barcode enters the view. */
  onSerial(serial: string): void;
}

export function SerialScanner({ style, ...props }: ViewfinderProps & Pick<ViewProps, "style">) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const { permission, requestPermission } = useCameraPermission();
  return (
    <ColorSchemeContext value="dark">
      <Card style={[styles.scanner, style]}>
        {permission === "granted" && <Viewfinder {...props} />}
        {permission === "requestable" && (
          <EmptyState
            icon="camera"
            tone="accent"
            message={t("scanner.permissionRequestable")}
            action={{ label: t("scanner.requestPermission"), onPress: requestPermission }}
          />
        )}
        {permission === "blocked" && (
          <EmptyState
            icon="camera"
            tone="warning"
            message={t("scanner.permissionBlocked")}
            action={{ label: t("common.openSettings"), onPress: openSettings }}
          />
        )}
      </Card>
    </ColorSchemeContext>
  );
}

function Viewfinder({ isPaused = false, onSerial }: ViewfinderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BarcodeScanner, playHaptic } = useDevice();
  const [isNewScan] = useState(createScanFilter);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [warning, setWarning] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(warning);

  function handleScan(barcode: string) {
    if (!isNewScan(barcode, isPaused)) return;
    const serial = parseSerial(barcode).value;
    setWarning(serial ? undefined : t("scanner.unknownBarcode"));
    if (!serial) return;
    playHaptic("selection");
    onSerial(serial);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera"
        tone="warning"
        message={t("scanner.startFailed")}
        action={{ label: t("scanner.restart"), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <>
      <BarcodeScanner
        barcodeType="code128"
        isTorchOn={isTorchOn}
        onScan={({ text }) => handleScan(text)}
        onError={() => setHasFailed(true)}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={[styles.frame, { borderColor: warning ? colors.warning : colors.accent }]} />
        {warning && (
          <View style={[styles.warning, { backgroundColor: colors.warningSurface }]}>
            <Text variant="label" color="warning" align="center">
              {warning}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.torch}>
        <IconButton
          icon="torch"
          label={isTorchOn ? t("scanner.torchOff") : t("scanner.torchOn")}
          variant={isTorchOn ? "primary" : "surface"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scanner: { minHeight: 200, paddingVertical: 0, overflow: "hidden" },
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  frame: { width: "74%", height: "44%", maxHeight: 160, borderWidth: 3, borderRadius: radii.card },
  warning: {
    position: "absolute",
    top: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.banner,
  },
  torch: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
