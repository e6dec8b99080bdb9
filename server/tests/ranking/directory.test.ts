import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { startWorld } from "../support";
import { addOutline } from "./outlines";

const districts = (world, headers) =>
  world.nobody.get("/districts", { city: "izmir" }, { headers });

test("districts join the listed venues' spellings with the outlines, most venues first", async () => {
  const world = await startWorld();
  const spellings = ["Karşıyaka", "KARSIYAKA", "Urla", "urla", "Urla", ""];
  await world.addVenues(spellings.map((district) => ({ district })));
  await world.addVenues([{ status: "hidden" }, { city: "bodrum" }], { district: "Buca" });
  const outline = await addOutline(world, "Karşıyaka");
  await addOutline(world, "Foça");
  expect((await districts(world)).body.districts).toEqual([
    { name: "Urla", venue_count: 3, outline: null },
    { name: "Karşıyaka", venue_count: 2, outline },
    { name: "Foça", venue_count: 0, outline },
  ]);
  expect((await world.nobody.get("/districts", { city: "nowhere" })).status).toBe(404);
});

test("asking again costs no body, on any server, until the districts change", async () => {
  const world = await startWorld();
  const venue = await world.addVenue();
  const again = { "if-none-match": (await districts(world)).headers.etag };
  await world.changeVenue(venue, { name: "Lodos" });
  const other = await startWorld({ beside: world });
  expect(await districts(other, again)).toMatchObject({ status: 304, body: "" });
  await addOutline(world, "Konak");
  expect((await districts(other, again)).body.districts[0].outline).not.toBeNull();
});

test("cities count their active venues", async () => {
  const world = await startWorld();
  await world.addVenues([{}, { category: "pide" }, { status: "hidden" }]);
  const { cities } = (await world.nobody.get("/cities")).body;
  const counts = Object.fromEntries(cities.map((city) => [city.slug, city.venue_count]));
  expect(counts).toMatchObject({ izmir: 2, bodrum: 0 });
});

test("of the venues that a phone holds, those still listed come back as they are now", async () => {
  const world = await startWorld();
  const [hidden, renamed] = await world.addVenues(2);
  await world.changeVenue(hidden, { status: "hidden" });
  await world.changeVenue(renamed, { name: "Poyraz" });
  const listed = (ids) => world.nobody.get("/venues/listed", { ids: ids.join() });
  const { body } = await listed([hidden.id, renamed.id, randomUUID(), renamed.id]);
  expect(body).toEqual({ venues: [{ ...renamed, name: "Poyraz" }] });
  expect((await listed(Array(100).fill(hidden.id))).status).toBe(200);
  expect((await listed(Array(101).fill(hidden.id))).status).toBe(400);
});
