import Constants from "expo-constants";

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
  version: Constants.expoConfig?.version,
};
