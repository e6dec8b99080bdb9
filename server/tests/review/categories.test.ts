import { expect, test } from "vitest";
import { items, NEW_CATEGORY, NEW_VENUE, refusal, startReview, suggest } from "./support";

const published = async (world) => (await world.nobody.get("/categories")).body.categories;
const slugs = async (world) => (await published(world)).map(({ slug }) => slug);
const retire = (reviewer, slug, move_to) =>
  reviewer.post(`/review/categories/${slug}/retire`, { move_to });

test("a new category is published last, and keeps its slug when renamed", async () => {
  const { world, reviewer } = await startReview();
  await reviewer.post("/review/categories", NEW_CATEGORY);
  expect((await published(world)).at(-1)).toMatchObject(NEW_CATEGORY);

  const renamed = { ...NEW_CATEGORY, name_en: "Soup", color: "#112233", words: ["udon"] };
  await reviewer.put("/review/categories/ramen", { ...renamed, slug: "other" });
  expect((await published(world)).at(-1)).toMatchObject(renamed);
});

test.each([
  [{ slug: "cafe" }, 409],
  [{ name_tr: "KAHVALTI" }, 409],
  [{ slug: "Mantı" }, 400],
  [{ color: "red" }, 400],
  [{ words: ["--"] }, 400],
])("a category with %j is refused", async (wrong, status) => {
  const { world, reviewer } = await startReview();
  const answer = await reviewer.post("/review/categories", { ...NEW_CATEGORY, ...wrong });
  expect([answer.status, (await slugs(world)).length]).toEqual([status, 18]);
});

test("an order must name every category once", async () => {
  const { world, reviewer } = await startReview();
  const reversed = (await slugs(world)).toReversed();
  const order = (slugs) => reviewer.put("/review/category-order", { slugs });
  await order(reversed);
  for (const wrong of [reversed.slice(1), [...reversed, "cafe"], reversed.with(0, "cafe")]) {
    expect(refusal(await order(wrong))).toEqual([409, "incomplete_order"]);
  }
  expect(await slugs(world)).toEqual(reversed);
});

test("retiring moves the venues, hidden ones too, their votes and the pending suggestions", async () => {
  const { world, reviewer } = await startReview();
  const liked = await world.addVenue();
  await world.addVenue({ status: "hidden", edited: '["name"]' });
  await world.addVotes(liked, 5);
  await suggest(await world.visitor(), "Kahveci", { category: "cafe" });

  await retire(reviewer, "cafe", "dessert");
  await world.recompute();

  expect(await slugs(world)).not.toContain("cafe");
  const moved = await items(reviewer, "/review/venues", { city: "izmir", category: "dessert" });
  expect(moved.map(({ ranks }) => ranks.all_time)).toEqual([1, null]);
  expect((await world.rows("venues")).map(({ edited }) => edited).sort()).toEqual([
    '["category_key"]',
    '["name","category_key"]',
  ]);
  expect(await items(reviewer, "/review/suggestions")).toMatchObject([{ category: "dessert" }]);
});

test("a category in use needs another one as the destination", async () => {
  const { world, reviewer } = await startReview();
  await world.addVenue({ status: "hidden" });
  await suggest(await world.visitor(), "Kordon Meze");
  expect((await retire(reviewer, "pide")).status).toBe(200);

  expect(refusal(await retire(reviewer, "cafe"))).toEqual([422, "needs_destination"]);
  expect(refusal(await retire(reviewer, "meyhane"))).toEqual([422, "needs_destination"]);
  expect(refusal(await retire(reviewer, "cafe", "cafe"))).toEqual([422, "needs_destination"]);
  expect(refusal(await retire(reviewer, "cafe", "pide"))).toEqual([404, "unknown_category"]);
});

test("the last category stays, and a retired one can be brought back", async () => {
  const { world, reviewer } = await startReview();
  const [last, ...others] = (await slugs(world)).toReversed();
  for (const slug of others) await retire(reviewer, slug);
  expect(refusal(await retire(reviewer, last))).toEqual([422, "last_category"]);
  const { categories } = (await reviewer.get("/review/categories")).body;
  expect(categories.filter(({ retired }) => retired)).toHaveLength(17);

  await reviewer.post("/review/categories/cafe/restore");
  expect(await slugs(world)).toEqual([last, "cafe"]);
});

test("a venue added while its category is retired never stays behind in it", async () => {
  const { world, reviewer } = await startReview();
  const [, added] = await Promise.all([
    retire(reviewer, "meyhane", "seafood"),
    reviewer.post("/review/venues", NEW_VENUE),
  ]);
  const { venues } = (await world.nobody.get("/venues/search", { city: "izmir" })).body;
  expect(venues.map(({ category }) => category)).toEqual(added.status === 200 ? ["seafood"] : []);
});
