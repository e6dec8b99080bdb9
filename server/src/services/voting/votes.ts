import type { UserAnswer } from "@pulse/domain/rules/deck-counts";
import { calendarDay } from "@pulse/domain/rules/time";
import { openToAction, undoVote, withdrawVote, type Ballot } from "@pulse/domain/rules/votes";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { UndoQuery, VoteAnswer, VoteRequest } from "@pulse/domain/schemas/votes";
import { batchedWrites } from "../../infrastructure/batching";
import type { Queries } from "../../infrastructure/database/database";
import type { Network } from "../../infrastructure/network";
import { actedAt, performEachOnce, performOnce } from "./actions";
import { takeBackBadge } from "./badges";
import { openBallots, storeBallots } from "./ballots";
import { perContext, type Context } from "../context";
import { teachDeck } from "../deck/piles";
import type { StoredVenue } from "../guide/catalogue";
import type { Guide } from "../guide/guide";
import { leaveLists } from "../lists/lists";
import { unauthorized, unknownVenue, type Refusal } from "../refusal";
import type { Caller } from "../accounts/sessions";
import { applySwipes } from "./swipes";
import { addPoints, lockUsers, presentProfile, type User } from "../accounts/users";

interface Incoming {
  caller: Caller;
  request: VoteRequest;
  network: Network;
}

async function recordBatch(ctx: Context, guide: Guide, tx: Queries, batch: readonly Incoming[]) {
  const keys = batch.map(({ caller }) => caller.key);
  const users = await lockUsers(tx, keys);
  const now = ctx.clock.now();
  const actions = batch.flatMap((incoming) => {
    const user = users.get(incoming.caller.key);
    return user ? [{ incoming, user, actionId: incoming.request.action_id }] : [];
  });

  const firstAnswers: [StoredVenue, UserAnswer][] = [];
  const answers = await performEachOnce(tx, { kind: "vote", now }, actions, async (fresh) => {
    const swipes = fresh.map(({ incoming: { request, network }, user, actionId }) => {
      const venue = guide.catalogue.findVenue(request.venue_id);
      if (!guide.catalogue.isListed(venue)) return undefined;
      const time = actedAt(request.acted_at, user, now);
      return { user, actionId, venue, kind: request.kind, actedAt: time, network };
    });
    const valid = swipes.filter((swipe) => swipe !== undefined);
    const outcomes = await applySwipes(ctx, tx, valid, now);
    return swipes.map((swipe): VoteAnswer | Refusal => {
      if (!swipe) return unknownVenue();
      const { kind, weight, firstAnswer } = outcomes.shift()!;
      if (firstAnswer) firstAnswers.push([swipe.venue, firstAnswer]);
      const vote = kind && { venue_id: swipe.venue.id, kind, weight };
      return { vote, profile: presentProfile(swipe.user) };
    });
  });
  return {
    answers: keys.map((key) => (users.has(key) ? answers.shift()! : unauthorized())),
    firstAnswers,
  };
}

/** Votes that arrive together share one transaction, and so one wait for the disk. */
const voteQueue = perContext((ctx) =>
  batchedWrites<Incoming, VoteAnswer>(
    ctx.db,
    ({ caller }) => caller.key,
    async (batch, write) => {
      const guide = await ctx.guide.current();
      const { answers, firstAnswers } = await write((tx) => recordBatch(ctx, guide, tx, batch));
      for (const [venue, firstAnswer] of firstAnswers) teachDeck(ctx, venue, firstAnswer);
      return answers;
    }
  )
);

export function recordVote(
  ctx: Context,
  caller: Caller,
  request: VoteRequest,
  network: Network
): Promise<VoteAnswer> {
  return voteQueue(ctx)({ caller, request, network });
}

/** Takes something back on a locked user's ballot. A hidden venue's can be changed too. */
export async function amendBallot(
  tx: Queries,
  { user, venueKey, now }: { user: User; venueKey: number | undefined; now: number },
  amend: (ballot: Ballot) => Ballot
): Promise<ProfileAnswer> {
  if (venueKey === undefined) throw unknownVenue();
  const { open } = (await openBallots(tx, [{ user, venueKey, day: calendarDay(now) }], now))[0]!;
  const ballot = amend(open.ballot);
  if (ballot !== open.ballot) {
    await storeBallots(tx, [{ ...open, ballot }]);
    if (open.ballot.saved && !ballot.saved) await leaveLists(tx, user.key, venueKey);
    await addPoints(tx, user, ballot.points - open.ballot.points);
  }
  return { profile: presentProfile(user) };
}

export async function undoSwipe(
  ctx: Context,
  caller: Caller,
  venueId: string,
  { action_id: actionId, undoes }: UndoQuery
): Promise<ProfileAnswer> {
  const venueKey = (await ctx.guide.current()).catalogue.findVenue(venueId)?.key;
  return performOnce(ctx, caller, { kind: "undo", actionId }, async (tx, user, now) => {
    let undone: string | null = null;
    await amendBallot(tx, { user, venueKey, now }, (ballot) => {
      const restored = undoVote(ballot, undoes);
      if (restored !== ballot) undone = ballot.actionId;
      return restored;
    });
    if (undone) await takeBackBadge(tx, user, undone);
    return { profile: presentProfile(user) };
  });
}

export async function withdraw(
  ctx: Context,
  caller: Caller,
  venueId: string,
  { action_id: actionId, acted_at }: { action_id?: string; acted_at?: string }
): Promise<ProfileAnswer> {
  const venueKey = (await ctx.guide.current()).catalogue.findVenue(venueId)?.key;
  return performOnce(ctx, caller, { kind: "withdraw", actionId }, (tx, user, now) => {
    const at = actedAt(acted_at, user, now);
    return amendBallot(tx, { user, venueKey, now }, (ballot) =>
      withdrawVote(openToAction(ballot, at, now), at)
    );
  });
}
