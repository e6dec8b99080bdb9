export interface Named {
  key: number;
  foldedName: string;
}

const GRAM = 3;
const START = "^";
/** The gram that every name has. */
const ANY = "";

function gramsOf(text: string): Set<string> {
  const grams = new Set<string>();
  for (let at = 0; at + GRAM <= text.length; at++) grams.add(text.slice(at, at + GRAM));
  return grams;
}

/** Above every key. */
const AFTER_BEGINNINGS = 2 ** 31;

/** Where `find` gives an entry. It does not shift when other entries come or go. */
export function positionOf({ key, foldedName }: Named, query: string): number {
  return foldedName.startsWith(query) ? key : AFTER_BEGINNINGS + key;
}

function* keysFrom(ascending: readonly number[], least: number): Generator<number> {
  let [low, high] = [0, ascending.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ascending[middle]! < least) low = middle + 1;
    else high = middle;
  }
  while (low < ascending.length) yield ascending[low++]!;
}

/** Finds names by any part of them, reading only those that share the query's rarest three letters. */
export class NameIndex<T extends Named> {
  private readonly entries = new Map<number, T>();
  private readonly keysByGram = new Map<string, number[]>();
  private readonly untidyGrams = new Set<string>();

  set(entry: T): void {
    const previous = this.entries.get(entry.key);
    this.entries.set(entry.key, entry);
    if (previous?.foldedName === entry.foldedName) return;
    // The grams of a former name stay behind, and `find` sees through them.
    for (const gram of gramsOf(START + entry.foldedName).add(ANY)) {
      if (!this.keysByGram.has(gram)) this.keysByGram.set(gram, []);
      const keys = this.keysByGram.get(gram)!;
      if (entry.key <= (keys.at(-1) ?? -1)) this.untidyGrams.add(gram);
      keys.push(entry.key);
    }
  }

  /** Names that begin with the folded query, then those that hold it further on, from a position. */
  *find(query: string, from = 0): Generator<T> {
    for (const key of keysFrom(this.candidates(START + query), from)) {
      const entry = this.entries.get(key)!;
      if (entry.foldedName.startsWith(query)) yield entry;
    }
    for (const key of keysFrom(this.candidates(query), from - AFTER_BEGINNINGS)) {
      const entry = this.entries.get(key)!;
      if (entry.foldedName.indexOf(query) > 0) yield entry;
    }
  }

  /** By key, since servers learn of venues in different orders and a cursor must be good on each. */
  private candidates(text: string): number[] {
    const keysOf = (gram: string) => this.keysByGram.get(gram) ?? [];
    const rarest = [...gramsOf(text), ANY].sort((a, b) => keysOf(a).length - keysOf(b).length)[0]!;
    if (this.untidyGrams.delete(rarest)) {
      this.keysByGram.set(
        rarest,
        [...new Set(keysOf(rarest))].sort((a, b) => a - b)
      );
    }
    return keysOf(rarest);
  }
}
