import Constants from "expo-constants";
import { Platform } from "react-native";

function getRequiredExtra(key: string, variableName: string): string {
  const value: unknown = Constants.expoConfig?.extra?.[key];
  if (typeof value !== "string" || value === "") {
    throw new Error(`extra.${key} is missing from the app config; set ${variableName}`);
  }
  return value;
}

/** Build-time settings; app.config.ts reads them from the environment. */
export const appConfig = {
  apiUrl: getRequiredExtra("apiUrl", "KAADI_API_URL").replace(/\/$/, ""),
  supportPhone: getRequiredExtra("supportPhone", "KAADI_SUPPORT_PHONE"),
  supportEmail: getRequiredExtra("supportEmail", "KAADI_SUPPORT_EMAIL"),
  privacyUrl: getRequiredExtra("privacyUrl", "KAADI_PRIVACY_URL"),
  termsUrl: getRequiredExtra("termsUrl", "KAADI_TERMS_URL"),
  storeUrl: getRequiredExtra(
    Platform.OS === "ios" ? "appStoreUrl" : "playStoreUrl",
    "KAADI_APP_STORE_URL",
  ),
  version: Constants.expoConfig?.version,
};
