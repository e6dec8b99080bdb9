import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { addOutline } from "../ranking/outlines";
import { upload } from "../review/support";
import { addList, duel, EMAIL, profileRow, suggest } from "./support";

const PUBLIC_ADDRESS = "203.0.113.7";

/**
 * Gives a mail world a user with a row in every table that can hold one about a user. `words` are
 * the texts by which that user could be known.
 */
export async function addBusyUser({ world, prove, ask }) {
  const venues = await world.addVenues(5);
  const faraway = await world.addVenue({ city: "ankara" });
  const installId = randomUUID();
  const user = await world.visitor({ installId, from: PUBLIC_ADDRESS });
  await user.get("/venues", { city: "izmir" });
  await user.vote(venues[0], "save");
  await duel(user);
  await user.put("/passes", { venue_ids: [venues[4].id] });
  await user.checkIn(venues[1]);
  await user.checkIn(faraway);
  await suggest(user, "Unheard-of 🥐");
  await user.post("/reports", { venue_id: venues[2].id, reason: "closed" });
  const list = await addList(world, user, "Secret tour", [venues[0]]);
  const share = (await user.post(`/lists/${list.id}/share`)).body;
  await prove(user);

  const reviewer = await world.reviewer();
  await reviewer.put("/review/curators", { email: EMAIL, display_name: "Gourmand" });
  const curatorListId = randomUUID();
  await user.put(`/curator-lists/${curatorListId}`, {
    city: "izmir",
    title: "Chosen few",
    intro: "",
    venue_ids: [venues[0].id],
    status: "published",
  });
  await prove(await world.visitor());
  await ask();

  // A real hold takes a crowd of twenty others.
  const { key } = await profileRow(world, user);
  await world.db.write(async (tx) => {
    for (const table of ["holds", "watch_checks"]) {
      await tx.insertInto(table).values({ user_key: key, venue_key: 3 }).execute();
    }
  });

  const ids = [user.id, installId, list.id, share.token, curatorListId];
  const words = [...ids, EMAIL, "Gourmand", "Unheard-of", "Secret tour", "Chosen few"];
  return { user, reviewer, venues, share, words };
}

/** Adds rows to the tables that are about nobody, too. */
export async function fillEveryTable(kit) {
  const { world } = kit;
  const busy = await addBusyUser(kit);
  const { user, reviewer, venues } = busy;
  await world.addVotes(venues[0], 5);
  await (await world.visitor()).delete("/me");
  await user.post("/events", { screen: "Top10", session_id: "one" });
  const create = { width: 9, height: 9, channels: 3, background: "red" };
  await upload(reviewer, venues[0], await sharp({ create }).jpeg().toBuffer());
  await addOutline(world, "Konak");
  await world.recompute();
  return busy;
}
