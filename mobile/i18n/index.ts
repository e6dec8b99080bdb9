import "intl-pluralrules";
import { LANGUAGES, type Language } from "@pulse/domain/rules/languages";
import { getLocales, type Locale } from "expo-localization";
import { createInstance } from "i18next";
import { useSyncExternalStore } from "react";
import { initReactI18next } from "react-i18next";
import { features } from "./features";

export { LANGUAGES, type Language };

/** The first of the device's languages that the app speaks. */
export function spokenLanguage(locales: readonly Locale[]): Language {
  const spoken = locales.map(({ languageCode }) => LANGUAGES.find((l) => l === languageCode));
  return spoken.find(Boolean) ?? "en";
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: spokenLanguage(getLocales()),
  fallbackLng: "en",
  resources: {},
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

/** Makes `t("<feature>.<key>")` work. Parts that load on demand call it for their own strings. */
export function addStrings(feature: string, strings: Record<Language, object>): void {
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, "translation", { [feature]: strings[language] }, true, true);
  }
}

for (const [feature, strings] of Object.entries(features)) addStrings(feature, strings);

export const presentLanguage = (): Language => (i18n.language === "tr" ? "tr" : "en");

function watchLanguage(onChange: () => void): () => void {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

/** Not by `useTranslation`, which copies the whole instance for each component that calls it. */
export const useLanguage = (): Language => useSyncExternalStore(watchLanguage, presentLanguage);
