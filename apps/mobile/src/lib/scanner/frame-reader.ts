import type { Barcode } from "@/device/device-services";

// expo-camera repeats an unchanged result every 500 ms.
const OUT_OF_VIEW_TIMEOUT_MS = 1000;
// A scratched card shows both codes, so its serial is ignored for this long after its QR code.
const SERIAL_IGNORE_DURATION_MS = 3000;

/** A rectangle at the center of the preview, in fractions of the preview's width and height. */
export interface FrameSize {
  width: number;
  height: number;
}

export type FrameChange = { kind: "single"; text: string } | { kind: "multiple" };

function isInFrame({ center }: Barcode, frame: FrameSize): boolean {
  return (
    Math.abs(center.x - 0.5) <= frame.width / 2 && Math.abs(center.y - 0.5) <= frame.height / 2
  );
}

/**
 * The camera reports one barcode per event, so two barcodes in the frame alternate. One change is a
 * replaced card, and two changes are a card that passed through the frame.
 */
function isAlternating(texts: string[]): boolean {
  const runs = texts.filter((text, index) => text !== texts[index - 1]);
  return runs.length - new Set(runs).size >= 2;
}

/** Returns a function that takes each camera event and returns how the frame's content changed. */
export function createFrameReader(frame: FrameSize): (barcode: Barcode) => FrameChange | undefined {
  let recentScans: { text: string; scannedAt: number }[] = [];
  let hadMultiple = false;

  return (barcode) => {
    if (!isInFrame(barcode, frame)) return undefined;
    const now = Date.now();
    recentScans = recentScans.filter(({ scannedAt }) => now - scannedAt < OUT_OF_VIEW_TIMEOUT_MS);
    const previousText = recentScans.at(-1)?.text;
    recentScans.push({ text: barcode.text, scannedAt: now });

    const hasMultiple = isAlternating(recentScans.map(({ text }) => text));
    const isChanged = hasMultiple ? !hadMultiple : hadMultiple || barcode.text !== previousText;
    hadMultiple = hasMultiple;
    if (!isChanged) return undefined;
    return hasMultiple ? { kind: "multiple" } : { kind: "single", text: barcode.text };
  };
}

/** Returns a function that takes each camera event and returns whether only a serial is in view. */
export function createPanelDetector(): (isSerial: boolean) => boolean {
  let lastQrCodeTime = 0;

  return (isSerial) => {
    if (!isSerial) lastQrCodeTime = Date.now();
    return Date.now() - lastQrCodeTime > SERIAL_IGNORE_DURATION_MS;
  };
}
