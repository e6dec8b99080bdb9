import { DAY } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { readRecomputeState } from "../../src/services/ranking/recompute";
import { startWorld, times } from "../support";
import { addBusyUser } from "./busy-user";
import { EMAIL, everyTable, outcome, profileRow, startMailWorld } from "./support";

const PERSON_COLUMN = /^(user|guest|reviewer)_key$/;

async function busyUser() {
  const kit = await startMailWorld();
  const { world } = kit;
  const { user, share, words } = await addBusyUser(kit);
  const { key } = await profileRow(world, user);
  const isAboutUser = (row) =>
    Object.entries(row).some(([column, value]) =>
      PERSON_COLUMN.test(column) ? value === key : words.some((word) => `${value}`.includes(word))
    );
  const tablesAboutUser = async () =>
    Object.entries(await everyTable(world))
      .filter(([, rows]) => rows.some(isAboutUser))
      .map(([name]) => name);
  return { world, user, share, tablesAboutUser };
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

test("a repeated deletion reads as done for 30 days, and its token opens nothing else", async () => {
  const world = await startWorld();
  const [user, signedOut] = [await world.visitor(), await world.linked()];
  expect((await times(3, () => user.delete("/me"))).map(outcome)).toEqual(Array(3).fill("200 ok"));
  world.clock.advance(30 * DAY);
  expect(outcome(await user.delete("/me"))).toBe("200 ok");
  expect(outcome(await user.get("/me"))).toBe("401 unauthorized");
  world.clock.advance(1);
  expect(outcome(await user.delete("/me"))).toBe("401 unauthorized");

  await signedOut.post("/auth/signout");
  expect(outcome(await signedOut.delete("/me"))).toBe("401 unauthorized");
});

test("the export has something in each of its parts, and names the venues", async () => {
  const exported = await (await busyUser()).user.export();
  expect(exported).toMatchObject({
    votes: [{ venue_name: "Venue 1" }],
    lists: [{ venue_names: ["Venue 1"] }],
    holds: [{ venue_name: "Venue 3", in_force: true }],
  });
  const parts = Object.entries(exported);
  expect(parts.map(([name]) => name)).toEqual(expect.arrayContaining(["passes", "reports"]));
  expect(parts.filter(([, rows]) => rows.length === 0)).toEqual([]);
});
