import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { NEW_CITY, refusal, startReview } from "./support";

test("a city that is only announced, and its venues, are closed on every route", async () => {
  const { world, reviewer } = await startReview();
  await reviewer.post("/review/cities", NEW_CITY);
  const [me, venue] = [await world.curator(), await world.addVenue({ city: "bursa" })];
  const board = { city: "bursa", category: "cafe" };
  const list = { ...board, title: "Early", venue_ids: [venue.id], status: "published" };

  const byVenue = [me.get(`/venues/${venue.id}`), me.vote(venue), me.checkIn(venue)];
  for (const answer of byVenue) expect(refusal(await answer)).toEqual([404, "unknown_venue"]);
  const byCity = [
    ...["/venues", "/venues/search", "/duels/next", "/top10"].map((path) =>
      me.get(path, { ...board, view: "trend" })
    ),
    me.post("/suggestions", { ...board, name: venue.name }),
    me.put(`/curator-lists/${randomUUID()}`, list),
  ];
  for (const answer of byCity) expect(refusal(await answer)).toEqual([422, "city_not_live"]);
  const { categories } = (await me.get("/categories", board)).body;
  expect(categories.filter(({ venue_count }) => venue_count > 0)).toEqual([]);
});
