import { randomUUID } from "node:crypto";
import { foldName } from "@pulse/domain/rules/names";
import type {
  CategoryEdit,
  CategoryOrder,
  NewCategory,
  ReviewedCategories,
} from "@pulse/domain/schemas/review-catalogue";
import type { Updateable } from "kysely";
import { presentCategory } from "../guide/directory";
import type { CategoryRow } from "../guide/catalogue";
import { askForRecompute } from "../ranking/recompute";
import { Refusal } from "../refusal";
import { writeCatalogue, type CatalogueWrite } from "./catalogue-write";
import type { ReviewContext } from "./review-context";
import { changesOf } from "./edits";
import { reviseVenues } from "./venue-rows";

export async function listAllCategories(review: ReviewContext): Promise<ReviewedCategories> {
  const { catalogue } = await review.guide.current();
  const counts = await review.read
    .selectFrom("venues")
    .select((eb) => ["category_key", eb.fn.countAll<number>().as("venues")])
    .where("merged_into", "is", null)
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

const NAME_FIELDS = ["slug", "name_tr", "name_en"] as const;
type Names = Pick<CategoryRow, (typeof NAME_FIELDS)[number]>;

/** An import names a category by any of these, so each must lead to one alone. */
function checkNamesAreFree(others: readonly Names[], category: Names): void {
  for (const field of NAME_FIELDS) {
    const name = foldName(category[field]);
    const holder = others.find((other) => NAME_FIELDS.some((its) => foldName(other[its]) === name));
    if (!holder) continue;
    const message = `The category "${holder.slug}" has that name or slug.`;
    throw new Refusal(409, "name_taken", message, { field });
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

export async function addCategory(review: ReviewContext, category: NewCategory): Promise<void> {
  await writeCatalogue(review, async (write) => {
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
  review: ReviewContext,
  slug: string,
  { base, ...edit }: CategoryEdit
): Promise<void> {
  await writeCatalogue(review, async (write) => {
    const category = findCategory(write, slug);
    const present = presentCategory(category);
    const changes = changesOf(present, edit, base);
    if (changes.length === 0) return { isRepeat: true };
    const others = write.directory.categories.filter((other) => other !== category);
    checkNamesAreFree(others, { ...present, ...edit });
    const words = JSON.stringify(edit.words ?? present.words);
    return { ...(await update(write, category, { ...edit, words })), changes };
  });
}

export async function orderCategories(
  review: ReviewContext,
  { slugs, base }: CategoryOrder
): Promise<void> {
  await writeCatalogue(review, async (write) => {
    const open = write.directory.openCategories;
    if (slugs.length !== open.length || !open.every(({ slug }) => slugs.includes(slug))) {
      throw new Refusal(409, "incomplete_order", "Name each category that is in use exactly once.");
    }
    const order = open.map(({ slug }) => slug);
    if (changesOf({ slugs: order }, { slugs }, base && { slugs: base }).length === 0) {
      return { isRepeat: true };
    }
    for (const one of open) await update(write, one, { sort: slugs.indexOf(one.slug) });
    const moved = slugs.filter((slug, at) => slug !== order[at]);
    const changes = changesOf(
      { order: order.filter((slug) => moved.includes(slug)) },
      { order: moved }
    );
    return { ids: moved.map((slug) => write.directory.category(slug).id), changes };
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

export async function retireCategory(
  review: ReviewContext,
  slug: string,
  moveTo?: string
): Promise<void> {
  await writeCatalogue(review, async (write) => {
    const category = write.directory.category(slug);
    if (write.directory.openCategories.length === 1) {
      throw new Refusal(422, "last_category", "The last category cannot be retired.");
    }
    const heir = moveTo === undefined ? undefined : write.directory.category(moveTo);
    if (heir === category || (!heir && (await isInUse(write, category)))) {
      const message =
        "Name another category in move_to, for the venues and suggestions of this one.";
      throw new Refusal(422, "needs_destination", message, { field: "move_to" });
    }
    await update(write, category, { retired: 1, heir_key: heir?.key ?? null });
    if (!heir) return { ids: [category.id] };

    const venues = await write.tx
      .selectFrom("venues")
      .select(["key", "edited", "category_key"])
      .where("category_key", "=", category.key)
      .execute();
    await reviseVenues(write, venues, { category_key: heir.key });
    await write.tx
      .updateTable("suggestions")
      .set({ category_key: heir.key })
      .where("category_key", "=", category.key)
      .where("status", "=", "pending")
      .execute();
    await askForRecompute(write.tx);
    return { ids: [category.id], changes: changesOf({}, { move_to: heir.slug }) };
  });
}

/** It comes back empty, at the end of the order. */
export async function restoreCategory(review: ReviewContext, slug: string): Promise<void> {
  await writeCatalogue(review, (write) => {
    const category = findCategory(write, slug);
    const sort = category.retired ? lastSort(write) : category.sort;
    return update(write, category, { retired: 0, sort });
  });
}
