import { Tabs as JsTabs } from "expo-router/js-tabs";
import { TextInput } from "react-native";

import { Field } from "@/components/ui/field";
import type {
  BarcodeScannerProps,
  CameraPermission,
  DateFieldProps,
  DeviceServices,
  FileName,
  LocalFile,
  Photo,
  TabsProps,
} from "@/device/device-services";

const PHOTO: Photo = { uri: "file:///photo.jpg", width: 800, height: 600 };

function BarcodeScanner({ isTorchOn, onScan }: BarcodeScannerProps) {
  return (
    <TextInput
      aria-label="Simulated barcode"
      testID={isTorchOn ? "scanner-torch-on" : "scanner-torch-off"}
      onChangeText={(text) => onScan({ text, center: { x: 0.5, y: 0.5 } })}
    />
  );
}

function DateField({ label, value, error, onChange }: DateFieldProps) {
  return (
    <Field label={label} error={error}>
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </Field>
  );
}

function Tabs({ tabs }: TabsProps) {
  return (
    <JsTabs screenOptions={{ headerShown: false, tabBarShowLabel: false }}>
      {tabs.map(({ routeName, label, badge }) => (
        <JsTabs.Screen
          key={routeName}
          name={routeName}
          options={{ tabBarAccessibilityLabel: `${label} tab`, tabBarBadge: badge }}
        />
      ))}
    </JsTabs>
  );
}

function buildLocalFile(name: FileName): LocalFile {
  return { ...name, uri: `file:///${name.baseName}.${name.format}` };
}

function createAsyncMock() {
  return jest.fn().mockResolvedValue(undefined);
}

/** In-memory device services. Every function is a Jest mock that a test can inspect or override. */
export function createFakeDevice() {
  const secureItems = new Map<string, string>();
  return {
    secureStorage: {
      getItem: jest.fn(async (key: string) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key: string) => void secureItems.delete(key)),
      registerInstallation: jest.fn(async (): Promise<boolean> => false),
    },
    biometrics: {
      isAvailable: jest.fn(async (): Promise<boolean> => true),
      authenticate: jest.fn(async (_promptMessage: string): Promise<boolean> => true),
    },
    camera: {
      getPermission: jest.fn(async (): Promise<CameraPermission> => "granted"),
      requestPermission: jest.fn(async (): Promise<CameraPermission> => "granted"),
    },
    photos: {
      pickPhoto: jest.fn(async (): Promise<Photo | null> => PHOTO),
      getPendingPhoto: jest.fn(async (): Promise<Photo | null> => null),
      readPhoto: jest.fn(async (_uri: string): Promise<Blob | null> => new Blob(["photo"])),
      deletePhotos: createAsyncMock(),
    },
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      deleteFiles: createAsyncMock(),
      saveFile: jest.fn(async (name: FileName, _bytes: Uint8Array) => buildLocalFile(name)),
      printPdf: jest.fn(async (baseName: string, _html: string) =>
        buildLocalFile({ baseName, format: "pdf" }),
      ),
    },
    clipboard: { getText: jest.fn(async () => ""), setText: createAsyncMock() },
    screenCapture: {
      block: createAsyncMock(),
      allow: createAsyncMock(),
      hideAppPreview: createAsyncMock(),
      showAppPreview: createAsyncMock(),
    },
    playHaptic: jest.fn(),
    openSettings: createAsyncMock(),
    openUrl: createAsyncMock(),
    BarcodeScanner,
    DateField,
    Tabs,
  } satisfies DeviceServices;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
