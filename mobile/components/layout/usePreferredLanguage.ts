import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { Platform } from "react-native";
import { usePreferences } from "@/data/hooks";
import { i18n, spokenLanguage } from "@/i18n";
import { pageLanguage } from "@/platform/pageLanguage";

/** Keeps the app in the language that the user chose, here or on a shared page, or else in the device's. */
export function usePreferredLanguage(): void {
  const chosen = usePreferences(({ language }) => language);
  const locales = useLocales();
  const language = chosen ?? pageLanguage() ?? spokenLanguage(locales);
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);
}
