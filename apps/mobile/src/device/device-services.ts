import { type ComponentType, createContext, use } from "react";

import type { IconName } from "@/lib/ui/icons";

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Resolves to true once per installation. iOS keeps the items of an uninstalled app. */
  registerInstallation(): Promise<boolean>;
}

export interface Biometrics {
  /** Whether a fingerprint or face is enrolled. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
}

/** `requestable`: the system prompt can be shown. `blocked`: only Settings can grant access. */
export type CameraPermission = "granted" | "requestable" | "blocked";

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
}

export interface Barcode {
  text: string;
  /** In fractions of the preview's width and height, from its top left corner. */
  center: { x: number; y: number };
}

export interface BarcodeScannerProps {
  barcodeTypes: readonly ("code128" | "qr")[];
  isTorchOn: boolean;
  /** Called repeatedly for as long as a barcode is in view. No event reports that it has left. */
  onScan(barcode: Barcode): void;
  /** Called if the camera cannot start, as when another app is using it. */
  onError(): void;
}

/** Dates are calendar dates in the format YYYY-MM-DD. */
export interface DateFieldProps {
  label: string;
  value: string;
  error?: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange(date: string): void;
}

export const PHOTO_BOUNDS = { maxWidth: 1600, maxHeight: 1600 };

/** A JPEG image within `PHOTO_BOUNDS`. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface Photos {
  /** Resolves to null if the user cancels. */
  pickPhoto(): Promise<Photo | null>;
  /** Returns the photo that was picked after Android terminated the app, if there is one. */
  getPendingPhoto(): Promise<Photo | null>;
  /** Returns a value for `FormData.append`, or null if the system has deleted the file. */
  readPhoto(uri: string): Promise<Blob | null>;
  /** Deletes the app's copies of every picked photo. */
  deletePhotos(): Promise<void>;
}

export interface FileName {
  baseName: string;
  format: "csv" | "pdf" | "png";
}

export interface LocalFile extends FileName {
  uri: string;
}

/** On iOS, a share's promise does not show whether its dialog is still open, so never block on it. */
export interface Sharing {
  saveFile(name: FileName, bytes: Uint8Array<ArrayBuffer>): Promise<LocalFile>;
  printPdf(baseName: string, html: string): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes every file that `saveFile` and `printPdf` have written. */
  deleteFiles(): Promise<void>;
}

interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<unknown>;
}

/** Capture stays blocked until every key that blocked it has been allowed again. */
export interface ScreenCapture {
  block(key: string): Promise<void>;
  allow(key: string): Promise<void>;
  /** Hides the app's content in the app switcher. */
  hideAppPreview(): Promise<void>;
  showAppPreview(): Promise<void>;
}

export type HapticKind = "selection" | "success" | "error";

export interface TabItem {
  routeName: string;
  label: string;
  icon: IconName;
  badge?: string;
}

export interface TabsProps {
  tabs: TabItem[];
}

/** Everything that needs a phone. The entry point passes an implementation to `Root`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  camera: Camera;
  photos: Photos;
  sharing: Sharing;
  clipboard: Clipboard;
  screenCapture: ScreenCapture;
  playHaptic(kind: HapticKind): void;
  openSettings(): Promise<void>;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  /** Fills its parent. Mount it only while the camera permission is granted. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  DateField: ComponentType<DateFieldProps>;
  Tabs: ComponentType<TabsProps>;
}

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice must be called inside DeviceContext");
  return device;
}
