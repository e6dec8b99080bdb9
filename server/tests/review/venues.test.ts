import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { importFile } from "../../src/catalogue/import";
import { geoJson, plainCsv, polygon, ring } from "../catalogue/files";
import { runPulse } from "../support/cli";
import { items, NEW_CITY, NEW_VENUE, refusal, startReview } from "./support";

test("a venue is added once on a spot, and again as a branch elsewhere", async () => {
  const { world, reviewer } = await startReview();
  const { venue } = (await reviewer.post("/review/venues", NEW_VENUE)).body;
  expect((await world.nobody.get(`/venues/${venue.id}`)).body).toMatchObject(NEW_VENUE);

  const twin = await reviewer.post("/review/venues", { ...NEW_VENUE, name: "KORDON MEZE" });
  expect(twin.body).toMatchObject({ reason: "already_listed", venue_id: venue.id });
  const branch = await reviewer.post("/review/venues", { ...NEW_VENUE, lat: 38.4192 });
  expect(branch.status).toBe(200);
  const onto = await reviewer.patch(`/review/venues/${branch.body.venue.id}`, { lat: venue.lat });
  expect(refusal(onto)).toEqual([409, "already_listed"]);
});

test.each([
  [{ name: "!!" }, 400, "invalid_request"],
  [{ name: "x".repeat(81) }, 400, "invalid_request"],
  [{ district: " " }, 400, "invalid_request"],
  [{ city: "ankara" }, 422, "outside_city"],
  [{ lat: 27.1287, lng: 38.4189 }, 422, "outside_city"],
  [{ city: "paris" }, 404, "unknown_city"],
])("%j is refused in a new venue and in an edit", async (wrong, ...expected) => {
  const { world, reviewer } = await startReview();
  const venue = await world.addVenue();
  const added = await reviewer.post("/review/venues", { ...NEW_VENUE, ...wrong });
  const edited = await reviewer.patch(`/review/venues/${venue.id}`, wrong);
  expect([refusal(added), refusal(edited)]).toEqual([expected, expected]);
  expect(await items(reviewer, "/review/venues", { city: "izmir" })).toEqual([venue]);
});

test("hiding takes a venue out of the deck and the ranking at once, but not out of the admin", async () => {
  const { world, reviewer } = await startReview();
  const [venue] = await world.addVenues([{ name: "Kırçiçeği" }, { name: "Other" }]);
  await world.addVotes(venue, 5);
  await world.recompute();
  const person = await world.visitor();
  const dealt = async () => (await person.get("/venues", { city: "izmir" })).body.venues.length;

  await reviewer.post(`/review/venues/${venue.id}/hide`);
  expect([await dealt(), (await world.top10()).entries]).toEqual([1, []]);
  for (const filter of [{ q: "kircicegi" }, { status: "hidden" }]) {
    expect(await items(reviewer, "/review/venues", { city: "izmir", ...filter })).toMatchObject([
      { id: venue.id, status: "hidden" },
    ]);
  }

  await reviewer.post(`/review/venues/${venue.id}/unhide`);
  expect([await dealt(), (await world.top10()).entries.length]).toEqual([2, 1]);
});

test("moved venues keep their votes, and rank in the new category after a recompute", async () => {
  const { world, reviewer } = await startReview();
  const [liked, quiet, left] = await world.addVenues(3);
  await world.addVotes(liked, 5);
  await world.recompute();
  const move = (venue_ids) => reviewer.post("/review/venues/move", { venue_ids, category: "pide" });

  expect(refusal(await move([left.id, randomUUID()]))).toEqual([404, "unknown_venue"]);
  await move([liked.id, quiet.id]);
  await world.recompute();

  const { entries } = await world.top10("all_time", { category: "pide" });
  expect(entries).toMatchObject([{ rank: 1, score: 5, venue: { id: liked.id } }]);
  const cafes = await items(reviewer, "/review/venues", { city: "izmir", category: "cafe" });
  expect(cafes).toEqual([left]);
});

test("a second import updates only what no reviewer has changed", async () => {
  const { world, reviewer } = await startReview();
  const file = join(world.env.PULSE_DATA_DIR, "venues.csv");
  const importRow = async (row) => {
    writeFileSync(file, `name,city,category,district,lat,lng,source_id\n${row},a1\n`);
    expect((await runPulse(["import", file], world.env)).status).toBe(0);
    return items(reviewer, "/review/venues", { city: "izmir" });
  };
  const [{ id }] = await importRow("Kordon,izmir,cafe,Konak,38.4189,27.1287");
  await reviewer.patch(`/review/venues/${id}`, { ...NEW_VENUE, category: "cafe" });
  await reviewer.post("/review/venues/move", { venue_ids: [id], category: "seafood" });
  await reviewer.post(`/review/venues/${id}/hide`);

  expect(await importRow("Kordon Cafe,izmir,burger,Alsancak,38.4189,27.1287")).toMatchObject([
    { id, name: "Kordon Meze", category: "seafood", status: "hidden", district: "Alsancak" },
  ]);
});

test("a city is announced, filled out of sight, and then made live", async () => {
  const { world, reviewer } = await startReview();
  const bursa = async () => (await world.nobody.get("/cities")).body.cities.at(-1);
  const search = () => world.nobody.get("/venues/search", { city: "bursa" });

  await reviewer.post("/review/cities", { ...NEW_CITY, name: "Bura" });
  await reviewer.put("/review/cities/bursa", NEW_CITY);
  expect(await bursa()).toMatchObject({ ...NEW_CITY, status: "soon" });
  const again = await reviewer.post("/review/cities", { ...NEW_CITY, slug: "b", name: "IZMIR" });
  expect(refusal(again)).toEqual([409, "name_taken"]);

  await reviewer.post("/review/venues", { ...NEW_VENUE, city: "bursa", lat: 40.19, lng: 29.06 });
  expect(await items(reviewer, "/review/venues", { city: "bursa" })).toHaveLength(1);
  expect(refusal(await search())).toEqual([422, "city_not_live"]);

  await reviewer.post("/review/cities/bursa/launch");
  expect([(await bursa()).status, (await search()).body.venues.length]).toEqual(["live", 1]);
});

test("a district follows from the position, or else takes the spelling in use", async () => {
  const { world, reviewer } = await startReview();
  const districts = geoJson(polygon({ name: "Konak" }, ring(38.4, 27.1, 38.45, 27.15)));
  await importFile(world.ctx, plainCsv("Vapur,izmir,cafe,Karşıyaka,38.5,27.1"), { districts });
  const add = async (name, lat, district) =>
    (await reviewer.post("/review/venues", { ...NEW_VENUE, name, lat, district })).body;

  expect((await add("Mola", 38.42, null)).venue.district).toBe("Konak");
  expect((await add("Liman", 38.42, "Buca")).venue.district).toBe("Konak");
  expect(await add("Telve", 38.5, "")).toMatchObject({
    reason: "invalid_request",
    field: "district",
  });
  const { venue } = await add("Telve", 38.5, "karsiyaka");
  expect(venue.district).toBe("Karşıyaka");
  const moved = await reviewer.patch(`/review/venues/${venue.id}`, { lat: 38.43 });
  expect(moved.body.venue.district).toBe("Konak");
});
