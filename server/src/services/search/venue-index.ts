import { LRUCache } from "lru-cache";
import type { CategoryRow, StoredVenue } from "../guide/catalogue";
import { isAnd, runsOf, TermIndex, wordsOf, type Hit } from "./terms";

interface Field {
  weight: number;
  termsOf(venue: StoredVenue, category: CategoryRow): readonly string[];
  shortestBeginning?: number;
}

const NAME_WEIGHT = 10;

const known = (...texts: (string | null)[]) => texts.filter((text) => text !== null);

/** Districts and categories repeat, and folding them anew would be half the work of indexing. */
const sharedTerms = new LRUCache<string, string[]>({
  max: 2000,
  memoMethod: (text) => [...wordsOf(text), ...runsOf(text)],
});

/** Where a word may be found, and what it is worth there. */
const FIELDS: Field[] = [
  { weight: NAME_WEIGHT, termsOf: ({ name }) => wordsOf(name) },
  // These are most of the terms, and a short beginning has already found their first word.
  { weight: NAME_WEIGHT, termsOf: ({ name }) => runsOf(name), shortestBeginning: 6 },
  {
    weight: 7,
    termsOf: ({ district, neighbourhood, branch }, { slug, name_tr, name_en }) =>
      known(district, neighbourhood, branch, slug, name_tr, name_en).flatMap((text) =>
        sharedTerms.memo(text)
      ),
  },
  {
    weight: 5,
    termsOf: ({ address, near_neighbourhood }) =>
      known(address, near_neighbourhood).flatMap(wordsOf),
  },
];

/** For a venue whose whole name was typed. More than a typo loses, and no more than a word earns. */
const WHOLE_NAME_POINTS = 60;

/** Further words only cost time: they count as part of the whole text alone. */
const MOST_WORDS = 8;

/** One typed word, and what it earned at each slot. */
interface Typed {
  word: string;
  points: Uint8Array;
  isInName: Uint8Array;
}

/** The words alone, each pair run together, and all of them, with the words that each stands for. */
function spellingsOf(words: readonly string[], typed: Typed[]): Map<string, Typed[]> {
  const runs = typed.flatMap((one, at) => (at === 0 ? [[one]] : [[one], [typed[at - 1]!, one]]));
  const spellings = new Map<string, Typed[]>();
  const add = (text: string, run: Typed[]) =>
    spellings.set(text, [...(spellings.get(text) ?? []), ...run]);
  for (const run of runs) add(run.map(({ word }) => word).join(""), run);
  return spellings.set(words.join(""), typed);
}

/**
 * Finds one city's venues by the words of their names, whereabouts and categories. It uses
 * MiniSearch's term tree and scores into flat arrays: MiniSearch itself makes an object of every
 * hit, and "cafe" hits most of a city.
 */
export class VenueIndex {
  private readonly fields = FIELDS.map((field) => ({
    ...field,
    index: new TermIndex(field.shortestBeginning),
  }));
  /** Each version of a venue takes a new slot, so that no term ever has to be removed. */
  private readonly slots: (StoredVenue | undefined)[] = [];
  /** By slot, so that scoring need not visit each venue. */
  private readonly nameLengths: number[] = [];
  private readonly slotOf = new Map<StoredVenue, number>();

  has(venue: StoredVenue): boolean {
    return this.slotOf.has(venue);
  }

  add(venue: StoredVenue, category: CategoryRow): void {
    const slot = this.slots.push(venue) - 1;
    this.slotOf.set(venue, slot);
    this.nameLengths.push(venue.foldedName.length);
    for (const field of this.fields) field.index.add(slot, field.termsOf(venue, category));
  }

  keepOnly(isCurrent: (venue: StoredVenue) => boolean): void {
    for (const [venue, slot] of this.slotOf) {
      if (isCurrent(venue)) continue;
      this.slots[slot] = undefined;
      this.slotOf.delete(venue);
    }
  }

  get isMostlyEmpty(): boolean {
    return this.slots.length > 2 * this.slotOf.size;
  }

  /** Tells `found` of each venue that matches every word, and how well. */
  match(query: string, found: (venue: StoredVenue, points: number) => void): void {
    const typed = this.score(wordsOf(query));
    if (typed.length === 0) return;
    const first = (typed.find(({ word }) => !isAnd(word)) ?? typed[0]!).points;
    for (let slot = 0; slot < first.length; slot++) {
      const venue = first[slot] ? this.slots[slot] : undefined;
      if (!venue) continue;
      let total = 0;
      let lettersInName = 0;
      let hasAll = true;
      for (const { word, points, isInName } of typed) {
        hasAll &&= points[slot]! > 0 || isAnd(word);
        total += points[slot]!;
        if (isInName[slot]) lettersInName += word.length;
      }
      if (!hasAll) continue;
      // A typo may have dropped one letter.
      const lacking = Math.max(0, this.nameLengths[slot]! - lettersInName);
      found(venue, lacking <= 1 ? total + WHOLE_NAME_POINTS - lacking : total);
    }
  }

  private score(words: readonly string[]): Typed[] {
    const perSlot = () => new Uint8Array(this.slots.length);
    const typed = words
      .slice(0, MOST_WORDS)
      .map((word) => ({ word, points: perSlot(), isInName: perSlot() }));
    if (typed.length === 0) return typed;

    for (const field of this.fields) {
      const isName = field.weight === NAME_WEIGHT;
      const credit = (run: Typed[], hits: Iterable<Hit>) => {
        for (const [slots, closeness] of hits) {
          const earned = field.weight * closeness;
          for (const { points, isInName } of run) {
            for (const slot of slots) {
              if (earned > points[slot]!) points[slot] = earned;
              if (isName) isInName[slot] = 1;
            }
          }
        }
      };
      for (const [text, run] of spellingsOf(words, typed)) credit(run, field.index.like(text));
      for (const one of typed) credit([one], field.index.stemsOf(one.word));
    }
    return typed;
  }
}
