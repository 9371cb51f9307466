import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";

const config: ExpoConfig = {
  name: "Kaadi",
  slug: "kaadi-preview",
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../assets/icon.png" },
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.KAADI_API_URL,
    supportPhone: process.env.KAADI_SUPPORT_PHONE ?? "+2348000000000",
    supportEmail: process.env.KAADI_SUPPORT_EMAIL ?? "support@kaadi.test",
    privacyUrl: process.env.KAADI_PRIVACY_URL ?? "https://kaadi.test/privacy",
    termsUrl: process.env.KAADI_TERMS_URL ?? "https://kaadi.test/terms",
    appStoreUrl: "https://kaadi.test/app-store",
    playStoreUrl: "https://kaadi.test/play-store",
  },
};

export default config;
