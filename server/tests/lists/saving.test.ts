import { MAX_LIST_VENUES, SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { MAX_VENUES_PER_SYNC } from "@pulse/domain/schemas/lists";
import { expect, it } from "vitest";
import { inChunks } from "../../src/infrastructure/collections";
import { bookmarkListedVenues } from "../../src/infrastructure/database/migrations/saved-lists";
import { idsOf, startWithVisitor } from "./support";

const savedIds = async (me) => idsOf((await me.get("/saved")).body.venues);

it("saves an unsaved venue that is added to a list, once however many lists take it", async () => {
  const { world, me, venues, aList, send } = await startWithVisitor();
  const venue_ids = [venues[0].id];
  await send(aList({ venue_ids }), aList({ venue_ids }));
  expect(await savedIds(me)).toEqual(venue_ids);
  expect(await me.export()).toMatchObject({
    profile: { points: 2 },
    votes: [{ kind: "save", weight: 0.4 }],
  });
  expect(await world.rows("allowances")).toMatchObject([{ swipes: 1 }]);
});

it("leaves the vote on a venue that already has a bookmark", async () => {
  const { me, venues, aList, send } = await startWithVisitor();
  await me.vote(venues[0], "save");
  await me.vote(venues[0], "like");
  await send(aList({ venue_ids: [venues[0].id] }));
  expect((await me.export()).votes).toMatchObject([{ kind: "like" }]);
});

it.each([
  ["is removed", (me, { id }) => me.delete(`/saved/${id}`)],
  ["is undone", (me, { id }) => me.delete(`/votes/${id}`)],
])("takes a venue out of every list when its bookmark %s", async (_, unsave) => {
  const { world, me, venues, aList, send, myLists } = await startWithVisitor();
  const [gone, kept] = venues;
  const other = await world.visitor();
  await other.put("/lists", { lists: [aList({ venue_ids: [gone.id] })] });
  await me.vote(gone, "save");
  await send(
    aList({ venue_ids: [gone.id] }),
    aList({ position: 1, venue_ids: idsOf([gone, kept]) })
  );
  await unsave(me, gone);
  expect((await myLists()).map((list) => list.venue_ids)).toEqual([[], [kept.id]]);
  expect(await savedIds(me)).toEqual([kept.id]);
  expect((await other.get("/lists")).body.lists[0].venue_ids).toEqual([gone.id]);
});

it("bookmarks a venue whose list arrives after a later vote, and leaves that vote", async () => {
  const { world, me, venues, aList, send } = await startWithVisitor();
  const late = aList({ venue_ids: [venues[0].id] });
  world.clock.advance(1000);
  await me.vote(venues[0], "skip");
  await send(late);
  expect(await savedIds(me)).toEqual(late.venue_ids);
  expect((await me.export()).votes).toMatchObject([{ kind: "skip" }]);
});

it("keeps the bookmark of a venue that leaves a list, or whose list is deleted", async () => {
  const { me, venues, aList, edited, send } = await startWithVisitor();
  const list = aList({ venue_ids: idsOf(venues) });
  await send(list);
  await send(edited(list, { venue_ids: [venues[0].id] }));
  await send(edited(list, { deleted: true }));
  expect(await savedIds(me)).toHaveLength(3);
});

it("saves nothing for a copy that loses", async () => {
  const { me, venues, aList, edited, send } = await startWithVisitor();
  const older = aList({ venue_ids: idsOf(venues) });
  await send(edited(older, { venue_ids: [] }));
  await send(older);
  expect(await savedIds(me)).toEqual([]);
});

it("keeps a hidden venue in a list, marked, and casts no vote for it", async () => {
  const { world, me, venues, aList, edited, send } = await startWithVisitor();
  const [held, addedOffline] = venues;
  const list = aList({ venue_ids: [held.id] });
  await send(list);
  for (const venue of [held, addedOffline]) await world.changeVenue(venue, { status: "hidden" });
  const { body } = await send(edited(list, { venue_ids: [addedOffline.id, held.id] }));
  expect(body.lists[0].venues).toMatchObject([
    { id: addedOffline.id, status: "hidden" },
    { id: held.id, status: "hidden" },
  ]);
  expect(await savedIds(me)).toEqual([addedOffline.id, held.id]);
  expect((await me.export()).votes).toMatchObject([{ venue_id: held.id }]);
});

it("takes the largest request, and gives no weight to saves past the day's limit", async () => {
  const { world, me, aList, send } = await startWithVisitor();
  const ids = idsOf(await world.addVenues(MAX_VENUES_PER_SYNC));
  const lists = [...inChunks(ids, MAX_LIST_VENUES)].map((venue_ids) => aList({ venue_ids }));
  expect((await send(...lists)).status).toBe(200);
  const { votes, flags, profile } = await me.export();
  expect(votes).toHaveLength(MAX_VENUES_PER_SYNC);
  expect(votes.filter(({ weight }) => weight > 0)).toHaveLength(SWIPES_PER_DAY);
  expect(flags).toHaveLength(1);
  expect(profile.points).toBe(2 * SWIPES_PER_DAY);
});

it("bookmarks what release 0.1.0 left in a list unsaved, without casting a vote", async () => {
  const { world, me, venues, aList, send } = await startWithVisitor();
  await send(aList({ venue_ids: idsOf(venues) }));
  const [first] = await world.rows("votes");
  await world.db.write(async (tx) => {
    await tx.deleteFrom("votes").where("venue_key", "!=", first.venue_key).execute();
    await tx.updateTable("votes").set({ kind: "like", saved_at: null }).execute();
    await bookmarkListedVenues(tx);
  });
  expect((await savedIds(me)).sort()).toEqual(idsOf(venues).sort());
  expect((await me.export()).votes).toMatchObject([{ kind: "like" }]);
});
