import { createInstance, type i18n } from "i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function createI18n(): Promise<i18n> {
  const instance = createInstance();
  // React Native renders strings as text, so HTML escaping would corrupt a rider's names.
  await instance.init({
    lng: "en",
    resources: { en: { translation: en } },
    interpolation: { escapeValue: false },
  });
  return instance;
}
