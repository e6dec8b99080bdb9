import { foldName, foldWords } from "@pulse/domain/rules/names";
import type { Category } from "@pulse/domain/schemas/categories";

/** A shorter word would turn up at the start of unrelated ones: "bar" in "Barbaros". */
const SHORTEST_STEM = 4;

type Searchable = Pick<Category, "name_tr" | "name_en" | "words">;

/**
 * The categories that a search means, in either language: it is the start of one of their names or
 * words ("kahv"), or holds one with a Turkish ending ("balıkçı"). Matches by name come first.
 */
export function matchCategories<T extends Searchable>(
  categories: readonly T[],
  query: string
): T[] {
  const whole = foldName(query);
  const typed = foldWords(query);
  const matches = (term: string): boolean => {
    const stem = foldName(term);
    return (
      [stem, ...foldWords(term)].some((word) => word.startsWith(whole)) ||
      (stem.length >= SHORTEST_STEM && [whole, ...typed].some((word) => word.startsWith(stem)))
    );
  };
  const byName = categories.filter(({ name_tr, name_en }) => [name_tr, name_en].some(matches));
  return [...new Set([...byName, ...categories.filter(({ words }) => words.some(matches))])];
}
