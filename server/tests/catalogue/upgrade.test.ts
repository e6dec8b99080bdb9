import { readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { importFile } from "../../src/catalogue/import";
import { startWorld } from "../support";
import { emptyDatabase } from "../support/databases";
import { startingCategories } from "./catalogue";
import { plainCsv } from "./files";

const released = (version) =>
  readFileSync(join(import.meta.dirname, `../operations/releases/${version}.sql`), "utf8");

/** Opens a release's database in which a reviewer has made these changes. */
async function upgraded(changes = "", version = "0.1.0") {
  const { env, remove } = await emptyDatabase({ embedded: true });
  onTestFinished(remove);
  const file = new Sqlite(join(env.PULSE_DATA_DIR, "pulse.db"));
  file.exec(`pragma foreign_keys = off; ${released(version)}; ${changes}`);
  const before = file.prepare("select id, category_key from venues order by key").all();
  file.close();

  const world = await startWorld({ beside: { env } });
  const { categories } = (await world.nobody.get("/categories")).body;
  return {
    world,
    before,
    categories,
    venues: await world.db.read.selectFrom("venues").selectAll().orderBy("key").execute(),
    holders: (word) =>
      categories.filter(({ words }) => words.includes(word)).map(({ slug }) => slug),
  };
}

const ownCategory = (slug, name, word) =>
  `insert into categories (id, slug, name_tr, name_en, description_tr, description_en, color, words, sort)
   values ('${crypto.randomUUID()}', '${slug}', '${name}', '${name}', '', '', '#112233', '["${word}"]', 12);`;

test("an untouched database gets the categories of a new one, and no venue moves", async () => {
  const { categories, venues, before, holders } = await upgraded();
  const content = ({ slug, words, sort, description_en }) => ({
    slug,
    words,
    sort,
    description_en,
  });
  expect(categories.map(content)).toEqual((await startingCategories()).map(content));
  expect(categories).toHaveLength(18);
  expect(["börek", "pub", "midye"].map(holders)).toEqual([["bakery"], ["pub"], ["street-food"]]);
  expect(venues).toMatchObject(before);
});

test("words, sentences and an order that a reviewer edited stay", async () => {
  const { categories, holders } = await upgraded(`
    update categories set words = '["kahvaltı","börek"]' where slug = 'breakfast';
    update categories set description_en = 'Ours', sort = -1 where slug = 'cocktail';`);
  expect(["börek", "simit", "pub"].map(holders)).toEqual([["breakfast"], ["bakery"], ["pub"]]);
  expect(categories[0]).toMatchObject({ slug: "cocktail", description_en: "Ours" });
  expect(categories.slice(1, 3).map(({ slug }) => slug)).toEqual(["burger", "breakfast"]);
});

test("a reviewer's own category of the same slug or name stays, and no word is lost", async () => {
  const { categories, holders } = await upgraded(
    ownCategory("bakery", "Ekmekçi", "ekmek") + ownCategory("dumplings", "Mantı", "hingel")
  );
  expect(categories).toHaveLength(18);
  expect(categories.find(({ slug }) => slug === "bakery")).toMatchObject({
    name_tr: "Ekmekçi",
    words: ["ekmek"],
  });
  expect(["börek", "hingel"].map(holders)).toEqual([["breakfast"], ["dumplings"]]);
});

test("photos imported as http become https", async () => {
  const { venues } = await upgraded(
    `update venues set photo_urls = '["http://example.com/a?b=http://c","/photos/1"]'`
  );
  expect(JSON.parse(venues[0].photo_urls)).toEqual([
    "https://example.com/a?b=http://c",
    "/photos/1",
  ]);
});

test("a category that was retired under 0.2.0 still leads to the one that took its venues", async () => {
  const { world } = await upgraded(
    `update categories set retired = 1 where slug = 'manti';
     insert into activity_log (id, action, subject_ids, changes, created_at)
     select id, 'retire_category', json_array(id), '[{"field":"move_to","to":"lokanta"}]', 1
     from categories where slug = 'manti';`,
    "0.2.0"
  );
  const { steps } = await importFile(world.ctx, plainCsv("Sinop Mantı,izmir,,,38.43,27.14"));
  expect(steps[0].candidate.category.slug).toBe("lokanta");
});
