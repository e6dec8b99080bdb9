export interface Named {
  key: number;
  foldedName: string;
}

const GRAM = 3;
const START = "^";

function gramsOf(text: string): Set<string> {
  const grams = new Set<string>();
  for (let at = 0; at + GRAM <= text.length; at++) grams.add(text.slice(at, at + GRAM));
  return grams;
}

/** Finds names by any part of them, reading only those that share the query's rarest three letters. */
export class NameIndex<T extends Named> {
  private readonly entries = new Map<number, T>();
  private readonly keysByGram = new Map<string, number[]>();

  set(entry: T): void {
    const previous = this.entries.get(entry.key);
    this.entries.set(entry.key, entry);
    if (previous?.foldedName === entry.foldedName) return;
    // The grams of a former name stay behind, and `find` sees through them.
    for (const gram of gramsOf(START + entry.foldedName)) {
      const keys = this.keysByGram.get(gram);
      if (!keys) this.keysByGram.set(gram, [entry.key]);
      else if (!previous || !keys.includes(entry.key)) keys.push(entry.key);
    }
  }

  /** Names that begin with the folded query, then those that hold it further on. */
  *find(query: string): Generator<T> {
    for (const key of this.candidates(START + query)) {
      const entry = this.entries.get(key)!;
      if (entry.foldedName.startsWith(query)) yield entry;
    }
    for (const key of this.candidates(query)) {
      const entry = this.entries.get(key)!;
      if (entry.foldedName.indexOf(query) > 0) yield entry;
    }
  }

  private candidates(text: string): Iterable<number> {
    const lists = [...gramsOf(text)].map((gram) => this.keysByGram.get(gram) ?? []);
    return lists.sort((a, b) => a.length - b.length)[0] ?? this.entries.keys();
  }
}
