import { DAY, isoTime, SECOND } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startWithVisitor } from "../lists/support";

test("after the clock is set back, votes, bookmarks and lists can still be changed", async () => {
  const { world, me, venues, aList, edited, send, myLists } = await startWithVisitor();
  world.clock.advance(400 * DAY);
  await me.vote(venues[0], "like");
  await me.vote(venues[1], "save");
  const list = aList();
  await send(list);

  world.clock.advance(-399 * DAY);
  const acted_at = isoTime(world.clock.now() - SECOND);
  expect((await me.vote(venues[0], "skip", { acted_at })).body.vote.kind).toBe("skip");
  expect((await me.delete(`/saved/${venues[1].id}`, { acted_at })).body.venues).toEqual([]);
  await send(edited(list, { title: "Renamed" }));
  expect(await myLists()).toMatchObject([{ title: "Renamed" }]);
});
