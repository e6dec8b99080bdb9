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
const AT_VENUE = { venue_id: Id, venue_name: z.string() };
const OF_VENUES = { venue_ids: z.array(Id), venue_names: z.array(z.string()) };
const Mark = z.object({ ...AT_VENUE, created_at: Time });

export const ExportAnswer = z.object({
  profile: Profile.extend({
    trust: z.number(),
    email_linked_at: Time.nullable(),
    install_id: z.string().nullable(),
    created_at: Time,
  }),
  votes: z.array(Dated.extend({ ...AT_VENUE, kind: Kind, weight: z.number() })),
  passes: z.array(Mark),
  duels: z.array(
    Dated.extend({
      winner_id: Id,
      winner_name: z.string(),
      loser_id: Id,
      loser_name: z.string(),
      weight: z.number(),
    })
  ),
  checkins: z.array(CheckIn.extend(AT_VENUE)),
  saved: z.array(Mark),
  lists: z.array(
    Owned.extend({
      title: z.string(),
      share_token: z.string().nullable(),
      position: z.number().int(),
      updated_at: Time,
      ...OF_VENUES,
    })
  ),
  curator_lists: z.array(
    z.object({
      id: Id,
      city: Slug,
      title: z.string(),
      intro: z.string(),
      status: CuratorList.shape.status,
      ...OF_VENUES,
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
  reports: z.array(Report.extend({ venue_name: z.string().nullable() })),
  holds: z.array(z.object({ ...AT_VENUE, in_force: z.boolean() })),
  flags: z.array(Dated.extend({ reason: z.string(), resolved: z.boolean(), status: z.string() })),
});
export type ExportAnswer = z.infer<typeof ExportAnswer>;
