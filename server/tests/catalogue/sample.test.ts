import whichPolygon from "which-polygon";
import { expect, test } from "vitest";
import { seededDice } from "../../src/catalogue/sample/dice";
import { inventVenues } from "../../src/catalogue/sample/venues";
import { emptyCatalogue } from "./catalogue";

test("each sample city fills every category, and each venue lies in its district's outline", async () => {
  const catalogue = await emptyCatalogue();
  await inventVenues(catalogue.ctx, seededDice(35));
  const venues = await catalogue.venues();
  expect(new Set(venues.map(({ city, category }) => `${city} ${category}`)).size).toBe(5 * 18);

  const outlines = await catalogue.db.read.selectFrom("district_outlines").selectAll().execute();
  const features = outlines.map(({ name, outline }) => ({
    properties: { name },
    geometry: JSON.parse(outline),
  }));
  const around = whichPolygon({ features });
  const astray = venues.filter(({ lat, lng, district }) => around([lng, lat])?.name !== district);
  expect(astray).toEqual([]);
});
