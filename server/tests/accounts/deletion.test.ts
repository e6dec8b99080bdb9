import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { readRecomputeState } from "../../src/services/ranking/recompute";
import {
  addList,
  duel,
  EMAIL,
  everyTable,
  outcome,
  profileRow,
  startMailWorld,
  suggest,
} from "./support";

const PERSON_COLUMN = /^(user|guest|reviewer)_key$/;

/** Leaves a row in every table that can hold one about a user. */
async function busyUser() {
  const kit = await startMailWorld();
  const { world, prove, ask } = kit;
  const venues = await world.addVenues(3);
  const faraway = await world.addVenue({ city: "ankara" });
  const installId = randomUUID();
  const user = await world.visitor({ installId, from: "203.0.113.7" });
  await user.get("/venues", { city: "izmir" });
  await user.vote(venues[0], "save");
  await duel(user);
  await user.checkIn(venues[1]);
  await user.checkIn(faraway);
  await suggest(user, "Unheard-of Place");
  const list = await addList(world, user, "Secret tour", [venues[0]]);
  const share = (await user.post(`/lists/${list.id}/share`)).body;
  await prove(user);
  await (
    await world.reviewer()
  ).put("/review/curators", { email: EMAIL, display_name: "Gourmand" });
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

  const { key } = await profileRow(world, user);
  const words = [
    user.id,
    EMAIL,
    installId,
    list.id,
    share.token,
    curatorListId,
    "Gourmand",
    "Unheard-of",
  ];
  const isAboutUser = (row) =>
    Object.entries(row).some(([column, value]) =>
      PERSON_COLUMN.test(column) ? value === key : words.some((word) => `${value}`.includes(word))
    );
  const tablesAboutUser = async () =>
    Object.entries(await everyTable(world))
      .filter(([, rows]) => rows.some(isAboutUser))
      .map(([name]) => name);
  return { ...kit, user, venues, share, tablesAboutUser };
}

test("after Delete my data, no table holds anything of the user", async () => {
  const { world, user, share, tablesAboutUser } = await busyUser();
  const personal = (await world.db.read.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => PERSON_COLUMN.test(name)))
    .map(({ name }) => name);
  expect(await tablesAboutUser()).toEqual(
    expect.arrayContaining([...personal, "profiles", "email_codes", "list_items", "curator_items"])
  );
  const curatorLists = async () =>
    (await world.nobody.get("/curator-lists", { city: "izmir" })).body.lists;
  expect(await curatorLists()).toHaveLength(1);

  expect(outcome(await user.delete("/me"))).toBe("200 ok");
  expect(await tablesAboutUser()).toEqual([]);
  expect(outcome(await user.get("/me"))).toBe("401 unauthorized");
  expect((await world.nobody.get(`/shared/${share.token}`)).status).toBe(404);
  expect(await curatorLists()).toEqual([]);
});

test("deleting asks for a recompute, which ranks without the user", async () => {
  const { world } = await startMailWorld();
  const venue = await world.addVenue();
  const [leaver, other] = await world.addVotes(venue, 5);
  await world.recompute();
  expect((await world.top10()).entries).toMatchObject([{ score: 5 }]);

  await leaver.delete("/me");
  expect((await readRecomputeState(world.db)).isAsked).toBe(true);
  await world.recompute();
  expect((await world.top10()).entries).toEqual([]);
  const { pulse } = (await other.get(`/venues/${venue.id}`)).body;
  expect(pulse.all_time).toMatchObject({ score: 4, distinct_voters: 4 });
});

test("the address is free again afterwards", async () => {
  const { world, prove } = await startMailWorld();
  await (await world.linked({ email: EMAIL })).delete("/me");
  expect(outcome(await prove(world.nobody))).toBe("404 no_account");
  expect(outcome(await prove(await world.visitor()))).toBe("200 linked");
});
