import type { LengthRange } from "./limits";

/**
 * Normalizing sorts each run of accents in quadratic time. Unicode's remedy (UAX 15, stream-safe
 * text) breaks a run of over 30, which no language has, with a grapheme joiner.
 */
const LONG_RUN = /(?:(?!\u034F)[\p{M}\uFF9E\uFF9F]){30}(?=(?!\u034F)[\p{M}\uFF9E\uFF9F])/gu;

function normalize(text: string, form: "NFC" | "NFKD"): string {
  return (text.length > 30 ? text.replace(LONG_RUN, "$&\u034F") : text).normalize(form);
}

/** Not a space, a bare accent, a filler, a format character or a blank of Braille or music. */
const VISIBLE = /[^\s\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\uFFFC\u{1D159}]/u;

/** An import folds each name many times in a row. */
const latelyFolded = new Map<string, readonly string[]>();
const FOLDS_KEPT = 100;

/** The words of a name without case or diacritics. I, İ, ı and i are one letter. */
export function foldWords(name: string): readonly string[] {
  const known = latelyFolded.get(name);
  if (known) return known;
  const words = normalize(name, "NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’‘ʼ`]/gu, "")
    .replace(/ı/g, "i")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  if (latelyFolded.size >= FOLDS_KEPT) latelyFolded.clear();
  latelyFolded.set(name, words);
  return words;
}

/** The form in which names are compared, by search, duplicate checks and import. Never shown. */
export function foldName(name: string): string {
  return foldWords(name).join("");
}

const hasTurkishLetters = (name: string): boolean => /[çğıİöşü]/iu.test(name);

/** Of one name's spellings, the commonest that has Turkish letters. Of equals, the first. */
export function bestSpelling(uses: readonly string[]): string {
  const turkish = uses.filter(hasTurkishLetters);
  const counts = new Map<string, number>();
  for (const use of turkish.length > 0 ? turkish : uses)
    counts.set(use, (counts.get(use) ?? 0) + 1);
  return [...counts].reduce((best, next) => (next[1] > best[1] ? next : best))[0];
}

/** The best spelling of each of these names, by its folded form. */
export function bestSpellings(uses: readonly string[]): Map<string, string> {
  const alike = new Map<string, string[]>();
  for (const use of uses) {
    const folded = foldName(use);
    if (!alike.has(folded)) alike.set(folded, []);
    alike.get(folded)!.push(use);
  }
  return new Map([...alike].map(([folded, spellings]) => [folded, bestSpelling(spellings)]));
}

/**
 * Marks that turn the text around them back to front, and code points that are no characters. They
 * come along unseen with what is pasted, so they are dropped and not refused.
 */
const NO_TEXT = /[\p{Bidi_Control}\p{Noncharacter_Code_Point}]/gu;

/** The form in which people's text is stored. Text that shows nothing is empty. */
export function tidyText(text: string): string {
  const plain = text.replace(NO_TEXT, "");
  return VISIBLE.test(plain) ? normalize(plain, "NFC").trim() : "";
}

/** Lengths count code points, so that an emoji is one character. */
export function fitsLength(text: string, { min, max }: LengthRange): boolean {
  const length = Array.from(tidyText(text)).length;
  return length >= min && length <= max;
}
