import { isInCooldown } from "./check-in";
import { pairKey, REMATCH_AFTER, type Pair } from "./duels";
import { DUELS_PER_DAY } from "./limits";
import { calendarDay, MINUTE } from "./time";
import { opinionOf, stateOf, undoVote, type Ballot, type BallotState, type Vote } from "./votes";

/** How long a merge token is good, and after the merge, how long its answer can be asked for again. */
export const MERGE_TOKEN_LIFETIME = 10 * MINUTE;

/** Something done by one side of a merge: the account, or the anonymous guest who joins it. */
export interface Deed {
  byGuest: boolean;
  at: number;
}

export interface PairDeed extends Deed {
  pair: Pair;
}

const inOrder = <D extends Deed>(deeds: readonly D[]): D[] =>
  [...deeds].sort((a, b) => a.at - b.at || Number(a.byGuest) - Number(b.byGuest));

/** On equal times the second wins, as the later to arrive. */
const newer = (a: Vote | null, b: Vote | null): Vote | null => (a && (!b || a.at > b.at) ? a : b);

function mergeStates(account: BallotState, guest: BallotState): BallotState {
  const vote = newer(account.vote, guest.vote);
  return {
    vote,
    beforeSave: vote?.kind === "save" ? newer(opinionOf(account), opinionOf(guest)) : null,
    saved: account.saved || guest.saved,
    points: Math.max(account.points, guest.points),
  };
}

export function mergeBallots(account: Ballot, guest: Ballot): Ballot {
  const merged = mergeStates(account, guest);
  const [voter, other] = merged.vote === guest.vote ? [guest, account] : [account, guest];
  return {
    ...merged,
    actedAt: Math.max(account.actedAt, guest.actedAt),
    actionId: voter.actionId,
    // An Undo that was still queued takes back its own swipe, and nothing of the other side's.
    beforeSwipe: merged.vote && stateOf(mergeStates(other, undoVote(voter, undefined))),
  };
}

/** The check-ins that fall in the cooldown of an earlier one. */
export function surplusCheckIns<C extends Deed & { venue: number }>(checkIns: readonly C[]): C[] {
  const lastKept = new Map<number, number>();
  return inOrder(checkIns).filter(({ venue, at }) => {
    const previous = lastKept.get(venue);
    if (previous !== undefined && isInCooldown(previous, at)) return true;
    lastKept.set(venue, at);
    return false;
  });
}

const isRematch = (a: PairDeed, b: PairDeed): boolean =>
  a.byGuest !== b.byGuest &&
  Math.abs(a.at - b.at) < REMATCH_AFTER &&
  pairKey(a.pair) === pairKey(b.pair);

/**
 * The duels that repeat a pair or overfill a day. Only a clash between the two sides counts: duels
 * that were answered or sent late can rightly look like either within one side.
 */
export function surplusDuels<D extends PairDeed>(duels: readonly D[]): D[] {
  const sideDays = new Set(duels.map(({ byGuest, at }) => `${byGuest} ${calendarDay(at)}`));
  const keptOnDay = new Map<number, number>();
  const keptOfPair = new Map<string, D[]>();
  return inOrder(duels).filter((duel) => {
    const day = calendarDay(duel.at);
    const count = keptOnDay.get(day) ?? 0;
    const earlier = keptOfPair.get(pairKey(duel.pair)) ?? [];
    if (count >= DUELS_PER_DAY && sideDays.has(`${!duel.byGuest} ${day}`)) return true;
    if (earlier.some((other) => isRematch(duel, other))) return true;
    keptOnDay.set(day, count + 1);
    keptOfPair.set(pairKey(duel.pair), [...earlier, duel]);
    return false;
  });
}

/** Open offers of a pair that the other side had too. Of two, the guest's stays: it may be queued. */
export function surplusOffers<O extends PairDeed & { isOpen: boolean }>(offers: readonly O[]): O[] {
  return offers.filter(
    (offer) =>
      offer.isOpen &&
      offers.some((other) => isRematch(offer, other) && (!other.isOpen || other.byGuest))
  );
}
