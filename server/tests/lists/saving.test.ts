import { MAX_LIST_VENUES, SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { MAX_VENUES_PER_SYNC } from "@pulse/domain/schemas/lists";
import { expect, it } from "vitest";
import { chunked } from "../../src/infrastructure/collections";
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

it("keeps a venue whose bookmark is removed, and does not save it again on a rename", async () => {
  const { me, venues, aList, edited, send } = await startWithVisitor();
  const list = aList({ venue_ids: [venues[0].id] });
  await send(list);
  await me.delete(`/saved/${venues[0].id}`);
  const { body } = await send(edited(list, { title: "Renamed" }));
  expect(body.lists[0].venue_ids).toEqual([venues[0].id]);
  expect(await savedIds(me)).toEqual([]);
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
  expect(await savedIds(me)).toEqual([held.id]);
});

it("takes the largest request, and gives no weight to saves past the day's limit", async () => {
  const { world, me, aList, send } = await startWithVisitor();
  const ids = idsOf(await world.addVenues(MAX_VENUES_PER_SYNC));
  const lists = chunked(ids, MAX_LIST_VENUES).map((venue_ids) => aList({ venue_ids }));
  expect((await send(...lists)).status).toBe(200);
  const { votes, flags, profile } = await me.export();
  expect(votes).toHaveLength(MAX_VENUES_PER_SYNC);
  expect(votes.filter(({ weight }) => weight > 0)).toHaveLength(SWIPES_PER_DAY);
  expect(flags).toHaveLength(1);
  expect(profile.points).toBe(2 * SWIPES_PER_DAY);
});
