import { randomUUID } from "node:crypto";
import type { Selectable } from "kysely";
import { foldName } from "@pulse/domain/rules/names";
import type { Queries } from "../../database";
import type { Tables } from "../../tables";
import { FIRST_CATEGORIES } from "../first-release/categories";
import { ADDED_CATEGORIES, ADDED_WORDS, NEW_DESCRIPTIONS, ORDER } from "./categories";

type Row = Selectable<Tables["categories"]>;

const namesOf = (category: Pick<Row, "slug" | "name_tr" | "name_en">): string[] =>
  [category.slug, category.name_tr, category.name_en].map(foldName);
const asReleased = (row: Row) => FIRST_CATEGORIES.find(({ slug }) => slug === row.slug);
const hasOwnWords = (row: Row): boolean => row.words !== JSON.stringify(asReleased(row)?.words);
const without = (taken: readonly string[], words: readonly string[]): string[] =>
  words.filter((word) => !taken.some((other) => foldName(other) === foldName(word)));

function newDescription(row: Row) {
  const released = asReleased(row);
  const isUnedited =
    row.description_tr === released?.description_tr &&
    row.description_en === released.description_en;
  return isUnedited ? NEW_DESCRIPTIONS[row.slug] : undefined;
}

/** Adds six categories and moves their words to them. No venue moves, and a reviewer's work stays. */
export async function addMoreCategories(db: Queries): Promise<void> {
  const rows = await db.selectFrom("categories").selectAll().orderBy("sort").execute();
  const takenNames = new Set(rows.flatMap(namesOf));
  const reviewersWords: string[] = rows
    .filter((row) => !row.retired && hasOwnWords(row))
    .flatMap((row) => [...JSON.parse(row.words), ...namesOf(row)]);
  const added = ADDED_CATEGORIES.filter(
    (category) => !namesOf(category).some((name) => takenNames.has(name))
  ).map((category) => ({ ...category, words: without(reviewersWords, category.words) }));
  const claimedWords = [...reviewersWords, ...added.flatMap(({ words }) => words)];

  const present = [...rows, ...added].map(({ slug }) => slug);
  const isReordered = FIRST_CATEGORIES.some(({ slug }, at) => present[at] !== slug);
  const order = isReordered ? present : [...new Set([...ORDER, ...present])];

  for (const row of rows) {
    const offered = [...JSON.parse(row.words), ...(ADDED_WORDS[row.slug] ?? [])];
    const words = hasOwnWords(row) ? row.words : JSON.stringify(without(claimedWords, offered));
    await db
      .updateTable("categories")
      .set({ ...newDescription(row), words, sort: order.indexOf(row.slug) })
      .where("key", "=", row.key)
      .execute();
  }
  for (const category of added) {
    const [words, sort] = [JSON.stringify(category.words), order.indexOf(category.slug)];
    await db
      .insertInto("categories")
      .values({ ...category, id: randomUUID(), words, sort })
      .execute();
  }
}
