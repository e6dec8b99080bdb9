import Negotiator from "negotiator";

/** Of the mails and pages that the server words itself. The first is for readers of neither. */
const LANGUAGES = ["en", "tr"] as const;
export type Language = (typeof LANGUAGES)[number];

export function readersLanguage(acceptLanguage: string | undefined): Language {
  const negotiator = new Negotiator({ headers: { "accept-language": acceptLanguage } });
  return (negotiator.language([...LANGUAGES]) as Language | undefined) ?? LANGUAGES[0];
}
