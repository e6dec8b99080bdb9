import { TAG_NAMES } from "@pulse/domain/rules/tags";
import { LRUCache } from "lru-cache";
import type { CategoryRow, StoredVenue } from "../guide/catalogue";
import { CLOSENESS, runsOf, TermIndex, wordsOf, type Hit } from "./terms";
import { Vagueness, type VaguenessOf } from "./vagueness";

interface Field {
  about: "name" | "place" | "kind" | "street";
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

const shared = (...texts: (string | null)[]) =>
  known(...texts).flatMap((text) => sharedTerms.memo(text));

/** Where a word may be found, and what it is worth there. */
const FIELDS: Field[] = [
  { about: "name", weight: NAME_WEIGHT, termsOf: ({ name }) => wordsOf(name) },
  // These are most of the terms, and a short beginning has already found their first word.
  { about: "name", weight: NAME_WEIGHT, termsOf: ({ name }) => runsOf(name), shortestBeginning: 6 },
  {
    about: "place",
    weight: 7,
    termsOf: ({ district, neighbourhood, branch }) => shared(district, neighbourhood, branch),
  },
  {
    about: "kind",
    weight: 7,
    termsOf: ({ tags }, { slug, name_tr, name_en }) =>
      shared(
        slug,
        name_tr,
        name_en,
        ...tags.flatMap((tag) => [TAG_NAMES.en[tag], TAG_NAMES.tr[tag]])
      ),
  },
  {
    about: "street",
    weight: 5,
    termsOf: ({ address, near_neighbourhood }) =>
      known(address, near_neighbourhood).flatMap(wordsOf),
  },
];

/** For a venue whose whole name was typed. With a slip, it stays behind those that have the very word. */
const WHOLE_NAME_POINTS = { exact: 60, nearly: 19 };
const EXACT_IN_NAME = NAME_WEIGHT * CLOSENESS.same;
const STEM_IN_NAME = NAME_WEIGHT * CLOSENESS.stem;
/** What a vaguer word counts for, so that it cannot lift a typo above the very name. */
const VAGUE_SHARE = 1 / 4;

/** Further words only cost time: they count as part of the whole text alone. */
const MOST_WORDS = 8;

/** One typed word, and what it earned at each slot. */
interface Typed {
  word: string;
  vagueness: number;
  /** What it is a word of, somewhere in the city. */
  usedFor: Set<Field["about"]>;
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

const namesKind = ({ vagueness }: Typed): boolean =>
  vagueness === Vagueness.category || vagueness === Vagueness.premises;

/** Beside a whole name, a word that other names have may be one too many. A place narrows the search. */
const mayBeTooMany = ({ vagueness, usedFor }: Typed): boolean =>
  vagueness > Vagueness.telling || (usedFor.has("name") && !usedFor.has("place"));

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

  constructor(private readonly vaguenessOf: VaguenessOf) {}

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

  /** Tells `found` of each venue that has the query's least vague words, and how well it matches. */
  match(query: string, found: (venue: StoredVenue, points: number) => void): void {
    const typed = this.score(wordsOf(query));
    const least = Math.min(...typed.map(({ vagueness }) => vagueness));
    const needed = typed.filter(({ vagueness }) => vagueness === least);
    const kinds = least === Vagueness.telling ? typed.filter(namesKind) : [];

    const pointsAt = (slot: number): number => {
      const has = ({ points }: Typed) => points[slot]! > 0;
      const forName = this.wholeNamePoints(typed, slot);
      const total = typed.reduce(
        (sum, { points, vagueness }) => sum + points[slot]! * (vagueness > least ? VAGUE_SHARE : 1),
        forName
      );
      const isNamed = needed.some(({ isInName }) => isInName[slot]);
      // "Çiya restaurant" means Çiya, whatever it is, but "Kadıköy restaurant" means restaurants.
      if (needed.every(has)) return isNamed || kinds.length === 0 || kinds.some(has) ? total : 0;
      const isForgiven =
        isNamed && forName > 0 && needed.every((one) => has(one) || mayBeTooMany(one));
      return isForgiven ? total / 2 : 0;
    };

    const counts = new Uint8Array(this.slots.length);
    for (const { points } of needed) {
      for (let slot = 0; slot < counts.length; slot++) if (points[slot]) counts[slot]!++;
    }
    const fewest = Math.max(1, needed.length - 1);
    for (let slot = 0; slot < counts.length; slot++) {
      const points = counts[slot]! >= fewest && this.slots[slot] && pointsAt(slot);
      if (points) found(this.slots[slot]!, points);
    }
  }

  private wholeNamePoints(typed: readonly Typed[], slot: number): number {
    let letters = 0;
    let exactLetters = 0;
    for (const { word, points, isInName } of typed) {
      if (isInName[slot] && points[slot]! > STEM_IN_NAME) letters += word.length;
      if (points[slot] === EXACT_IN_NAME) exactLetters += word.length;
    }
    const length = this.nameLengths[slot]!;
    if (exactLetters >= length) return WHOLE_NAME_POINTS.exact;
    // A typo may have dropped one letter.
    return letters >= length - 1 ? WHOLE_NAME_POINTS.nearly : 0;
  }

  private score(words: readonly string[]): Typed[] {
    const typed = words.slice(0, MOST_WORDS).map((word, at): Typed => ({
      word,
      vagueness: this.vaguenessOf(word, at === words.length - 1),
      usedFor: new Set(),
      points: new Uint8Array(this.slots.length),
      isInName: new Uint8Array(this.slots.length),
    }));
    if (typed.length === 0) return typed;

    for (const { about, weight, index } of this.fields) {
      const credit = (run: Typed[], hits: Iterable<Hit>) => {
        for (const [slots, closeness] of hits) {
          const earned = weight * closeness;
          for (const { points, isInName } of run) {
            for (const slot of slots) {
              if (earned > points[slot]!) points[slot] = earned;
              if (about === "name") isInName[slot] = 1;
            }
          }
        }
      };
      for (const [text, run] of spellingsOf(words, typed)) credit(run, index.like(text));
      for (const one of typed) {
        credit([one], index.stemsOf(one.word));
        if (index.has(one.word)) one.usedFor.add(about);
      }
    }
    return typed;
  }
}
