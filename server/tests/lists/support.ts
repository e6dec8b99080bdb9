import { randomUUID } from "node:crypto";
import { isoTime, MINUTE } from "@pulse/domain/rules/time";
import { startWorld } from "../support";

export const idsOf = (things) => things.map(({ id }) => id);

/** A visitor, three venues, and `stamp`, which moves the clock on a minute and gives that time. */
export async function startWithVisitor(options) {
  const world = await startWorld(options);
  const stamp = () => (world.clock.advance(MINUTE), isoTime(world.clock.now()));
  const aList = (fields) => ({
    id: randomUUID(),
    title: "Burger tour",
    position: 0,
    venue_ids: [],
    updated_at: stamp(),
    ...fields,
  });
  const edited = (list, fields) => ({ ...list, updated_at: stamp(), ...fields });
  const me = await world.visitor();
  const send = (...lists) => me.put("/lists", { lists });
  const myLists = async () => (await me.get("/lists")).body.lists;
  return { world, me, venues: await world.addVenues(3), stamp, aList, edited, send, myLists };
}
