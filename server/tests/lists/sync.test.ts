import { randomUUID } from "node:crypto";
import { MAX_LIST_VENUES, MAX_LISTS } from "@pulse/domain/rules/limits";
import { DAY, isoTime } from "@pulse/domain/rules/time";
import { MAX_VENUES_PER_SYNC } from "@pulse/domain/schemas/lists";
import { describe, expect, it } from "vitest";
import { DELETIONS_REMEMBERED } from "../../src/services/lists/list-sync";
import { idsOf, startWithVisitor } from "./support";

const several = (count, make) => Array.from({ length: count }, make);

describe("the last write wins", () => {
  it("stores a list whole, and answers with all lists and their venues in order", async () => {
    const { venues, aList, send, myLists } = await startWithVisitor();
    const [a, b, c] = venues;
    const second = aList({
      position: 2,
      title: "  Kahvaltı I\u0307zmir ",
      venue_ids: [c.id, a.id],
    });
    await send(second);
    const { body } = await send(aList({ position: 1, venue_ids: [b.id] }));
    expect(body.lists.map(({ title }) => title)).toEqual(["Burger tour", "Kahvaltı İzmir"]);
    expect(body.lists[1]).toEqual({
      ...second,
      title: "Kahvaltı İzmir",
      share_token: null,
      taken_down: false,
      venues: [c, a],
    });
    expect(await myLists()).toEqual(body.lists);
  });

  it("takes a later copy, and keeps its own against an earlier or equal one", async () => {
    const { venues, aList, edited, send, myLists } = await startWithVisitor();
    const first = aList({ venue_ids: idsOf(venues) });
    const later = edited(first, { title: "Later", venue_ids: [venues[2].id] });
    for (const copy of [first, later, first, { ...later, title: "Tied" }]) await send(copy);
    expect(await myLists()).toMatchObject([later]);
  });

  it("clamps a time in the future, so that a fast clock cannot freeze a list", async () => {
    const { world, aList, edited, send } = await startWithVisitor();
    const list = aList({ updated_at: isoTime(world.clock.now() + 365 * DAY) });
    expect((await send(list)).body.lists[0].updated_at).toBe(isoTime(world.clock.now()));
    expect((await send(edited(list, { title: "Renamed" }))).body.lists[0].title).toBe("Renamed");
  });

  it("treats a deletion as a write: it beats earlier edits and loses to later ones", async () => {
    const { aList, edited, send } = await startWithVisitor();
    const list = aList();
    const earlier = edited(list, { title: "Earlier" });
    const deletion = edited(list, { deleted: true });
    await send(deletion);
    expect((await send(earlier)).body.lists).toEqual([]);
    await send(edited(list, { title: "Later" }));
    expect((await send(deletion)).body.lists).toMatchObject([{ title: "Later" }]);
  });

  it("keeps nothing of a deleted list but its id and time", async () => {
    const { world, venues, aList, stamp, send } = await startWithVisitor();
    const list = aList({ venue_ids: idsOf(venues) });
    await send(list);
    await send({ id: list.id, updated_at: stamp(), deleted: true });
    expect(await world.rows("user_lists")).toMatchObject([{ title: "", deleted: 1 }]);
    expect(await world.rows("list_items")).toEqual([]);
  });

  it("remembers only the latest deletions", async () => {
    const { world, aList, send } = await startWithVisitor();
    const [live, oldest] = [aList(), aList({ deleted: true })];
    await send(live, oldest);
    for (let sent = 0; sent < DELETIONS_REMEMBERED; sent += MAX_LISTS) {
      await send(...several(MAX_LISTS, () => aList({ deleted: true })));
    }
    const ids = idsOf(await world.rows("user_lists"));
    expect(ids).toHaveLength(DELETIONS_REMEMBERED + 1);
    expect(ids).toContain(live.id);
    expect(ids).not.toContain(oldest.id);
  });

  it("ends on the latest copy when all arrive at once", async () => {
    const { venues, aList, edited, send, myLists } = await startWithVisitor();
    const list = aList();
    const copies = several(9, (_, n) => edited(list, { venue_ids: [venues[n % 3].id] }));
    await Promise.all(copies.toReversed().map((copy) => send(copy)));
    expect(await myLists()).toMatchObject([copies.at(-1)]);
  });
});

describe("refusals", () => {
  it("refuses another user's list id, and takes nothing else from that request", async () => {
    const { world, venues, aList, edited, send, myLists } = await startWithVisitor();
    const list = aList();
    await send(list);
    const other = await world.visitor();
    for (const change of [{ title: "Mine now" }, { deleted: true }]) {
      const lists = [aList({ venue_ids: idsOf(venues) }), edited(list, change)];
      const { status, body } = await other.put("/lists", { lists });
      expect([status, body.reason]).toEqual([403, "not_your_list"]);
    }
    expect(await myLists()).toMatchObject([list]);
    expect(await other.export()).toMatchObject({ lists: [], votes: [] });
  });

  it("gives an id to one of two users who name it at the same moment", async () => {
    const { world, me, aList } = await startWithVisitor();
    const people = [me, await world.visitor()];
    const lists = [aList()];
    const answers = await Promise.all(people.map((person) => person.put("/lists", { lists })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  it("refuses an unknown venue, and takes nothing else from that request", async () => {
    const { aList, send, myLists } = await startWithVisitor();
    const { status, body } = await send(aList(), aList({ venue_ids: [randomUUID()] }));
    expect([status, body.reason]).toEqual([404, "unknown_venue"]);
    expect(await myLists()).toEqual([]);
  });

  it("counts a title in code points, from 1 to 40", async () => {
    const { aList, send } = await startWithVisitor();
    const titles = ["x", "🍔".repeat(40), "🍔".repeat(41), "   ", "a\u0000b"];
    const answers = await Promise.all(titles.map((title) => send(aList({ title }))));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 400, 400, 400]);
    expect(answers[2].body.message).toBe("lists.0.title: must be 1 to 40 characters long");
  });

  it("says which limit a request is past", async () => {
    const { venues, aList, send } = await startWithVisitor();
    const listOf = (count) => aList({ venue_ids: several(count, () => randomUUID()) });
    const full = several(MAX_VENUES_PER_SYNC / MAX_LIST_VENUES, () => listOf(MAX_LIST_VENUES));
    for (const [lists, message] of [
      [[listOf(MAX_LIST_VENUES + 1)], "at most 200 venues"],
      [[...full, listOf(1)], "at most 2000 venues in all"],
      [several(MAX_LISTS + 1, () => aList()), "at most 100 lists"],
      [[aList({ venue_ids: [venues[0].id, venues[0].id] })], "a venue twice"],
      [[full[0], full[0]], "a list twice"],
      [[aList({ position: 2 ** 31 })], "position"],
    ]) {
      const { status, body } = await send(...lists);
      expect([status, body.message]).toEqual([400, expect.stringContaining(message)]);
    }
  });

  it("refuses the 101st list, until another is deleted", async () => {
    const { aList, edited, send, myLists } = await startWithVisitor();
    const lists = several(MAX_LISTS, () => aList());
    await send(...lists);
    const { status, body } = await send(aList());
    expect([status, body.reason]).toEqual([422, "list_limit"]);
    expect(await myLists()).toHaveLength(MAX_LISTS);
    expect((await send(aList(), edited(lists[0], { deleted: true }))).status).toBe(200);
  });

  it("lets a user who is over the limit edit and delete", async () => {
    const { world, aList, edited, send } = await startWithVisitor();
    const list = aList();
    await send(list);
    const [row] = await world.rows("user_lists");
    const merged = several(MAX_LISTS + 4, () => ({ ...row, id: randomUUID() }));
    await world.db.write((tx) => tx.insertInto("user_lists").values(merged).execute());
    expect((await send(edited(list, { title: "Renamed" }))).status).toBe(200);
    expect((await send(edited(list, { deleted: true }))).body.lists).toHaveLength(MAX_LISTS + 4);
    expect((await send(aList())).body.reason).toBe("list_limit");
  });
});
