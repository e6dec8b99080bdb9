import { isExtraCheckIn, isInCooldown } from "./check-in";
import { OFFERS_PER_VENUE, pairKey, REMATCH_AFTER, type Pair } from "./duels";
import { DUELS_PER_DAY, MAX_LISTS } from "./limits";
import { MAX_PENDING_SUGGESTIONS } from "./suggestions";
import { calendarDay, MINUTE } from "./time";
import { opinionOf, stateOf, undoVote, type Ballot, type BallotState, type Vote } from "./votes";

/** How long a merge token is good, and after the merge, how long its answer can be asked for again. */
export const MERGE_TOKEN_LIFETIME = 10 * MINUTE;

/** The most that a merge may leave one account with, or merging again and again would lift the limits. */
export const MERGE_LIMITS = {
  lists: 2 * MAX_LISTS,
  pendingSuggestions: 2 * MAX_PENDING_SUGGESTIONS,
};

/** Something that happened on one side of a merge: the one that stays, or the one that joins it. */
export interface MergeEvent {
  isJoining: boolean;
  at: number;
}

export interface PairEvent extends MergeEvent {
  pair: Pair;
}

const inOrder = <E extends MergeEvent>(events: readonly E[]): E[] =>
  [...events].sort((a, b) => a.at - b.at || Number(a.isJoining) - Number(b.isJoining));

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
export function surplusCheckIns<C extends MergeEvent & { venue: number }>(
  checkIns: readonly C[]
): C[] {
  const lastKept = new Map<number, number>();
  return inOrder(checkIns).filter(({ venue, at }) => {
    const previous = lastKept.get(venue);
    if (previous !== undefined && isInCooldown(previous, at)) return true;
    lastKept.set(venue, at);
    return false;
  });
}

/** Of check-ins that each count on their own side, those past the five in 30 days. */
export function extraCheckIns<C extends MergeEvent & { venue: number }>(
  checkIns: readonly C[]
): C[] {
  const countedAt = new Map<number, number[]>();
  return inOrder(checkIns).filter(({ venue, at }) => {
    const earlier = countedAt.get(venue) ?? [];
    if (isExtraCheckIn(earlier, at)) return true;
    countedAt.set(venue, [...earlier, at]);
    return false;
  });
}

/**
 * The duels or offers that one account keeps. Only a clash between the two sides counts: duels
 * that were answered or sent late can rightly look like one within a side.
 */
class KeptPairs {
  private readonly byVenue = new Map<number, PairEvent[]>();

  add(event: PairEvent): void {
    for (const venue of event.pair) this.byVenue.set(venue, [...this.at(venue), event]);
  }

  /** Whether it repeats a pair within seven days, or is one too many for either of its venues. */
  clashesWith(event: PairEvent): boolean {
    return event.pair.some((venue) => {
      const near = this.at(venue).filter(({ at }) => Math.abs(at - event.at) < REMATCH_AFTER);
      const others = near.filter(({ isJoining }) => isJoining !== event.isJoining);
      const isRematch = others.some(({ pair }) => pairKey(pair) === pairKey(event.pair));
      return isRematch || (others.length > 0 && near.length >= OFFERS_PER_VENUE);
    });
  }

  private at(venue: number): PairEvent[] {
    return this.byVenue.get(venue) ?? [];
  }
}

/** The duels that clash with earlier ones, or overfill a day on which both sides fought. */
export function surplusDuels<E extends PairEvent>(duels: readonly E[]): E[] {
  const sideDays = new Set(duels.map(({ isJoining, at }) => `${isJoining} ${calendarDay(at)}`));
  const keptOnDay = new Map<number, number>();
  const kept = new KeptPairs();
  return inOrder(duels).filter((duel) => {
    const day = calendarDay(duel.at);
    const count = keptOnDay.get(day) ?? 0;
    if (count >= DUELS_PER_DAY && sideDays.has(`${!duel.isJoining} ${day}`)) return true;
    if (kept.clashesWith(duel)) return true;
    keptOnDay.set(day, count + 1);
    kept.add(duel);
    return false;
  });
}

/** The open offers that clash. The guest's come before the account's, since an answer may be queued. */
export function surplusOffers<O extends PairEvent & { isOpen: boolean }>(
  offers: readonly O[]
): O[] {
  const kept = new KeptPairs();
  return offers
    .toSorted((a, b) => +a.isOpen - +b.isOpen || +b.isJoining - +a.isJoining)
    .filter((offer) => {
      if (offer.isOpen && kept.clashesWith(offer)) return true;
      kept.add(offer);
      return false;
    });
}
