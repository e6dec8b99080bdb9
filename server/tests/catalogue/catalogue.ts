import { importFile } from "../../src/catalogue/import";
import { summarise } from "../../src/catalogue/report";
import { startWorld } from "../support";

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
      .select("created_at")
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
