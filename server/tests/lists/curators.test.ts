import { randomUUID } from "node:crypto";
import { MAX_LISTS } from "@pulse/domain/rules/limits";
import { HOUR } from "@pulse/domain/rules/time";
import { expect, it } from "vitest";
import { startWorld, times } from "../support";
import { idsOf } from "./support";

async function startCurating(fields = { display_name: "Ege Sofrası" }) {
  const world = await startWorld();
  const [curator, venues] = [await world.curator(fields), await world.addVenues(3)];
  const id = randomUUID();
  const usual = { city: "izmir", title: "Coffee", intro: "", status: "published" };
  const write = (body, { as = curator, to = id } = {}) =>
    as.put(`/curator-lists/${to}`, { ...usual, venue_ids: idsOf(venues), ...body });
  const tab = async (city = "izmir") =>
    (await world.nobody.get("/curator-lists", { city })).body.lists;
  const own = async () => (await curator.get("/me/curator-lists")).body.lists;
  return { world, curator, venues, id, write, tab, own };
}

it("shows a list to everyone only while it is published, and only in its city", async () => {
  const { world, venues, id, write, tab, own } = await startCurating();
  const byId = () => world.nobody.get(`/curator-lists/${id}`);
  await write({ status: "draft" });
  expect([await tab(), (await byId()).status]).toEqual([[], 404]);

  const ordered = venues.toReversed();
  const { body } = await write({ venue_ids: idsOf(ordered), intro: "Three cups." });
  expect(body.list).toMatchObject({ curator_name: "Ege Sofrası", venue_count: 3, venues: ordered });
  expect([await tab(), (await byId()).body, await tab("ankara")]).toEqual([[body.list], body, []]);

  await write({ status: "draft" });
  expect(await tab()).toEqual([]);
  expect(await own()).toMatchObject([{ id, status: "draft", published_at: null }]);
});

it("casts no votes and moves no rank", async () => {
  const { world, curator, venues, write, tab } = await startCurating();
  await world.addVotes(venues[1], 6);
  await world.addVotes(venues[0], 5);
  await world.recompute();
  const before = (await world.top10()).entries;
  await write();
  await world.recompute();
  const standing = ({ venue, rank, score }) => [venue.id, rank, score];
  expect((await world.top10()).entries.map(standing)).toEqual(before.map(standing));
  expect((await tab())[0].venues.map(({ ranks }) => ranks.all_time)).toEqual([2, 1, null]);
  expect(await curator.export()).toMatchObject({ votes: [], saved: [], profile: { points: 0 } });
});

it("puts the newest first, and does not lift a list for being edited", async () => {
  const { world, write, tab } = await startCurating();
  await write({ title: "First" });
  world.clock.advance(HOUR);
  await write({ title: "Second" }, { to: randomUUID() });
  world.clock.advance(HOUR);
  await write({ title: "First, edited" });
  expect((await tab()).map(({ title }) => title)).toEqual(["Second", "First, edited"]);
});

it("publishes 1 to 30 listed venues of one city, and changes nothing when it refuses", async () => {
  const { world, write, tab } = await startCurating();
  const many = idsOf(await world.addVenues(31));
  const [far, hidden] = await world.addVenues([{ city: "ankara" }, { status: "hidden" }]);
  const { body } = await write({ venue_ids: many.slice(1), intro: "ğ".repeat(300) });
  for (const [change, reason] of [
    [{ venue_ids: many }, "invalid_request"],
    [{ venue_ids: [] }, "empty_list"],
    [{ venue_ids: [many[0], far.id] }, "wrong_city"],
    [{ venue_ids: [many[0], hidden.id] }, "unknown_venue"],
    [{ venue_ids: [randomUUID()] }, "unknown_venue"],
    [{ intro: "ğ".repeat(301) }, "invalid_request"],
    [{ title: " " }, "invalid_request"],
    [{ city: "atlantis" }, "unknown_city"],
  ]) {
    expect((await write(change)).body.reason).toBe(reason);
  }
  expect(await tab()).toEqual([body.list]);
  expect((await write({ venue_ids: [], status: "draft" })).status).toBe(200);
});

it("lets a curator without a display name draft, but not publish", async () => {
  const { write } = await startCurating({ display_name: null });
  expect((await write()).body.reason).toBe("no_display_name");
  expect((await write({ status: "draft" })).status).toBe(200);
});

it("is written by its own curator and nobody else", async () => {
  const { world, write, tab } = await startCurating();
  await write();
  const others = [world.nobody, await world.linked(), await world.curator()];
  const answers = await Promise.all(others.map((as) => write({ title: "Taken" }, { as })));
  expect(answers.map(({ body }) => body.reason)).toEqual([
    "unauthorized",
    "forbidden",
    "not_your_list",
  ]);
  expect(await tab()).toMatchObject([{ title: "Coffee" }]);
  expect((await others[2].get("/me/curator-lists")).body.lists).toEqual([]);
});

it("shows readers no venue that was hidden or moved, while the curator can still edit", async () => {
  const { world, venues, write, tab, own } = await startCurating();
  await write();
  await world.changeVenue(venues[0], { status: "hidden" });
  expect((await write({ title: "Edited" })).status).toBe(200);
  expect(await tab()).toMatchObject([{ venue_count: 2, venues: venues.slice(1) }]);
  expect((await own())[0].venues[0]).toMatchObject({ id: venues[0].id, status: "hidden" });

  const ankara = (await world.ctx.guide.current()).catalogue.city("ankara");
  for (const venue of venues.slice(1)) await world.changeVenue(venue, { city_key: ankara.key });
  expect(await tab()).toEqual([]);
});

it("shows no list of someone who is no longer a curator", async () => {
  const { world, write, tab } = await startCurating();
  await write();
  await world.db.write((tx) => tx.updateTable("profiles").set({ role: "user" }).execute());
  expect(await tab()).toEqual([]);
});

it("refuses a curator's 101st list, and still takes edits", async () => {
  const { write } = await startCurating();
  await write();
  await times(MAX_LISTS - 1, () => write({}, { to: randomUUID() }));
  expect((await write({}, { to: randomUUID() })).body.reason).toBe("list_limit");
  expect((await write({ title: "Edited" })).status).toBe(200);
});

it("refuses an edit made from an older version, but not a repeat", async () => {
  const { curator, id, write, own } = await startCurating();
  const base_version = (await write()).body.list.version;
  const renamed = await write({ title: "Tea", base_version });
  expect((await write({ title: "Tea", base_version })).body).toEqual(renamed.body);
  const stale = (version) => write({ intro: "From the other tab.", base_version: version });
  expect((await stale(base_version)).body.reason).toBe("changed_meanwhile");

  const draft = (await curator.post(`/curator-lists/${id}/unpublish`)).body.list;
  expect((await stale(renamed.body.list.version)).status).toBe(409);
  expect(await own()).toEqual([draft]);
  expect(draft).toMatchObject({ title: "Tea", intro: "", status: "draft", venue_count: 3 });

  await curator.delete(`/curator-lists/${id}`);
  expect([(await stale(draft.version)).status, await own()]).toEqual([409, []]);
});

it("deletes a draft, and only its own curator's", async () => {
  const { world, curator, id, write, own } = await startCurating();
  const [path, other] = [`/curator-lists/${id}`, await world.curator()];
  await write();
  expect((await curator.delete(path)).body.reason).toBe("still_published");
  expect((await other.post(`${path}/unpublish`)).status).toBe(404);

  await curator.post(`${path}/unpublish`);
  await other.delete(path);
  expect(await own()).toHaveLength(1);
  for (const _ of ["first", "repeat"]) expect((await curator.delete(path)).status).toBe(200);
  expect([await own(), await world.rows("curator_items")]).toEqual([[], []]);
});
