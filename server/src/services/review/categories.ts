import { randomUUID } from "node:crypto";
import { foldName } from "@pulse/domain/rules/names";
import type {
  CategoryFields,
  NewCategory,
  ReviewedCategories,
} from "@pulse/domain/schemas/review-catalogue";
import type { Updateable } from "kysely";
import { presentCategory } from "../guide/directory";
import type { CategoryRow } from "../guide/catalogue";
import { askForRecompute } from "../ranking/recompute";
import { Refusal } from "../refusal";
import { writeCatalogue, type CatalogueWrite } from "./catalogue-write";
import type { Desk } from "./desk";
import { recategorise } from "./venue-rows";

export async function listAllCategories(desk: Desk): Promise<ReviewedCategories> {
  const { catalogue } = await desk.guide.current();
  const counts = await desk.read
    .selectFrom("venues")
    .select((eb) => ["category_key", eb.fn.countAll<number>().as("venues")])
    .groupBy("category_key")
    .execute();
  const categories = catalogue.categories.map((category) => ({
    ...presentCategory(category),
    retired: category.retired === 1,
    venue_count: counts.find((row) => row.category_key === category.key)?.venues ?? 0,
  }));
  return { categories };
}

/** Retired ones too. */
function findCategory({ directory }: CatalogueWrite, slug: string): CategoryRow {
  return directory.categories.find((one) => one.slug === slug) ?? directory.category(slug);
}

const namesOf = (category: Pick<CategoryRow, "slug" | "name_tr" | "name_en">): string[] =>
  [category.slug, category.name_tr, category.name_en].map(foldName);

/** An import names a category by any of these, so each must lead to one alone. */
function checkNamesAreFree(others: readonly CategoryRow[], category: NewCategory): void {
  const names = namesOf(category);
  const holder = others.find((other) => namesOf(other).some((name) => names.includes(name)));
  if (holder) {
    throw new Refusal(409, "name_taken", `The category "${holder.slug}" has that name or slug.`);
  }
}

const lastSort = ({ directory }: CatalogueWrite): number =>
  Math.max(...directory.categories.map(({ sort }) => sort)) + 1;

async function update(
  { tx }: CatalogueWrite,
  category: CategoryRow,
  changes: Updateable<CategoryRow>
) {
  await tx.updateTable("categories").set(changes).where("key", "=", category.key).execute();
  return { ids: [category.id] };
}

export async function addCategory(desk: Desk, category: NewCategory): Promise<void> {
  await writeCatalogue(desk, async (write) => {
    checkNamesAreFree(write.directory.categories, category);
    const id = randomUUID();
    await write.tx
      .insertInto("categories")
      .values({ ...category, id, words: JSON.stringify(category.words), sort: lastSort(write) })
      .execute();
    return { ids: [id] };
  });
}

export async function editCategory(
  desk: Desk,
  slug: string,
  fields: CategoryFields
): Promise<void> {
  await writeCatalogue(desk, (write) => {
    const category = findCategory(write, slug);
    const others = write.directory.categories.filter((other) => other !== category);
    checkNamesAreFree(others, { ...fields, slug });
    return update(write, category, { ...fields, words: JSON.stringify(fields.words) });
  });
}

export async function orderCategories(desk: Desk, slugs: readonly string[]): Promise<void> {
  await writeCatalogue(desk, async (write) => {
    const open = write.directory.openCategories;
    if (slugs.length !== open.length || !open.every(({ slug }) => slugs.includes(slug))) {
      throw new Refusal(409, "incomplete_order", "Name each category that is in use exactly once.");
    }
    const moved = open.filter(({ slug, sort }) => slugs.indexOf(slug) !== sort);
    for (const one of moved) await update(write, one, { sort: slugs.indexOf(one.slug) });
    return { ids: moved.map(({ id }) => id) };
  });
}

async function isInUse({ tx }: CatalogueWrite, { key }: CategoryRow): Promise<boolean> {
  const venues = tx.selectFrom("venues").select("id").where("category_key", "=", key);
  const suggestions = tx
    .selectFrom("suggestions")
    .select("id")
    .where("category_key", "=", key)
    .where("status", "=", "pending");
  return Boolean(await venues.unionAll(suggestions).limit(1).executeTakeFirst());
}

export async function retireCategory(desk: Desk, slug: string, moveTo?: string): Promise<void> {
  await writeCatalogue(desk, async (write) => {
    const category = write.directory.category(slug);
    if (write.directory.openCategories.length === 1) {
      throw new Refusal(422, "last_category", "The last category cannot be retired.");
    }
    const heir = moveTo === undefined ? undefined : write.directory.category(moveTo);
    if (heir === category || (!heir && (await isInUse(write, category)))) {
      const message =
        "Name another category in move_to, for the venues and suggestions of this one.";
      throw new Refusal(422, "needs_destination", message);
    }
    await update(write, category, { retired: 1 });
    if (!heir) return { ids: [category.id] };

    await recategorise(write, ["category_key", [category.key]], heir.key);
    await write.tx
      .updateTable("suggestions")
      .set({ category_key: heir.key })
      .where("category_key", "=", category.key)
      .where("status", "=", "pending")
      .execute();
    await askForRecompute(write.tx);
    return { ids: [category.id, heir.id] };
  });
}

/** It comes back empty, at the end of the order. */
export async function restoreCategory(desk: Desk, slug: string): Promise<void> {
  await writeCatalogue(desk, (write) => {
    const category = findCategory(write, slug);
    const sort = category.retired ? lastSort(write) : category.sort;
    return update(write, category, { retired: 0, sort });
  });
}
