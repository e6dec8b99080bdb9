import { foldName } from "@pulse/domain/rules/names";
import type { CategoryRow } from "../../services/guide/catalogue";
import { namesOf, type PlacingCategory } from "./categories";

/** The categories in use, each also with the words of those that were retired into it. */
export function withInheritedWords(rows: readonly CategoryRow[]): PlacingCategory[] {
  const all = rows.map((row) => ({ ...row, words: JSON.parse(row.words) as string[] }));
  const inUse = all.filter(({ retired }) => !retired);
  const taken = new Set(inUse.flatMap(({ words }) => words.map(foldName)));
  // An heir was in use when it was named, so the line of them has no loop.
  const lastHeir = (key: number | null): PlacingCategory | undefined => {
    const heir = all.find((category) => category.key === key);
    return heir?.retired ? lastHeir(heir.heir_key) : heir;
  };
  for (const category of all.filter(({ retired }) => retired)) {
    const words = [...category.words, ...namesOf(category)];
    lastHeir(category.heir_key)?.words.push(...words.filter((word) => !taken.has(foldName(word))));
  }
  return inUse;
}
