const SHOWN_LENGTH = 60;

/** What a decoder leaves for a letter that it could not read. */
export const LOST_LETTER = "\uFFFD";

/** Without what a terminal would obey. */
export const printable = (text: string): string =>
  text.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, LOST_LETTER);

/** A value from the file, fit for one line of a terminal. */
export function quoted(value: string): string {
  const shown = value.length > SHOWN_LENGTH ? `${value.slice(0, SHOWN_LENGTH)}…` : value;
  return `"${printable(shown)}"`;
}
