import { REVIEW_ACTIONS } from "@pulse/domain/rules/review";
import { DAY } from "@pulse/domain/rules/time";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createReviewContext } from "../../src/services/review/review-context";
import { addCity } from "../../src/services/review/cities";
import { FARM } from "../fraud/support";
import { startWorld, times } from "../support";
import {
  flag,
  items,
  KONAK,
  NEW_CATEGORY,
  NEW_CITY,
  NEW_VENUE,
  shareList,
  startReview,
  suggest,
  upload,
  voteAsGuest,
} from "./support";

/** One of each write, in the order of `REVIEW_ACTIONS`. */
async function doEverything(world, reviewer) {
  const person = await world.linked({ email: "private@example.com" });
  const [approved, rejected] = await times(2, (n) => suggest(person, `Secret place ${n}`));
  const { id: flagId } = await flag(world, person);
  const slugs = (await reviewer.get("/review/categories")).body.categories.map(({ slug }) => slug);
  const create = { width: 9, height: 9, channels: 3, background: "red" };

  await reviewer.post(`/review/suggestions/${approved.id}/approve`, KONAK);
  await reviewer.post(`/review/suggestions/${rejected.id}/reject`);
  const { venue } = (await reviewer.post("/review/venues", NEW_VENUE)).body;
  const path = `/review/venues/${venue.id}`;
  await reviewer.patch(path, { district: "Alsancak" });
  await reviewer.post(`${path}/hide`);
  await reviewer.post(`${path}/unhide`);
  await reviewer.post(`/review/venues/${(await world.addVenue()).id}/merge`, { into: venue.id });
  await reviewer.post("/review/venues/move", { venue_ids: [venue.id], category: "cafe" });
  await reviewer.post("/review/venues/hide", { venue_ids: [venue.id] });
  await reviewer.post("/review/venues/unhide", { venue_ids: [venue.id] });
  const photo = await upload(reviewer, venue, await sharp({ create }).jpeg().toBuffer());
  await reviewer.delete(`${path}/photos`, { url: photo.body.venue.photo_urls[0] });
  await reviewer.post("/review/categories", NEW_CATEGORY);
  await reviewer.put("/review/categories/ramen", { color: "#112233" });
  await reviewer.put("/review/category-order", { slugs: ["ramen", ...slugs] });
  await reviewer.post("/review/categories/ramen/retire", {});
  await reviewer.post("/review/categories/ramen/restore");
  await reviewer.post("/review/cities", NEW_CITY);
  await reviewer.put("/review/cities/bursa", { name: "Yeşil Bursa" });
  await reviewer.post("/review/cities/bursa/launch");
  await reviewer.post("/review/cities/bursa/unlaunch");
  await reviewer.delete("/review/cities/bursa");
  await reviewer.put("/review/curators", { email: person.email, display_name: "Private name" });
  await reviewer.patch(`/review/curators/${person.id}`, { display_name: "Secret name" });
  await reviewer.delete(`/review/curators/${person.id}`);
  await reviewer.post(`/review/flags/${flagId}/uphold`);
  await reviewer.post(`/review/flags/${flagId}/dismiss`);
  const crowd = await times(22, () => voteAsGuest(world, venue, { from: FARM }));
  const holds = (await reviewer.get("/review/holds")).body;
  const [held] = holds.items[0].identities;
  await reviewer.post("/review/blocks", { user_ids: [person.id, crowd[0].id] });
  await reviewer.delete(`/review/blocks/${person.id}`);
  await reviewer.post("/review/blocks/lift", { user_ids: [crowd[0].id] });
  await reviewer.post(`${path}/release`, { user_ids: [held.user_id] });
  await reviewer.post("/review/holds/release", { until: holds.latest_at });
  const another = await flag(world, person);
  await reviewer.post(`/review/flag-groups/${another.id}/uphold`);
  await reviewer.post(`/review/flag-groups/${another.id}/dismiss?status=upheld`);
  await world.recompute();
  await reviewer.post(`/review/watch-list/${venue.id}/check`, { reason: "unconfirmed_score" });
  const share_token = await shareList(person, "Secret list");
  for (const verdict of ["dismiss", "take-down"]) {
    const { report } = (await person.post("/reports", { share_token, reason: "offensive" })).body;
    await reviewer.post(`/review/reports/${report.id}/${verdict}`);
  }
  return { person, accomplice: crowd[0], venue };
}

const activity = (reviewer) => items(reviewer, "/review/activity", { limit: 100 });

test("every write under /review is logged once, with ids and no personal data", async () => {
  const { world, reviewer } = await startReview();
  const { person, venue } = await doEverything(world, reviewer);

  const entries = await activity(reviewer);
  expect(entries.map(({ action }) => action).toReversed()).toEqual(REVIEW_ACTIONS);
  expect(Object.fromEntries(entries.map((entry) => [entry.action, entry]))).toMatchObject({
    reject_suggestion: { subjects: [{ kind: "suggestion", name: "Secret place 1" }] },
    edit_venue: {
      reviewer_id: reviewer.id,
      user_id: null,
      subjects: [{ id: venue.id, kind: "venue", name: venue.name }],
      changes: [{ field: "district", from: "Konak", to: "Alsancak" }],
    },
    move_venues: { changes: [{ field: "category", to: "cafe" }] },
    edit_category: { subjects: [{ slug: "ramen" }], changes: [{ field: "color", to: "#112233" }] },
    remove_city: { changes: [{ field: "name", from: "Yeşil Bursa", to: null }] },
    rename_curator: { user_id: person.id, display_name: "Secret name", subjects: [] },
    dismiss_flag: { subjects: [{ kind: "flag", name: "swipe_limit" }] },
  });
  expect(JSON.stringify(await world.rows("activity_log"))).not.toMatch(/@|private|secret/i);

  const paths = Object.entries((await world.nobody.get("/openapi.json")).body.paths);
  const writes = paths
    .filter(([path]) => path.startsWith("/review/"))
    .flatMap(([, methods]) => Object.keys(methods).filter((method) => method !== "get"));
  expect(writes).toHaveLength(REVIEW_ACTIONS.length);
});

test("entries outlive the people in them, without a trace of who they were", async () => {
  const { world, reviewer } = await startReview();
  const { person, accomplice } = await doEverything(world, reviewer);
  for (const one of [person, accomplice, reviewer]) await one.delete("/me");

  const rows = await world.rows("activity_log");
  expect(rows.filter((row) => row.reviewer_key !== null || row.user_key !== null)).toEqual([]);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${person.id}|${reviewer.id}`));
  const entries = await activity(await world.reviewer());
  expect(entries).toHaveLength(REVIEW_ACTIONS.length);
  expect(JSON.stringify(entries)).not.toMatch(/Secret (name|list|place 1)/);
});

test("a refused write leaves no entry, and a write that cannot be logged does not happen", async () => {
  const { world, reviewer } = await startReview();
  await reviewer.post("/review/venues", { ...NEW_VENUE, city: "ankara" });
  expect(await activity(reviewer)).toEqual([]);

  await world.db.write((tx) => tx.schema.dropTable("activity_log").execute());
  expect((await reviewer.post("/review/venues", NEW_VENUE)).status).toBe(500);
  expect(await world.rows("venues")).toEqual([]);
});

test("a reviewer who is deleted or loses the role after their token was checked writes nothing", async () => {
  const { world, reviewer } = await startReview();
  const [{ key }] = await world.rows("profiles");
  const write = () => addCity(createReviewContext(world.ctx, key, "add_city"), NEW_CITY);

  await world.db.write((tx) => tx.updateTable("profiles").set({ role: "user" }).execute());
  await expect(write()).rejects.toMatchObject({ status: 403 });
  await reviewer.delete("/me");
  await expect(write()).rejects.toMatchObject({ status: 401 });
  expect(await world.rows("activity_log")).toEqual([]);
});

test("writes that race their reviewer's deletion succeed or get 401", async () => {
  const { reviewer } = await startReview();
  const add = (n) => reviewer.post("/review/venues", { ...NEW_VENUE, name: `Venue ${n}` });
  const answers = await times(9, (n) => (n === 2 ? reviewer.delete("/me") : add(n)));
  expect(answers.filter(({ status }) => ![200, 401].includes(status))).toEqual([]);
});

test("screen counts add up the days asked for", async () => {
  const world = await startWorld();
  const view = (screen) => world.nobody.post("/events", { screen, session_id: "one" });
  await times(2, () => view("Top10"));
  world.clock.advance(DAY);
  await view("Top10");
  await view("Discover");
  const reviewer = await world.reviewer();
  const counts = async (days) =>
    (await reviewer.get("/review/screen-counts", { days })).body.screens.map(Object.values);

  expect((await counts(2)).join(" ")).toBe("Top10,3 Discover,1");
  expect((await counts(1)).join(" ")).toBe("Discover,1 Top10,1");
});

test("the database itself refuses to change or remove an entry", async () => {
  const { world, reviewer } = await startReview();
  await reviewer.post("/review/blocks", { user_ids: [(await world.visitor()).id] });
  const before = await world.rows("activity_log");
  const changes = [
    { action: "lift_block" },
    { created_at: 0 },
    { changes: "[1]" },
    { reviewer_key: null },
    { user_key: before[0].reviewer_key },
  ];
  const attempts = [
    ...changes.map((change) => (tx) => tx.updateTable("activity_log").set(change).execute()),
    (tx) => tx.deleteFrom("activity_log").execute(),
  ];
  for (const attempt of attempts)
    await expect(world.db.write(attempt)).rejects.toThrow("append-only");
  expect(await world.rows("activity_log")).toEqual(before);
});
