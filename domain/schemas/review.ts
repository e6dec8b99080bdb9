import { z } from "zod";
import { TEXT_LENGTHS } from "../rules/limits";
import { REVIEW_ACTIONS, SCREEN_COUNT_DAYS } from "../rules/review";
import { Email } from "./accounts";
import { Id, PageSize, Slug, text, Time } from "./common";

export const PageQuery = z.object({
  limit: PageSize,
  cursor: z
    .string()
    .regex(/^\d{1,12}$/, "must be a next_cursor from an earlier answer")
    .optional(),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

export const CuratorName = z.object({ display_name: text(TEXT_LENGTHS.displayName) });
export type CuratorName = z.infer<typeof CuratorName>;

export const CuratorGrant = CuratorName.extend({
  email: Email,
  /** Refuses an address that is a curator's, which would otherwise be renamed. */
  only_new: z.boolean().optional(),
});
export type CuratorGrant = z.infer<typeof CuratorGrant>;

export const Curator = z.object({
  user_id: Id,
  email: z.string().nullable(),
  display_name: z.string().nullable(),
  published_lists: z.number().int(),
});
export type Curator = z.infer<typeof Curator>;
export const CuratorPage = pageOf(Curator);

export const ScreenCountsQuery = z.object({
  days: z.coerce.number().int().min(1).max(SCREEN_COUNT_DAYS.max).default(SCREEN_COUNT_DAYS.usual),
});
export const ScreenCounts = z.object({
  screens: z.array(z.object({ screen: z.string(), views: z.number().int() })),
});
export type ScreenCounts = z.infer<typeof ScreenCounts>;

/** A city or category is given by its slug. */
export const FieldValue = z.union([z.string(), z.number(), z.array(z.string()), z.null()]);
export type FieldValue = z.infer<typeof FieldValue>;

export const Change = z.object({ field: z.string(), from: FieldValue, to: FieldValue });
export type Change = z.infer<typeof Change>;

/** Looked up when the log is read, which holds only the id. A list, or what is gone, has no name. */
export const ActivitySubject = z.object({
  id: Id,
  kind: z.enum(["venue", "city", "category", "suggestion", "flag"]).nullable(),
  /** Turkish for a category, and the reason for a flag. */
  name: z.string().nullable(),
  slug: Slug.optional(),
});
export type ActivitySubject = z.infer<typeof ActivitySubject>;

export const Activity = z.object({
  id: Id,
  action: z.enum(REVIEW_ACTIONS),
  /** Null once that reviewer has deleted their data. */
  reviewer_id: Id.nullable(),
  /** The people acted on, for as long as they exist. */
  user_ids: z.array(Id),
  /** The same, if there is just one. */
  user_id: Id.nullable(),
  /** That person's public name, if they have been a curator. */
  display_name: z.string().nullable(),
  /** The first `MAX_AT_ONCE` of `subject_count`. */
  subjects: z.array(ActivitySubject),
  subject_count: z.number().int(),
  changes: z.array(Change),
  created_at: Time,
});
export type Activity = z.infer<typeof Activity>;
export const ActivityPage = pageOf(Activity);
