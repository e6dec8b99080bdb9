import { DAY } from "./time";

export const SWIPES_PER_DUEL = 8;
export const OFFERS_AHEAD = 5;
export const REMATCH_AFTER = 7 * DAY;
export const OFFERS_PER_VENUE = 3;

export type Pair = readonly [number, number];

/** The same for both orders of a pair. */
export function pairKey([a, b]: Pair): string {
  return a < b ? `${a}:${b}` : `${b}:${a}`;
}

export interface Duellist {
  venue: number;
  category: number;
}

export interface PairingRequest {
  /** The venues to draw on, those the user knows best first. Read only as far as needed. */
  duellists: Iterable<Duellist>;
  /** The pairs offered to this user in the last seven days. */
  offered: readonly Pair[];
  count: number;
}

/** How far to read on in the hope of pairs that share no venue, before settling for some that do. */
const PATIENCE = 60;

export function pickPairs({ duellists, offered, count }: PairingRequest): Pair[] {
  const taken = new Set(offered.map(pairKey));
  const appearances = new Map<number, number>();
  const appear = (venue: number) => appearances.set(venue, (appearances.get(venue) ?? 0) + 1);
  const hasRoom = (venue: number) => (appearances.get(venue) ?? 0) < OFFERS_PER_VENUE;
  offered.flat().forEach(appear);

  const picked: Pair[] = [];
  const seen = new Map<number, number[]>();
  const pairUp = (venue: number, rivals: number[], isFree: (venue: number) => boolean): boolean => {
    if (picked.length >= count || !isFree(venue)) return false;
    const rival = rivals.find(
      (other) => other !== venue && isFree(other) && !taken.has(pairKey([other, venue]))
    );
    if (rival === undefined) return false;
    const pair = [rival, venue] as const;
    picked.push(pair);
    taken.add(pairKey(pair));
    pair.forEach(appear);
    return true;
  };
  const isUnpicked = (venue: number) => hasRoom(venue) && !picked.some((p) => p.includes(venue));
  const pairAgain = () => {
    for (const rivals of seen.values()) {
      for (const venue of rivals) while (pairUp(venue, rivals, hasRoom));
    }
  };

  let read = 0;
  for (const { venue, category } of duellists) {
    if (picked.length >= count) break;
    const rivals = seen.get(category) ?? [];
    if (!hasRoom(venue) || rivals.includes(venue)) continue;
    pairUp(venue, rivals, isUnpicked);
    seen.set(category, [...rivals, venue]);
    if (++read % PATIENCE === 0) pairAgain();
  }
  pairAgain();
  return picked;
}
