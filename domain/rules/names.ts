import type { LengthRange } from "./limits";

/** The words of a name without case or diacritics. I, İ, ı and i are one letter. */
export function foldWords(name: string): string[] {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’‘ʼ`]/gu, "")
    .replace(/ı/g, "i")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** The form in which names are compared, by search, duplicate checks and import. Never shown. */
export function foldName(name: string): string {
  return foldWords(name).join("");
}

/** The form in which people's text is stored. */
export function tidyText(text: string): string {
  return text.normalize("NFC").trim();
}

/** Lengths count code points, so that an emoji is one character. */
export function fitsLength(text: string, { min, max }: LengthRange): boolean {
  const length = Array.from(tidyText(text)).length;
  return length >= min && length <= max;
}
