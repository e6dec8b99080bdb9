import { expect, test } from "vitest";
import { NEW_CITY, NEW_VENUE, refusal, startReview, suggest } from "./support";

const URLA = { slug: "urla", name: "Urla", center_lat: 38.3229, center_lng: 26.764 };
const IN_URLA = { ...NEW_VENUE, district: "Urla", lat: 38.323, lng: 26.765 };

test("İzmir's venues in Urla still save once Urla is announced, and once it is live", async () => {
  const { reviewer } = await startReview();
  await reviewer.post("/review/cities", URLA);
  const { venue } = (await reviewer.post("/review/venues", IN_URLA)).body;
  await reviewer.post("/review/cities/urla/launch");

  expect((await reviewer.patch(`/review/venues/${venue.id}`, { lat: 38.324 })).status).toBe(200);
  const another = await reviewer.post("/review/venues", { ...IN_URLA, name: "Another" });
  expect(another.body).toMatchObject({ reason: "outside_city", field: "lat" });
});

test("a swapped centre is refused, in a new city and in an edit", async () => {
  const { reviewer } = await startReview();
  const swapped = { ...URLA, center_lat: URLA.center_lng, center_lng: URLA.center_lat };
  expect(refusal(await reviewer.post("/review/cities", swapped))).toEqual([422, "swapped_center"]);
  await reviewer.post("/review/cities", URLA);
  const edited = await reviewer.put("/review/cities/urla", swapped);
  expect(edited.body).toMatchObject({ reason: "swapped_center", field: "center_lat" });
});

test("a mistaken city is removed and its slug freed, but one that holds anything stays", async () => {
  const { world, reviewer } = await startReview();
  const before = (await world.nobody.get("/cities")).body;
  await reviewer.post("/review/cities", NEW_CITY);
  await reviewer.post("/review/cities/bursa/launch");
  await reviewer.delete("/review/cities/bursa");
  expect((await world.nobody.get("/cities")).body).toEqual(before);
  expect((await reviewer.post("/review/cities", NEW_CITY)).status).toBe(200);

  await world.addVenue({ city: "bursa", status: "hidden" });
  await suggest(await world.visitor(), "Kordon Meze");
  for (const slug of ["bursa", "izmir"]) {
    expect(refusal(await reviewer.delete(`/review/cities/${slug}`))).toEqual([409, "city_in_use"]);
  }
});

test("a centre far from the city's venues is refused, and a small correction is not", async () => {
  const { world, reviewer } = await startReview();
  await world.addVenue({ city: "ankara" });
  for (const [field, typo] of [
    ["center_lat", 3.99],
    ["center_lng", 33.85],
  ]) {
    const { body } = await reviewer.put("/review/cities/ankara", { [field]: typo });
    expect(body).toMatchObject({ reason: "center_too_far", field });
  }
  expect((await reviewer.put("/review/cities/ankara", { center_lat: 39.99 })).status).toBe(200);
});

test("a live city goes back to coming soon until somebody has voted there", async () => {
  const { world, reviewer } = await startReview();
  const venue = await world.addVenue();
  await reviewer.post("/review/cities/izmir/unlaunch");
  expect(refusal(await reviewer.get("/venues", { city: "izmir" }))).toEqual([422, "city_not_live"]);
  await reviewer.post("/review/cities/izmir/launch");
  await world.addVotes(venue, 1);
  expect(refusal(await reviewer.post("/review/cities/izmir/unlaunch"))).toEqual([
    409,
    "city_has_votes",
  ]);
});
