import { importFile } from "../../src/catalogue/import";
import { summarise } from "../../src/catalogue/report";
import { openDatabase } from "../../src/infrastructure/database/open";
import { readSettings } from "../../src/infrastructure/settings";
import { presentCategory } from "../../src/services/guide/directory";
import { startWorld } from "../support";
import { emptyDatabase } from "../support/databases";

export async function startingCategories() {
  const { env, remove } = await emptyDatabase({ embedded: true });
  const db = await openDatabase(readSettings(env), false);
  const rows = await db.read.selectFrom("categories").selectAll().orderBy("sort").execute();
  await db.close().finally(remove);
  return rows.map(presentCategory);
}

/** A world without venues, and the means to import into it and look at the result. */
export async function emptyCatalogue() {
  const world = await startWorld();
  const venues = () =>
    world.db.read
      .selectFrom("venues")
      .innerJoin("cities", "cities.key", "city_key")
      .innerJoin("categories", "categories.key", "category_key")
      .select(["venues.id", "venues.name", "cities.slug as city", "categories.slug as category"])
      .select(["district", "lat", "lng", "photo_urls", "venues.status", "source_id", "from_osm"])
      .select(["address", "neighbourhood", "near_neighbourhood", "branch", "opening_hours"])
      .select(["website", "tags", "created_at"])
      .orderBy("venues.key")
      .execute();

  return {
    ...world,
    venues,
    contents: async () => (await venues()).map(({ id: _id, ...venue }) => venue),
    run: async (path, options) => summarise(await importFile(world.ctx, path, options)),
    async review(name, columns) {
      const venue = (await venues()).find((one) => one.name === name);
      await world.changeVenue(venue, { ...columns, edited: JSON.stringify(Object.keys(columns)) });
    },
  };
}
