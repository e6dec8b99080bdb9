import { changeCatalogue } from "../../src/services/guide/catalogue-changes";

/** Gives a district of İzmir a square around the city's centre, or the ring given. */
export async function addOutline(world, name, ring) {
  const { catalogue } = await world.ctx.guide.current();
  const { key, center_lat, center_lng } = catalogue.city("izmir");
  const corners = [-1, 1, 1, -1, -1].map((east, n) => [east, n === 2 || n === 3 ? 1 : -1]);
  ring ??= corners.map(([east, north]) => [center_lng + east / 50, center_lat + north / 50]);
  const outline = { type: "MultiPolygon", coordinates: [[ring]] };
  const row = { city_key: key, name, outline: JSON.stringify(outline) };
  await changeCatalogue(world.db, (tx) => tx.insertInto("district_outlines").values(row).execute());
  return outline;
}
