import type { CategoryRow, CityRow } from "../guide/catalogue";
import { CLOSENESS, TermIndex, wordsOf } from "./terms";

/** How little a word says about which venue is meant. */
export const Vagueness = { telling: 0, category: 1, premises: 2, filler: 3 } as const;

const PREMISES = "cafe kafe restaurant restoran";
const FILLERS = "the ve and in";

/** The last word of a query may be unfinished. */
export type VaguenessOf = (word: string, isLast: boolean) => number;

export function vaguenessIn(city: CityRow, categories: readonly CategoryRow[]): VaguenessOf {
  const vague = new TermIndex();
  vague.add(Vagueness.filler, wordsOf(`${FILLERS} ${city.name}`));
  vague.add(Vagueness.premises, wordsOf(PREMISES));
  for (const { name_tr, name_en, words } of categories) {
    vague.add(Vagueness.category, [name_tr, name_en, ...JSON.parse(words)].flatMap(wordsOf));
  }
  return (word, isLast) => {
    const hits = [...vague.like(word), ...vague.stemsOf(word)].filter(
      ([, closeness]) => isLast || closeness !== CLOSENESS.beginning
    );
    return Math.max(Vagueness.telling, ...hits.flatMap(([levels]) => levels));
  };
}
