import { randomUUID } from "node:crypto";
import type { UserAnswer } from "@pulse/domain/rules/deck-counts";
import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { allowanceDay } from "@pulse/domain/rules/time";
import {
  castVote,
  isApproval,
  isOutdated,
  openToAction,
  type VoteKind,
} from "@pulse/domain/rules/votes";
import { Standing } from "@pulse/domain/rules/weight";
import type { Queries } from "../../infrastructure/database/database";
import { given } from "../../infrastructure/database/values";
import type { Network } from "../../infrastructure/network";
import type { Action } from "./actions";
import { holdAddressCrowds } from "../fraud/address-crowds";
import { storeAllowances, type SwipeCount } from "./allowances";
import { awardForTaste, mayBroadenTaste } from "./badges";
import { openBallots, storeBallots, weightOf, type OpenBallot } from "./ballots";
import type { Context } from "../context";
import { replacePasses } from "../deck/stored-passes";
import { raiseFlag } from "../fraud/flags";
import type { StoredVenue } from "../guide/catalogue";
import { flagInstallCrowds } from "../fraud/install-crowds";
import type { User } from "../accounts/users";

export interface Swipe extends Action {
  venue: StoredVenue;
  kind: VoteKind;
  actedAt: number;
  network: Network;
}

export interface SwipeOutcome {
  /** The vote that stands after the swipe. */
  kind: VoteKind | null;
  weight: number;
  /** Only a first vote that weighs something teaches the deck. */
  firstAnswer: UserAnswer | null;
}

/** The first value seen under a name, so that swipes of one batch build on each other. */
function shared<T>(seen: Map<string, T>, name: string, value: T): T {
  if (!seen.has(name)) seen.set(name, value);
  return seen.get(name)!;
}

async function storeVoters(tx: Queries, voters: readonly User[], now: number): Promise<void> {
  const rows = voters.map(({ key, points, liked_categories }) => ({
    key,
    points,
    liked_categories,
  }));
  await tx
    .updateTable("profiles")
    .from(given({ key: "bigint", points: "bigint", liked_categories: "text" }, rows))
    .set((eb) => ({
      points: eb.ref("given.points"),
      liked_categories: eb.ref("given.liked_categories"),
      last_voted_at: now,
    }))
    .whereRef("profiles.key", "=", "given.key")
    .execute();
}

/** Applies up to 500 swipes of locked users in order, in a number of statements that does not grow. */
export async function applySwipes(
  ctx: Context,
  tx: Queries,
  swipes: readonly Swipe[],
  now: number
): Promise<SwipeOutcome[]> {
  if (swipes.length === 0) return [];
  const voters = [...new Set(swipes.map((swipe) => swipe.user))];
  await flagInstallCrowds(ctx, tx, voters, now);
  await holdAddressCrowds(ctx, tx, swipes, now);
  const wanted = swipes.map(({ user, venue, actedAt }) => ({
    user,
    venueKey: venue.key,
    day: allowanceDay(actedAt, now),
  }));
  const stored = await openBallots(tx, wanted, now);

  const ballots = new Map<string, OpenBallot>();
  const allowances = new Map<string, SwipeCount>();
  const flagged = new Set<SwipeCount>();
  const broadening = new Map<User, string>();
  const outcomes: SwipeOutcome[] = [];
  for (const [index, swipe] of swipes.entries()) {
    const { user, venue, kind, actedAt } = swipe;
    const { day } = wanted[index]!;
    const open = shared(ballots, `${user.key} ${venue.key}`, stored[index]!.open);
    const allowance = shared(allowances, `${user.key} ${day}`, stored[index]!.allowance);
    const before = openToAction(open.ballot, actedAt, now);

    if (!isOutdated(before, actedAt)) {
      const isOverLimit = ++allowance.swipes > SWIPES_PER_DAY;
      if (isOverLimit && !flagged.has(allowance)) {
        flagged.add(allowance);
        await raiseFlag(tx, user, { reason: "swipe_limit", occasion: `${day}`, created_at: now });
      }
      const standing = isOverLimit ? Standing.void : Standing.counted;
      const actionId = swipe.actionId ?? randomUUID();
      open.ballot = castVote(before, { kind, at: actedAt, standing }, actionId);
      if (isApproval(kind) && mayBroadenTaste(user, venue.category_key)) {
        broadening.set(user, actionId);
      }
      user.points += open.ballot.points - before.points;
    }
    const weight = weightOf(open);
    const firstAnswer =
      before.actedAt === 0 && weight > 0 ? { dealt: open.dealt, answer: kind } : null;
    outcomes.push({ kind: open.ballot.vote?.kind ?? null, weight, firstAnswer });
  }

  await storeBallots(tx, [...ballots.values()]);
  const passed = [...ballots.values()].filter(({ hasPassed, ballot }) => hasPassed && ballot.vote);
  await replacePasses(
    tx,
    passed.map(({ user, venueKey }) => ({ user_key: user.key, venue_key: venueKey }))
  );
  await storeAllowances(tx, "swipes", [...allowances.values()]);
  await awardForTaste(tx, broadening, now);
  await storeVoters(tx, voters, now);
  return outcomes;
}
