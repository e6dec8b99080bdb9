import { LANGUAGES, type Language } from "@pulse/domain/rules/languages";
import Negotiator from "negotiator";

export type { Language };

export function readersLanguage(acceptLanguage: string | undefined): Language {
  const negotiator = new Negotiator({ headers: { "accept-language": acceptLanguage } });
  return (negotiator.language([...LANGUAGES]) as Language | undefined) ?? LANGUAGES[0];
}
