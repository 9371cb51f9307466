import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { type Barcode, useDevice } from "@/device/device-services";
import { parseCardPin, parseSerial } from "@/lib/formats/card-numbers";
import { queryKeys } from "@/lib/queries/keys";
import { createFrameReader, createPanelDetector, type FrameSize } from "@/lib/scanner/frame-reader";
import {
  ColorSchemeContext,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from "@/lib/ui/theme";

// At `minHeight`, a warning at its largest font scale fits above `frame`.
const CARD_CODES = {
  serial: {
    barcodeTypes: ["code128"],
    frame: { width: 0.8, height: 0.4 },
    minHeight: 200,
    parseText: parseSerial,
  },
  // The serial's barcode is read too, to recognize a card whose panel is not scratched.
  pin: {
    barcodeTypes: ["qr", "code128"],
    frame: { width: 0.5, height: 0.6 },
    minHeight: 240,
    parseText: parseCardPin,
  },
} as const;

interface ViewfinderProps {
  /** The serial's barcode, or the QR code under the scratch panel. Read only at mount. */
  code: keyof typeof CARD_CODES;
  isPaused?: boolean;
  /** Called once each time a card enters the frame. */
  onScan(digits: string): void;
  /** Called when the frame holds an unknown barcode or several barcodes. */
  onReject?(): void;
}

/** Reads the permission again whenever the app returns to the foreground, as from Settings. */
function useCameraPermission() {
  const { camera } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => camera.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission() {
    queryClient.setQueryData(queryKeys.cameraPermission, await camera.requestPermission());
  }

  return { permission, requestPermission };
}

/** Reads the one card in its frame, and handles the camera's permission and failures. */
export function CardScanner({ style, ...props }: ViewfinderProps & Pick<ViewProps, "style">) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const { permission, requestPermission } = useCameraPermission();
  return (
    <ColorSchemeContext value="dark">
      <Card style={[styles.scanner, { minHeight: CARD_CODES[props.code].minHeight }, style]}>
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
            message={t("scanner.permissionBlocked", { field: t(`scanner.fields.${props.code}`) })}
            action={{ label: t("common.openSettings"), onPress: openSettings }}
          />
        )}
      </Card>
    </ColorSchemeContext>
  );
}

function Viewfinder({ code, isPaused = false, onScan, onReject }: ViewfinderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BarcodeScanner, playHaptic } = useDevice();
  const { barcodeTypes, frame, parseText } = CARD_CODES[code];
  const [readBarcode] = useState(() => createFrameReader(frame));
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [warning, setWarning] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const [isPanelCovered] = useState(createPanelDetector);
  useAnnouncement(warning);

  function handleScan(barcode: Barcode) {
    const isUnexpectedSerial = code === "pin" && parseSerial(barcode.text).value !== undefined;
    if (isPanelCovered(isUnexpectedSerial)) setWarning(t("scanner.panelNotScratched"));
    const change = isPaused || isUnexpectedSerial ? undefined : readBarcode(barcode);
    if (!change) return;
    const digits = change.kind === "single" ? parseText(change.text).value : undefined;
    if (digits) {
      setWarning(undefined);
      playHaptic("selection");
      onScan(digits);
    } else {
      setWarning(
        t(change.kind === "single" ? "scanner.unknownBarcode" : "scanner.multipleBarcodes"),
      );
      onReject?.();
    }
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera"
        tone="warning"
        message={t("scanner.startFailed", { field: t(`scanner.fields.${code}`) })}
        action={{ label: t("scanner.restart"), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <>
      <BarcodeScanner
        barcodeTypes={barcodeTypes}
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onError={() => setHasFailed(true)}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Frame size={frame} borderColor={warning ? colors.warning : colors.accent} />
        {warning && (
          <View
            testID="scanner-warning"
            style={[styles.warning, { backgroundColor: colors.warningSurface }]}
          >
            <Text
              variant="label"
              color="warning"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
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

/** Its outline dims the rest of the preview, where barcodes are ignored. */
function Frame({ size, borderColor }: { size: FrameSize; borderColor: string }) {
  const dimensions = { width: `${size.width * 100}%`, height: `${size.height * 100}%` } as const;
  return <View testID="scanner-frame" style={[styles.frame, dimensions, { borderColor }]} />;
}

const styles = StyleSheet.create({
  scanner: { paddingVertical: 0, overflow: "hidden" },
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  frame: {
    borderWidth: 3,
    borderRadius: radii.card,
    outlineStyle: "solid",
    outlineWidth: 400,
    outlineColor: "rgba(0, 0, 0, 0.4)",
  },
  warning: {
    position: "absolute",
    top: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.banner,
  },
  torch: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
