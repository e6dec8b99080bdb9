import { foldWords } from "@pulse/domain/rules/names";
import SearchableMap from "minisearch/SearchableMap";

/** People leave these out, or type one for the other, as often as they get them right. */
const isAnd = (word: string): boolean => word === "ve" || word === "and";

export const wordsOf = (text: string): readonly string[] => foldWords(text.replaceAll("&", " ve "));

/** The ways that people run words together: each pair, and all of them. */
export function runsOf(text: string): string[] {
  const words = wordsOf(text);
  if (words.length < 2) return [];
  const pairs = words.slice(1).map((word, index) => words[index] + word);
  return [...pairs, words.join(""), words.filter((word) => !isAnd(word)).join("")];
}

/** How nearly a term is what was typed, out of ten. */
export const CLOSENESS = { same: 10, beginning: 8, typo: 5, stem: 4 };

/** Shorter words are a typo away from too many others. */
const SHORTEST_MISTYPED = 4;
const SHORTEST_STEM = 5;
const LONGEST_ENDING = 4;

export type Hit = [entries: readonly number[], closeness: number];

/** The library counts two swapped letters as two edits, and people as one. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2)
  );
}

/** Terms, each with the numbers of the entries that have it. */
export class TermIndex {
  private readonly terms = new SearchableMap<number[]>();

  /** Less than `shortestBeginning` letters find no longer term. */
  constructor(private readonly shortestBeginning = 1) {}

  add(entry: number, terms: readonly string[]): void {
    for (const term of new Set(terms)) {
      if (!term) continue;
      // An array that starts empty grows to 17 places, and most terms have one entry.
      const entries = this.terms.get(term);
      if (entries) entries.push(entry);
      else this.terms.set(term, [entry]);
    }
  }

  has(term: string): boolean {
    return this.terms.has(term);
  }

  /** Terms that are the text, begin with it, or are one typo away. A number has no typos. */
  *like(text: string): Generator<Hit> {
    yield [this.terms.get(text) ?? [], CLOSENESS.same];
    yield* this.beginningWith(text, CLOSENESS.beginning);
    if (/\d/.test(text)) return;
    if (text.length < SHORTEST_MISTYPED - 1) return;
    for (const [term, [entries]] of this.terms.fuzzyGet(text, 1)) {
      if (Math.max(term.length, text.length) >= SHORTEST_MISTYPED) yield [entries, CLOSENESS.typo];
    }
    for (const swapped of swapsOf(text)) yield [this.terms.get(swapped) ?? [], CLOSENESS.typo];
  }

  /** For a word with a Turkish ending ("Kadıköy'de"), or a slip in the last letter typed so far. */
  *stemsOf(word: string): Generator<Hit> {
    if (word.length <= SHORTEST_STEM || /\d/.test(word)) return;
    yield* this.beginningWith(word.slice(0, -1), CLOSENESS.stem);
    const shortest = Math.max(SHORTEST_STEM, word.length - LONGEST_ENDING);
    for (let length = shortest; length < word.length - 1; length++) {
      yield [this.terms.get(word.slice(0, length)) ?? [], CLOSENESS.stem];
    }
  }

  private *beginningWith(text: string, closeness: number): Generator<Hit> {
    if (text.length < this.shortestBeginning) return;
    for (const entries of this.terms.atPrefix(text).values()) yield [entries, closeness];
  }
}
