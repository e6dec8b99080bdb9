import type { LengthRange } from "./limits";

export const PHOTO = {
  types: ["image/jpeg", "image/png", "image/webp"],
  maxMegabytes: 10,
  maxMegapixels: 50,
  /** The longer side as stored, in pixels. */
  storedSide: 1280,
} as const;
export const MAX_PHOTO_BYTES = PHOTO.maxMegabytes * 2 ** 20;

export const REVIEW_LENGTHS = {
  cityName: { min: 2, max: 40 },
  categoryName: { min: 2, max: 30 },
  categoryDescription: { min: 0, max: 160 },
  categoryWord: { min: 2, max: 40 },
} as const satisfies Record<string, LengthRange>;
export const MAX_CATEGORY_WORDS = 100;

/** The most venues that one request or answer names by id. */
export const MAX_AT_ONCE = 100;
/** The most identities or flags that one row names, and so that one verdict covers. */
export const MAX_JUDGED = 1000;
/** The most venues that one request changes by naming a filter. */
export const MAX_MATCHING_VENUES = 2000;

const NAMES_TALLIED = 5;

/** The commonest names in a selection, by which a reviewer can tell that it is the one meant. */
export function tallyNames(venues: readonly { name: string }[]): { name: string; count: number }[] {
  const counts = new Map<string, number>();
  for (const { name } of venues) counts.set(name, (counts.get(name) ?? 0) + 1);
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, NAMES_TALLIED)
    .map(([name, count]) => ({ name, count }));
}

export const SCREEN_COUNT_DAYS = { usual: 30, max: 366 } as const;

/** What the activity log calls each thing that a reviewer can do. */
export const REVIEW_ACTIONS = [
  "approve_suggestion",
  "reject_suggestion",
  "add_venue",
  "edit_venue",
  "hide_venue",
  "unhide_venue",
  "merge_venue",
  "move_venues",
  "hide_venues",
  "unhide_venues",
  "add_photo",
  "remove_photo",
  "add_category",
  "edit_category",
  "order_categories",
  "retire_category",
  "restore_category",
  "add_city",
  "edit_city",
  "launch_city",
  "unlaunch_city",
  "remove_city",
  "grant_curator",
  "rename_curator",
  "revoke_curator",
  "uphold_flag",
  "dismiss_flag",
  "block",
  "lift_block",
  "lift_blocks",
  "release_holds",
  "release_all_holds",
  "uphold_flags",
  "dismiss_flags",
  "check_watched",
  "dismiss_reports",
  "take_down_list",
] as const;
export type ReviewAction = (typeof REVIEW_ACTIONS)[number];
