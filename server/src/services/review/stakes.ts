// What suspects are worth to a venue's place in a Top 10.
import { setImmediate as letOthersRun } from "node:timers/promises";
import { VIEWS, type View } from "@pulse/domain/rules/pulse";
import { TOP_SIZE } from "@pulse/domain/rules/ranking";
import { pointsGiven, topRank, type Share } from "@pulse/domain/rules/watch-list";
import type { Watched } from "@pulse/domain/schemas/review-fraud";
import { chunked } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { StoredVenue } from "../guide/catalogue";
import type { Guide } from "../guide/guide";
import { readSignals, type StoredSignals } from "../ranking/signals";
import type { Suspect } from "./identities";

type Stake = Watched["stake"];

const USERS_PER_PAGE = 100;

function rivalScores(guide: Guide, venue: StoredVenue, view: View): number[] {
  const scores: number[] = [];
  for (const key of guide.ranking(guide.catalogue.boardOf(venue), view).keys()) {
    if (key !== venue.key && scores.push(guide.scores[view].get(key)!.score) === TOP_SIZE) break;
  }
  return scores;
}

/** `counted` is the suspects' part of the present score, and `whole` all that it could come to. */
export function stakeIn(
  guide: Guide,
  venue: StoredVenue,
  view: View,
  { counted, whole }: Record<"counted" | "whole", Share>
): Stake | undefined {
  const row = guide.scores[view].get(venue.key);
  const points = (row?.score ?? 0) - counted.points;
  const users = (row?.distinct_voters ?? 0) - counted.users;
  const rivals = rivalScores(guide, venue, view);
  const rank_without = topRank({ points, users }, rivals);
  const rank_with = topRank({ points: points + whole.points, users: users + whole.users }, rivals);
  return rank_with === rank_without ? undefined : { view, rank_with, rank_without };
}

/** Takes in what is held, or waits for the next computation, since that too may come to count. */
export async function stakeOf(
  db: Queries,
  guide: Guide,
  { venue, identities }: { venue: StoredVenue; identities: readonly Suspect[] },
  now: number
): Promise<Stake | undefined> {
  const users: StoredSignals[] = [];
  for (const page of chunked(identities, USERS_PER_PAGE)) {
    users.push(...(await readSignals(db, page, now)));
    await letOthersRun();
  }
  const unheld = users.map((user) => ({ ...user, heldAt: undefined }));
  const stakes = VIEWS.map((view) =>
    stakeIn(guide, venue, view, {
      counted: pointsGiven(users, venue.key, view, guide.scores.computedAt ?? 0),
      whole: pointsGiven(unheld, venue.key, view, now),
    })
  );
  return stakes.findLast(Boolean);
}
