// Requests are injected into the server, so this documentation address never meets a network.
export const FARM = "203.0.113.7";

export async function offersWith(person, venue) {
  const { offers } = (await person.get("/duels/next", { city: "izmir" })).body;
  return offers.filter(({ left, right }) => [left.id, right.id].includes(venue.id));
}

/** Picks the venue in each open duel that it is in. */
export async function winDuels(person, venue) {
  for (const { id } of await offersWith(person, venue)) {
    await person.post("/duels", { offer_id: id, winner_id: venue.id });
  }
}
