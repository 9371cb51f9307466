import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "ng.kaadi.app";
const BRAND_COLOR = "#0A412F";
const CAMERA_PERMISSION_TEXT = "Kaadi uses the camera to scan the barcode on a scratch card.";
const FACE_ID_PERMISSION_TEXT = "Kaadi uses Face ID to show your balance.";

const URL_VARIABLES = [
  "KAADI_API_URL",
  "KAADI_PRIVACY_URL",
  "KAADI_TERMS_URL",
  "KAADI_APP_STORE_URL",
];
// The largest versionCode that Google Play accepts.
const MAX_BUILD_NUMBER = 2_100_000_000;

function validateReleaseEnvironment(environment: NodeJS.ProcessEnv): void {
  for (const name of URL_VARIABLES) {
    const url = environment[name] ?? "";
    if (!url.startsWith("https://")) {
      throw new Error(`${name} must start with https:// in a release build, got "${url}"`);
    }
  }
  for (const name of ["KAADI_SUPPORT_PHONE", "KAADI_SUPPORT_EMAIL", "KAADI_BUILD_NUMBER"]) {
    if (!environment[name]) throw new Error(`${name} must be set in a release build`);
  }
}

function parseBuildNumber(text: string): number {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_BUILD_NUMBER) {
    throw new Error(
      `KAADI_BUILD_NUMBER must be an integer from 1 to ${MAX_BUILD_NUMBER}, got "${text}"`,
    );
  }
  return Number(text);
}

export default function createExpoConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV to "production" whenever it bundles a release.
  if (process.env.NODE_ENV === "production") validateReleaseEnvironment(process.env);
  const buildNumber = parseBuildNumber(process.env.KAADI_BUILD_NUMBER ?? "1");

  return {
    name: "Kaadi",
    slug: "kaadi",
    scheme: "kaadi",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: "#0A6B4A",
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        // Required by "Save Image" in the share dialog.
        NSPhotoLibraryAddUsageDescription: "Kaadi saves the receipt you choose to your photos.",
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: buildNumber,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon-foreground.png",
        monochromeImage: "./assets/adaptive-icon-foreground.png",
        backgroundImage: "./assets/adaptive-icon-background.png",
      },
      // Libraries declare these, and the app uses none. DETECT_SCREEN_CAPTURE must stay:
      // expo-screen-capture registers a callback that requires it on Android 14 and later.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.READ_MEDIA_IMAGES",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: BRAND_COLOR },
      ],
      [
        "expo-camera",
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: "Kaadi attaches the photo you choose to your support message.",
          cameraPermission: CAMERA_PERMISSION_TEXT,
          microphonePermission: false,
        },
      ],
      ["expo-local-authentication", { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
      ["expo-secure-store", { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
      "@react-native-community/datetimepicker",
      "expo-font",
      "expo-image",
      "expo-status-bar",
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: {
      apiUrl: process.env.KAADI_API_URL,
      supportPhone: process.env.KAADI_SUPPORT_PHONE,
      supportEmail: process.env.KAADI_SUPPORT_EMAIL,
      privacyUrl: process.env.KAADI_PRIVACY_URL,
      termsUrl: process.env.KAADI_TERMS_URL,
      appStoreUrl: process.env.KAADI_APP_STORE_URL,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    },
  };
}
