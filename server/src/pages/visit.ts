import { LANGUAGES, type Language } from "@pulse/domain/rules/languages";
import { readersLanguage } from "../services/language";

/** Who asks for which page. */
export interface Visit {
  language: Language;
  origin: string;
  path: string;
  /** A link to another page or into the app, which keeps the language if the reader has chosen one. */
  linkTo(path: string): string;
}

interface Request {
  url: string;
  origin: string;
  headers: { "accept-language"?: string };
}

export function visitOf({ url, origin, headers }: Request): Visit {
  const [path, query] = url.split("?");
  // Punctuation may have been pasted with the link.
  const asked = new URLSearchParams(query).get("lang")?.slice(0, 2);
  const chosen = LANGUAGES.find((language) => language === asked);
  return {
    language: chosen ?? readersLanguage(headers["accept-language"]),
    origin,
    path: path!,
    linkTo: (to) => (chosen ? `${to}${to.includes("?") ? "&" : "?"}lang=${chosen}` : to),
  };
}
