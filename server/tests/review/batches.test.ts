import { expect, test } from "vitest";
import { items, NEW_VENUE, refusal, startReview } from "./support";

const find = async (reviewer, filter) =>
  (await reviewer.get("/review/venues", { city: "izmir", ...filter })).body;
const namesOf = ({ items }) => items.map(({ name }) => name);
const branches = (count, name) =>
  Array.from({ length: count }, (_, n) => ({ name, lat: 38.4 + n / 1000 }));

test("venues are sorted by name, and filtered by district and the start of a word", async () => {
  const { world, reviewer } = await startReview();
  await world.addVenues([
    { name: "Zeytin" },
    { name: "Kurukahveci Yavuz" },
    { name: "Tarihi Çiya Kebap", district: "Urla", status: "hidden" },
    { name: "çiya", district: "Çeşme" },
    { name: "Ada", district: "" },
  ]);
  const found = async (filter) => namesOf(await find(reviewer, filter)).join();

  expect(await found()).toBe("Ada,çiya,Kurukahveci Yavuz,Tarihi Çiya Kebap,Zeytin");
  expect(await found({ q: "CIYA" })).toBe("çiya,Tarihi Çiya Kebap");
  expect(await found({ q: "ciyakeb", district: "Urla" })).toBe("Tarihi Çiya Kebap");
  expect([await found({ q: "ciye" }), await found({ q: "!" })]).toEqual(["", ""]);
  expect((await reviewer.get("/review/districts", { city: "izmir" })).body).toEqual({
    districts: ["Çeşme", "Konak", "Urla"],
  });
});

test("all that a filter finds are hidden, moved and listed again, each in one logged write", async () => {
  const { world, reviewer } = await startReview();
  await world.addVenues([...branches(135, "Zincir"), ...branches(2, "Zincir Ekspres"), {}]);
  const { total, names } = await find(reviewer, { q: "zincir" });
  expect([total, names.map(Object.values).join(" ")]).toEqual([137, "Zincir,135 Zincir Ekspres,2"]);
  const matching = { city: "izmir", q: "zincir", total };

  const hidden = await reviewer.post("/review/venues/hide", { matching });
  expect(hidden.body.changed).toBe(137);
  expect(namesOf(await find(reviewer, { status: "active" }))).toEqual(["Venue 138"]);
  await reviewer.post("/review/venues/move", { matching, category: "burger" });
  await reviewer.post("/review/venues/unhide", { matching });

  expect((await find(reviewer, { status: "active", category: "burger" })).total).toBe(137);
  const edited = (await world.rows("venues")).map((venue) => venue.edited);
  expect(new Set(edited)).toEqual(new Set(["[]", '["status","category_key"]']));
  const log = await items(reviewer, "/review/activity");
  expect(log.map(({ subject_count }) => subject_count)).toEqual([137, 137, 137]);
});

test("a filter that now finds more than the reviewer saw changes nothing", async () => {
  const { world, reviewer } = await startReview();
  await world.addVenues(branches(3, "Zincir"));
  const hide = (selection) => reviewer.post("/review/venues/hide", selection);
  const stale = await hide({ matching: { city: "izmir", q: "zincir", total: 2 } });
  expect(refusal(stale)).toEqual([409, "changed_meanwhile"]);
  expect(refusal(await hide({}))).toEqual([400, "invalid_request"]);
  expect((await find(reviewer, { status: "active" })).total).toBe(3);
});

test("listing again never puts two of one name on a spot", async () => {
  const { world, reviewer } = await startReview();
  const listed = await world.addVenue(NEW_VENUE);
  const [twin, ...pair] = await world.addVenues([NEW_VENUE, { name: "Çift" }, { name: "ÇİFT" }], {
    status: "hidden",
  });

  const { body } = await reviewer.post(`/review/venues/${twin.id}/unhide`);
  expect(body).toMatchObject({ reason: "already_listed", venue_id: listed.id });
  const venue_ids = [twin, ...pair].map(({ id }) => id);
  expect((await reviewer.post("/review/venues/unhide", { venue_ids })).body.changed).toBe(1);
  expect(namesOf(await find(reviewer, { status: "active" }))).toEqual(["Çift", "Kordon Meze"]);
});
