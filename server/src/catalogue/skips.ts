import type { SourceRow } from "./rows/fields";

/** The kinds of rows that an import leaves out, as its summary names them. */
export const SKIP_KINDS = {
  no_name: "no name",
  no_own_name: "no name of its own",
  closed: "closed",
  not_public: "not open to the public",
  not_food: "no place to eat or drink",
  unplaced: "no category found",
  unknown_category: "unknown category",
  location: "city or coordinates",
  invalid: "unusable value",
  duplicate: "repeated in the file",
} as const;

export type SkipKind = keyof typeof SKIP_KINDS;

/** How the reason of a repeated row begins. */
export const DUPLICATE = "duplicate:";

export interface Skip {
  source: SourceRow;
  kind: SkipKind;
  reason: string;
}

const SHOWN_LENGTH = 60;

/** A value from the file, fit for one line of a terminal. */
export function quoted(value: string): string {
  const shown = value.length > SHOWN_LENGTH ? `${value.slice(0, SHOWN_LENGTH)}…` : value;
  return `"${shown.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, "?")}"`;
}
