import { randomUUID } from "node:crypto";
import { MAX_LIST_VENUES } from "@pulse/domain/rules/limits";
import { expect, it } from "vitest";
import { idsOf, startWithVisitor } from "./support";

async function startWithList(fields = () => ({})) {
  const started = await startWithVisitor();
  const list = started.aList(await fields(started));
  await started.send(list);
  const edit = (change, more) => started.me.patch(`/lists/${list.id}`, { edit: change, ...more });
  return { ...started, list, edit };
}

it("applies each edit to the present copy, whatever its author had seen", async () => {
  const { me, venues, list, edit } = await startWithList();
  const [a, b, c] = idsOf(venues);
  await edit({ type: "rename", title: " Kahvaltı " });
  for (const venue_id of [a, b, a]) await edit({ type: "add", venue_id });
  await edit({ type: "add", venue_id: c }, { acted_at: list.updated_at });
  await edit({ type: "reorder", venue_ids: [c, randomUUID(), a] });
  const { body } = await edit({ type: "remove", venue_id: a });
  expect(body.list).toMatchObject({ title: "Kahvaltı", venue_ids: [c, b] });
  expect((await me.get("/saved")).body.venues).toHaveLength(3);
});

it("adds and removes however late, but lets an earlier rename or reorder lose", async () => {
  const { venues, edit, stamp } = await startWithList(({ venues: [a, b] }) => ({
    venue_ids: [a.id, b.id],
  }));
  const [a, b, c] = idsOf(venues);
  const [earlier, later] = [{ acted_at: stamp() }, { acted_at: stamp() }];
  await edit({ type: "rename", title: "Later" }, later);
  const answers = [];
  for (const change of [
    { type: "add", venue_id: c, index: 1 },
    { type: "remove", venue_id: a },
    { type: "rename", title: "Earlier" },
    { type: "reorder", venue_ids: [b, c] },
  ]) {
    answers.push((await edit(change, earlier)).body);
  }
  expect(answers.map(({ applied }) => applied)).toEqual([true, true, false, false]);
  expect(answers[3].list).toMatchObject({
    title: "Later",
    venue_ids: [c, b],
    updated_at: later.acted_at,
  });
  expect((await edit({ type: "rename", title: "Tied" }, later)).body.list.title).toBe("Tied");
});

it("renames a list after the clock was set back", async () => {
  const { world, edit } = await startWithList();
  world.clock.advance(-1);
  expect((await edit({ type: "rename", title: "Now" })).body.list.title).toBe("Now");
});

it("takes the id of a merged venue for the one that stayed", async () => {
  const { world, venues, list, edit, edited, send } = await startWithList();
  const [gone, stayed, other] = idsOf(venues);
  await (await world.reviewer()).post(`/review/venues/${gone}/merge`, { into: stayed });
  await send(edited(list, { venue_ids: [other, gone, stayed] }));
  const after = async (change) => (await edit(change)).body.list.venue_ids;
  expect(await after({ type: "add", venue_id: gone })).toEqual([other, stayed]);
  expect(await after({ type: "reorder", venue_ids: [gone, other] })).toEqual([stayed, other]);
  expect(await after({ type: "remove", venue_id: gone })).toEqual([other]);
});

it("makes a repeated edit once", async () => {
  const { edit, stamp } = await startWithList();
  const once = { action_id: randomUUID(), acted_at: stamp() };
  await edit({ type: "rename", title: "First" }, once);
  await edit({ type: "rename", title: "Second" }, { acted_at: stamp() });
  const { body } = await edit({ type: "rename", title: "First" }, once);
  expect(body).toMatchObject({ applied: true, list: { title: "Second" } });
});

it("beats a whole copy from before it, and loses to one from after", async () => {
  const { list, edit, edited, send, stamp } = await startWithList();
  const earlier = edited(list, { title: "Earlier" });
  await edit({ type: "rename", title: "Edited" }, { acted_at: stamp() });
  expect((await send(earlier)).body.lists[0].title).toBe("Edited");
  expect((await send(edited(list, { title: "Later" }))).body.lists[0].title).toBe("Later");
});

it("brings no deleted list back, and reaches nobody else's", async () => {
  const { world, list, edit, edited, send, myLists } = await startWithList();
  const rename = { type: "rename", title: "Mine" };
  const stranger = await world.visitor();
  expect((await stranger.patch(`/lists/${list.id}`, { edit: rename })).status).toBe(404);
  await send(edited(list, { deleted: true }));
  expect((await edit(rename)).body.reason).toBe("not_found");
  expect(await myLists()).toEqual([]);
});

it("refuses a venue that is unknown or one too many, and changes nothing", async () => {
  const { venues, list, edit, myLists } = await startWithList(async ({ world }) => ({
    venue_ids: idsOf(await world.addVenues(MAX_LIST_VENUES - 1)),
  }));
  const add = async (venue_id) => (await edit({ type: "add", venue_id })).body.reason;
  expect(await add(randomUUID())).toBe("unknown_venue");
  expect(await add(venues[0].id)).toBeUndefined();
  expect(await add(venues[1].id)).toBe("list_full");
  expect((await myLists())[0].venue_ids).toEqual([...list.venue_ids, venues[0].id]);
});

it("ends the link on a deletion that loses", async () => {
  const { world, me, list, edit, edited, send, stamp } = await startWithList();
  const { token } = (await me.post(`/lists/${list.id}/share`)).body;
  const deletion = edited(list, { deleted: true });
  await edit({ type: "rename", title: "Later" }, { acted_at: stamp() });
  expect((await send(deletion)).body.lists).toMatchObject([{ title: "Later", share_token: null }]);
  expect((await world.nobody.get(`/shared/${token}`)).status).toBe(404);
});
