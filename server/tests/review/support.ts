import { randomUUID } from "node:crypto";
import { raiseFlag } from "../../src/services/fraud/flags";
import { lockUser } from "../../src/services/accounts/users";
import { startWorld } from "../support";

export const KONAK = { district: "Konak", lat: 38.4189, lng: 27.1287 };
export const NEW_VENUE = { name: "Kordon Meze", city: "izmir", category: "meyhane", ...KONAK };
export const NEW_CATEGORY = {
  slug: "ramen",
  name_tr: "Ramen",
  name_en: "Noodles",
  description_tr: "Erişte çorbası.",
  description_en: "Noodles in broth.",
  color: "#336699",
  words: ["ramen"],
};
export const NEW_CITY = { slug: "bursa", name: "Bursa", center_lat: 40.19, center_lng: 29.06 };

export async function startReview(options) {
  const world = await startWorld(options);
  return { world, reviewer: await world.reviewer() };
}

export async function suggest(person, name, more = {}) {
  const request = { name, city: "izmir", category: "meyhane", ...more };
  return (await person.post("/suggestions", request)).body.suggestion;
}

/** Gives the link's token. */
export async function shareList(owner, title) {
  const id = randomUUID();
  const updated_at = new Date().toISOString();
  await owner.put("/lists", { lists: [{ id, title, position: 0, venue_ids: [], updated_at }] });
  return (await owner.post(`/lists/${id}/share`)).body.token;
}

/** Gives the list's id. */
export async function publishList(world, curator, title = "Coffee") {
  const id = randomUUID();
  const venue_ids = [(await world.addVenue()).id];
  await curator.put(`/curator-lists/${id}`, {
    city: "izmir",
    title,
    venue_ids,
    status: "published",
  });
  return id;
}

export async function flag(world, person) {
  const { key } = (await world.rows("profiles")).find(({ user_id }) => user_id === person.id);
  const occasion = randomUUID();
  await world.db.write(async (tx) =>
    raiseFlag(tx, await lockUser(tx, key), {
      reason: "swipe_limit",
      occasion,
      created_at: world.clock.now(),
    })
  );
  return (await world.rows("fraud_flags")).find((row) => row.occasion === occasion);
}

export async function voteAsGuest(world, venue, { kind, from } = {}) {
  const guest = await world.visitor({ from });
  await guest.vote(venue, kind);
  return guest;
}

export const refusal = ({ status, body }) => [status, body.reason];
export const items = async (reviewer, path, query) => (await reviewer.get(path, query)).body.items;
export const upload = (reviewer, venue, file, type = "image/jpeg") =>
  reviewer.post(`/review/venues/${venue.id}/photos`, file, { headers: { "content-type": type } });

export async function scoreOf(world, venue) {
  await world.recompute();
  return (await world.nobody.get(`/venues/${venue.id}`)).body.pulse.all_time.score;
}
