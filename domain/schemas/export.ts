import { z } from "zod";
import { CheckIn } from "./check-ins";
import { Id, Slug, Time } from "./common";
import { CuratorList } from "./curators";
import { Profile } from "./profile";
import { Report } from "./reports";
import { Suggestion } from "./suggestions";
import { Kind } from "./votes";

const Owned = z.object({ id: Id, user_id: Id });
const Dated = Owned.extend({ created_at: Time });
const Mark = z.object({ venue_id: Id, created_at: Time });

export const ExportAnswer = z.object({
  profile: Profile.extend({
    trust: z.number(),
    email_linked_at: Time.nullable(),
    install_id: z.string().nullable(),
    created_at: Time,
  }),
  votes: z.array(Dated.extend({ venue_id: Id, kind: Kind, weight: z.number() })),
  passes: z.array(Mark),
  duels: z.array(Dated.extend({ winner_id: Id, loser_id: Id, weight: z.number() })),
  checkins: z.array(CheckIn),
  saved: z.array(Mark),
  lists: z.array(
    Owned.extend({
      title: z.string(),
      share_token: z.string().nullable(),
      position: z.number().int(),
      updated_at: Time,
      venue_ids: z.array(Id),
    })
  ),
  curator_lists: z.array(
    z.object({
      id: Id,
      city: Slug,
      title: z.string(),
      intro: z.string(),
      status: CuratorList.shape.status,
      venue_ids: z.array(Id),
    })
  ),
  suggestions: z.array(
    Dated.extend({
      name: z.string(),
      city_id: Id,
      category_id: Id,
      status: Suggestion.shape.status,
      venue_id: Id.nullable(),
    })
  ),
  reports: z.array(Report),
  flags: z.array(Dated.extend({ reason: z.string(), resolved: z.boolean(), status: z.string() })),
});
export type ExportAnswer = z.infer<typeof ExportAnswer>;
