import { z } from "zod";
import { LAST_LIST_POSITION, MAX_LIST_VENUES, MAX_LISTS, TEXT_LENGTHS } from "../rules/limits";
import { Id, Queued, text, Time } from "./common";
import { Venue } from "./venues";

/** Bounds the work of one request, which is one transaction. More goes in further requests. */
export const MAX_VENUES_PER_SYNC = 10 * MAX_LIST_VENUES;

const areDistinct = (ids: readonly string[]): boolean => new Set(ids).size === ids.length;

/** In the list's order. */
export const venueIds = (max: number) =>
  z
    .array(Id)
    .max(max, `must hold at most ${max} venues`)
    .refine(areDistinct, "must not hold a venue twice");

const WholeList = z.object({
  id: Id,
  title: text(TEXT_LENGTHS.listTitle),
  position: z.int32().max(LAST_LIST_POSITION),
  venue_ids: venueIds(MAX_LIST_VENUES),
  updated_at: Time,
  deleted: z.literal(false).optional(),
});

/** Whatever else is sent with a deletion is ignored. */
const Deletion = z.object({ id: Id, updated_at: Time, deleted: z.literal(true) });

export const ListChange = z.discriminatedUnion("deleted", [WholeList, Deletion]);
export type ListChange = z.infer<typeof ListChange>;

export const ListsRequest = z.object({
  lists: z
    .array(ListChange)
    .max(MAX_LISTS, `must hold at most ${MAX_LISTS} lists`)
    .refine((lists) => areDistinct(lists.map(({ id }) => id)), "must not hold a list twice")
    .refine(
      (lists) => lists.flatMap((l) => (l.deleted ? [] : l.venue_ids)).length <= MAX_VENUES_PER_SYNC,
      `must hold at most ${MAX_VENUES_PER_SYNC} venues in all; send the rest in another request`
    ),
});

export const ListEditRequest = Queued.extend({
  edit: z.discriminatedUnion("type", [
    z.object({ type: z.literal("rename"), title: WholeList.shape.title }),
    z.object({ type: z.literal("add"), venue_id: Id, index: z.int().min(0).optional() }),
    z.object({ type: z.literal("remove"), venue_id: Id }),
    z.object({ type: z.literal("reorder"), venue_ids: WholeList.shape.venue_ids }),
  ]),
});
export type ListEditRequest = z.infer<typeof ListEditRequest>;

export const UserList = z.object({
  id: Id,
  title: z.string(),
  position: z.number().int(),
  venue_ids: z.array(Id),
  updated_at: Time,
  share_token: z.string().nullable(),
  /** By a reviewer. It cannot be shared until its title changes. */
  taken_down: z.boolean(),
  /** The venues of `venue_ids`, hidden ones too, so that a device can draw the list offline. */
  venues: z.array(Venue),
});
export type UserList = z.infer<typeof UserList>;

export const ListAnswer = z.object({
  list: UserList,
  /** False for a rename or reorder that lost to a later change. */
  applied: z.boolean(),
});
export type ListAnswer = z.infer<typeof ListAnswer>;

export const ListsAnswer = z.object({ lists: z.array(UserList) });
export type ListsAnswer = z.infer<typeof ListsAnswer>;

export const ShareAnswer = z.object({ token: z.string(), url: z.string() });
export type ShareAnswer = z.infer<typeof ShareAnswer>;

export const TokenParams = z.object({ token: z.string() });

export const SharedList = z.object({ title: z.string(), venues: z.array(Venue) });
export type SharedList = z.infer<typeof SharedList>;
