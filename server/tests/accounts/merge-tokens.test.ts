import { MINUTE } from "@pulse/domain/rules/time";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { startWorld, times } from "../support";
import { duel, EMAIL, everyTable, outcome, startMailWorld } from "./support";

async function offeredMerge() {
  const kit = await startMailWorld();
  const venues = await kit.world.addVenues(12);
  const account = await kit.world.linked({ email: EMAIL });
  const guest = await kit.world.visitor();
  await guest.vote(venues[0]);
  const { merge_token } = (await kit.prove(guest)).body;
  const merge = (person = guest) => person.post("/auth/merge", { merge_token });
  return { ...kit, venues, account, guest, merge };
}

test("a merge ends the guest's session, yet a retry gets the same answer", async () => {
  const { world, guest, merge } = await offeredMerge();
  world.clock.advance(10 * MINUTE);
  const first = await merge();
  expect(outcome(await guest.get("/me"))).toBe("401 unauthorized");
  world.clock.advance(10 * MINUTE);
  expect((await merge()).body).toEqual(first.body);
  expect((await world.as(first.body.token).me()).points).toBe(1);
  world.clock.advance(1);
  expect(outcome(await merge())).toBe("401 unauthorized");
});

test("a retry that overtakes the first request, on another server, merges once", async () => {
  const { world, guest, merge } = await offeredMerge();
  const servers = [world, await startWorld({ beside: world })];
  const answers = await times(6, (n) => merge(servers[n % 2].as(guest.token)));
  expect(answers.map(outcome)).toEqual(Array(6).fill("200 ok"));
  expect(new Set(answers.map(({ body }) => body.token)).size).toBe(1);
  expect(await world.rows("allowances")).toMatchObject([{ swipes: 1 }]);
});

test("a retry does not bring back a session that has signed out", async () => {
  const { world, merge } = await offeredMerge();
  await world.as((await merge()).body.token).post("/auth/signout");
  expect(outcome(await merge())).toBe("401 unauthorized");
});

test("a merge token is good for its identity alone, and for ten minutes", async () => {
  const { world, account, guest, merge } = await offeredMerge();
  expect(outcome(await world.nobody.post("/auth/merge", {}))).toBe("401 unauthorized");
  expect(outcome(await merge(await world.visitor()))).toBe("422 merge_expired");
  expect(outcome(await merge(account))).toBe("422 merge_expired");
  world.clock.advance(10 * MINUTE + 1);
  expect(outcome(await merge())).toBe("422 merge_expired");
  expect((await guest.me()).points).toBe(1);
  await world.recompute();
  expect(await world.rows("merge_tokens")).toEqual([]);
});

test("an identity that has since been linked does not merge", async () => {
  const { guest, prove, merge } = await offeredMerge();
  await prove(guest, "other@example.com");
  expect(outcome(await merge())).toBe("422 merge_expired");
});

test("nothing merges into an account that has since been deleted", async () => {
  const { account, guest, merge } = await offeredMerge();
  await account.delete("/me");
  expect(outcome(await merge())).toBe("422 merge_expired");
  expect((await guest.me()).points).toBe(1);
});

test("a merge cut off halfway changes nothing, and can be tried again", async () => {
  const { world, guest, merge } = await offeredMerge();
  await duel(guest);
  const rename = (from, to) =>
    world.db.write((tx) =>
      sql.raw(`alter table passes rename column ${from} to ${to}`).execute(tx)
    );
  const before = await everyTable(world);
  // The vote, the duel and the allowance have changed hands by the time that passes are read.
  await rename("undone", "broken");
  expect(outcome(await merge())).toBe("500 internal_error");
  await rename("broken", "undone");
  expect(await everyTable(world)).toEqual(before);
  expect((await merge()).body.profile.points).toBe(3);
});

test("a vote that races the merge is either merged or refused", async () => {
  const { account, guest, venues, merge } = await offeredMerge();
  const vote = (venue) => guest.vote(venue);
  const answers = await Promise.all([
    ...venues.slice(1, 6).map(vote),
    merge(),
    ...venues.slice(6).map(vote),
  ]);
  expect(answers.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
  const accepted = answers.filter(({ body }) => body.vote).length + 1;
  const { votes, profile } = await account.export();
  expect([votes.length, profile.points]).toEqual([accepted, accepted]);
});
