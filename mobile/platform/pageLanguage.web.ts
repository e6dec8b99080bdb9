import { LANGUAGES, type Language } from "@pulse/domain/rules/languages";

const KEY = "pulse/page-language";
/** Read before navigation rewrites the address. */
const linked = new URLSearchParams(location.search).get("lang");

function remembered(): string | null {
  try {
    if (linked) sessionStorage.setItem(KEY, linked);
    return sessionStorage.getItem(KEY);
  } catch {
    return linked;
  }
}

/** The language of the shared page that led into the app, for as long as the tab lives. */
export const pageLanguage = (): Language | undefined =>
  LANGUAGES.find((language) => language === remembered());
