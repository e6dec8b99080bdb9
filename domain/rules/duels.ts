import { DAY } from "./time";

export const SWIPES_PER_DUEL = 8;
export const OFFERS_AHEAD = 5;
export const MAX_SPARE_OFFERS = 40;
export const REMATCH_AFTER = 7 * DAY;
export const OFFERS_PER_VENUE = 3;

export type Pair = readonly [number, number];

/** The same for both orders of a pair. */
export function pairKey([a, b]: Pair): string {
  return a < b ? `${a}:${b}` : `${b}:${a}`;
}

export interface PairingRequest {
  /** The venues to draw on, the most wanted first. Read only as far as needed. */
  venues: Iterable<{ key: number; category_key: number }>;
  /** This user's pairs that are open, or were offered or answered in the last seven days. */
  offered: readonly Pair[];
  count: number;
  /** How many offers one venue may be in. */
  perVenue?: number;
}

/** How far to read on in the hope of pairs that share no venue, before settling for some that do. */
const PATIENCE = 60;

export function pickPairs(request: PairingRequest): Pair[] {
  const { venues, offered, count, perVenue = OFFERS_PER_VENUE } = request;
  const opponents = new Map<number, number[]>();
  const opponentsOf = (venue: number): number[] => {
    if (!opponents.has(venue)) opponents.set(venue, []);
    return opponents.get(venue)!;
  };
  const take = ([a, b]: Pair) => {
    opponentsOf(a).push(b);
    opponentsOf(b).push(a);
  };
  const hasRoom = (venue: number) => opponentsOf(venue).length < perVenue;
  offered.forEach(take);

  const picked: Pair[] = [];
  const seen = new Map<number, number[]>();
  const pairUp = (venue: number, rivals: number[], isFree: (venue: number) => boolean): boolean => {
    if (picked.length >= count || !isFree(venue)) return false;
    const rival = rivals.find(
      (other) => other !== venue && isFree(other) && !opponentsOf(venue).includes(other)
    );
    if (rival === undefined) return false;
    const pair = [rival, venue] as const;
    picked.push(pair);
    take(pair);
    return true;
  };
  const isUnpicked = (venue: number) => hasRoom(venue) && !picked.some((p) => p.includes(venue));
  const pairAgain = () => {
    for (const rivals of seen.values()) {
      for (const venue of rivals) while (pairUp(venue, rivals, hasRoom));
    }
  };

  let read = 0;
  for (const { key, category_key } of venues) {
    if (picked.length >= count) break;
    const rivals = seen.get(category_key) ?? [];
    if (!hasRoom(key) || rivals.includes(key)) continue;
    pairUp(key, rivals, isUnpicked);
    seen.set(category_key, [...rivals, key]);
    if (++read % PATIENCE === 0) pairAgain();
  }
  pairAgain();
  return picked;
}
