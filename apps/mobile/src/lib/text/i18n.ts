import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
