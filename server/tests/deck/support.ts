import { randomUUID } from "node:crypto";
import { startWorld } from "../support";

export const idsOf = (venues) => venues.map(({ id }) => id).sort();

export const hand = async (person, query) =>
  (await person.get("/venues", { city: "izmir", ...query })).body.venues;

export const pass = (person, venues, more) =>
  person.put("/passes", { venue_ids: idsOf([venues].flat()), action_id: randomUUID(), ...more });

export const passedBy = async (person) =>
  (await person.get("/passes")).body.passes.map(({ venue_id }) => venue_id).sort();

export async function withVenues(wanted) {
  const world = await startWorld();
  return { world, venues: await world.addVenues(wanted), me: await world.visitor() };
}
