import { z } from "zod";
import { MAX_CURATOR_LIST_VENUES, TEXT_LENGTHS } from "../rules/limits";
import { Id, Slug, text, Time } from "./common";
import { venueIds } from "./lists";
import { Venue } from "./venues";

const Status = z.enum(["draft", "published"]);

export const CuratorListRequest = z.object({
  city: Slug,
  title: text(TEXT_LENGTHS.curatorTitle),
  intro: text(TEXT_LENGTHS.curatorIntro).default(""),
  venue_ids: venueIds(MAX_CURATOR_LIST_VENUES),
  status: Status,
  /** The `version` that the edit started from. If the list has changed since, the edit is refused. */
  base_version: z.string().max(64).optional(),
});
export type CuratorListRequest = z.infer<typeof CuratorListRequest>;

export const CuratorList = z.object({
  id: Id,
  city: Slug,
  title: z.string(),
  intro: z.string(),
  status: Status,
  published_at: Time.nullable(),
  /** By a reviewer. It cannot be published until its title or intro changes. */
  taken_down: z.boolean(),
  /** Changes whenever anything that the curator wrote does, the status included. */
  version: z.string(),
  /** Null only on a draft. */
  curator_name: z.string().nullable(),
  venue_count: z.number().int(),
  /** In the curator's order. Only the curator is shown those that are no longer listed. */
  venues: z.array(Venue),
});
export type CuratorList = z.infer<typeof CuratorList>;

export const CuratorListAnswer = z.object({ list: CuratorList });
export type CuratorListAnswer = z.infer<typeof CuratorListAnswer>;

export const CuratorListsAnswer = z.object({ lists: z.array(CuratorList) });
export type CuratorListsAnswer = z.infer<typeof CuratorListsAnswer>;
