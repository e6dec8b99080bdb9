import type { SourceRow } from "./rows/fields";

/** The kinds of rows that an import leaves out, as its summary names them. */
export const SKIP_KINDS = {
  no_name: "no name",
  no_own_name: "no name of its own",
  closed: "closed",
  doubtful: "unlikely to exist",
  moved_in: "another business has moved in",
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
