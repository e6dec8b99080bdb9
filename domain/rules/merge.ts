import { isExtraCheckIn, isInCooldown } from "./check-in";
import { OFFERS_PER_VENUE, pairKey, REMATCH_AFTER, type Pair } from "./duels";
import { DUELS_PER_DAY, MAX_LISTS } from "./limits";
import { MAX_PENDING_SUGGESTIONS } from "./suggestions";
import { calendarDay, MINUTE } from "./time";
import { opinionOf, stateOf, undoVote, type Ballot, type BallotState, type Vote } from "./votes";

/** How long a merge token is good, and after the merge, how long its answer can be asked for again. */
export const MERGE_TOKEN_LIFETIME = 10 * MINUTE;

/** `history` is check-ins, duels, answered offers, flags, suggestions, reports and deleted lists. */
export type Holdings = Record<"lists" | "pendingSuggestions" | "history", number>;

/** The most that a merge may leave one account with. It is one transaction, so it must stay short. */
export const MERGE_LIMITS: Holdings = {
  lists: 2 * MAX_LISTS,
  pendingSuggestions: 2 * MAX_PENDING_SUGGESTIONS,
  history: 10_000,
};
export const MAX_GUEST_HISTORY = 3000;

/** A guest who brings nothing can always merge, so nobody is locked out of their account. */
export function isTooMuchToMerge(account: Holdings, guest: Holdings): boolean {
  const isOver = (kind: keyof Holdings) =>
    guest[kind] > 0 && account[kind] + guest[kind] > MERGE_LIMITS[kind];
  return (
    guest.history > MAX_GUEST_HISTORY ||
    (["lists", "pendingSuggestions", "history"] as const).some(isOver)
  );
}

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

/** Of check-ins that each count on their own side, those past the five in 30 days. */
export function extraCheckIns<C extends Deed & { venue: number }>(checkIns: readonly C[]): C[] {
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
  private readonly byVenue = new Map<number, PairDeed[]>();

  add(deed: PairDeed): void {
    for (const venue of deed.pair) this.byVenue.set(venue, [...this.at(venue), deed]);
  }

  /** Whether it repeats a pair within seven days, or is one too many for either of its venues. */
  clashesWith(deed: PairDeed): boolean {
    return deed.pair.some((venue) => {
      const near = this.at(venue).filter(({ at }) => Math.abs(at - deed.at) < REMATCH_AFTER);
      const others = near.filter(({ byGuest }) => byGuest !== deed.byGuest);
      const isRematch = others.some(({ pair }) => pairKey(pair) === pairKey(deed.pair));
      return isRematch || (others.length > 0 && near.length >= OFFERS_PER_VENUE);
    });
  }

  private at(venue: number): PairDeed[] {
    return this.byVenue.get(venue) ?? [];
  }
}

/** The duels that clash with earlier ones, or overfill a day on which both sides fought. */
export function surplusDuels<D extends PairDeed>(duels: readonly D[]): D[] {
  const sideDays = new Set(duels.map(({ byGuest, at }) => `${byGuest} ${calendarDay(at)}`));
  const keptOnDay = new Map<number, number>();
  const kept = new KeptPairs();
  return inOrder(duels).filter((duel) => {
    const day = calendarDay(duel.at);
    const count = keptOnDay.get(day) ?? 0;
    if (count >= DUELS_PER_DAY && sideDays.has(`${!duel.byGuest} ${day}`)) return true;
    if (kept.clashesWith(duel)) return true;
    keptOnDay.set(day, count + 1);
    kept.add(duel);
    return false;
  });
}

/** The open offers that clash. The guest's come before the account's, since an answer may be queued. */
export function surplusOffers<O extends PairDeed & { isOpen: boolean }>(offers: readonly O[]): O[] {
  const kept = new KeptPairs();
  return offers
    .toSorted((a, b) => +a.isOpen - +b.isOpen || +b.byGuest - +a.byGuest)
    .filter((offer) => {
      if (offer.isOpen && kept.clashesWith(offer)) return true;
      kept.add(offer);
      return false;
    });
}
