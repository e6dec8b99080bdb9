import { Dealt } from "@pulse/domain/rules/deck-counts";
import { TREND } from "@pulse/domain/rules/pulse";
import { MAX_JUDGED } from "@pulse/domain/rules/review";
import { DAY } from "@pulse/domain/rules/time";
import {
  isAuditor,
  pointsConfirmed,
  type Finding,
  type Share,
  type VenueRecord,
} from "@pulse/domain/rules/watch-list";
import { rounded } from "@pulse/domain/rules/weight";
import type { Suspect, Watched } from "@pulse/domain/schemas/review-fraud";
import type { Guide } from "../guide/guide";
import type { ReviewContext } from "./review-context";
import type { StoredGiver } from "./givers";
import { presentIdentity } from "./identities";

export interface VenueFinding extends Finding<StoredGiver> {
  venue_key: number;
  record: VenueRecord<StoredGiver>;
}

function presentSuspect({ giver, points }: Share<StoredGiver>, venueKey: number): Suspect {
  const duel_wins = giver.duels.filter(({ winner }) => winner === venueKey).length;
  return {
    ...presentIdentity(giver.identity),
    gave: {
      points,
      vote: giver.votes[0]?.kind ?? null,
      was_dealt: giver.wasDealt,
      duel_wins,
      duel_losses: giver.duels.length - duel_wins,
      checkins: giver.checkIns.length,
      is_held: giver.isHeld,
    },
  };
}

async function countCards(
  { read, clock }: ReviewContext,
  { record, view }: VenueFinding
): Promise<Watched["deck"]> {
  const now = clock.now();
  const since = view === "trend" ? now - TREND.windowDays * DAY : 0;
  const { passes } = await read
    .selectFrom("passes")
    .select((eb) => eb.fn.countAll<number>().as("passes"))
    .where((eb) => eb.and({ venue_key: record.venue, undone: 0 }))
    .where("dealt", "!=", Dealt.never)
    .where("created_at", ">=", since)
    .executeTakeFirstOrThrow();
  const dealt = record.givers.filter(({ wasDealt, votes }) => wasDealt && votes[0]!.at >= since);
  const left_out = dealt.filter((giver) => !isAuditor(giver)).length;
  const liked = dealt.filter((giver) => pointsConfirmed(giver, view, now) > 0).length;
  return { dealt: passes + dealt.length - left_out, liked, left_out };
}

/** The newest identities come first, since those of a campaign were made together. */
export async function presentWatched(
  review: ReviewContext,
  guide: Guide,
  finding: VenueFinding
): Promise<Watched> {
  const { venue_key, reason, view, score, suspects } = finding;
  const newest = suspects.toSorted((a, b) => b.giver.createdAt - a.giver.createdAt);
  return {
    venue: guide.present(guide.catalogue.venueAt(venue_key)!),
    reason,
    score,
    points: rounded(suspects.reduce((sum, { points }) => sum + points, 0)),
    deck: await countCards(review, finding),
    stake: { view, rank_with: finding.rankWith, rank_without: finding.rankWithout },
    identity_count: suspects.length,
    identities: newest.slice(0, MAX_JUDGED).map((share) => presentSuspect(share, venue_key)),
  };
}
