import { randomUUID } from "node:crypto";
import { LAST_LIST_POSITION } from "@pulse/domain/rules/limits";
import { HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { KONAK } from "../review/support";
import { addList, EMAIL, outcome, profileRow, startMailWorld, suggest } from "./support";

test.each(["merge", "link"])(
  "an action repeated after a %s answers for the account",
  async (how) => {
    const { world, merge, prove } = await startMailWorld();
    const [guest, venue] = [await world.visitor(), await world.addVenue()];
    const [vote, visit] = [{ action_id: randomUUID() }, { action_id: randomUUID() }];
    const first = (await guest.vote(venue, "like", vote)).body;
    const { checkin } = (await guest.checkIn(venue, visit)).body;
    if (how === "merge") await world.linked({ email: EMAIL });
    const account = how === "merge" ? await merge(guest) : await prove(guest).then(() => guest);

    const profile = await account.me();
    expect(profile).toMatchObject({ is_anonymous: false, points: 11 });
    expect((await account.vote(venue, "like", vote)).body).toEqual({ ...first, profile });
    expect((await account.checkIn(venue, visit)).body).toEqual({
      checkin: { ...checkin, user_id: profile.user_id },
      profile,
    });
  }
);

test("a merge adds up the day's swipes, and keeps a block, an install id and suggestions' points", async () => {
  const { world, merge } = await startMailWorld();
  const [venue, reviewer] = [await world.addVenue(), await world.reviewer()];
  const account = await world.linked({ email: EMAIL });
  const guest = await world.visitor({ installId: "phone" });
  for (const person of [account, guest]) await person.vote(venue);
  const { id } = (await suggest(guest, "Boyozcu")).body.suggestion;
  await reviewer.post(`/review/suggestions/${id}/approve`, KONAK);
  await reviewer.post("/review/blocks", { user_ids: [account.id] });

  await merge(guest);
  expect(await profileRow(world, account)).toMatchObject({
    points: 26,
    blocked: 1,
    trust: 0,
    install_id: "phone",
  });
  expect(await world.rows("allowances")).toMatchObject([{ swipes: 2 }]);
});

test("a guest's lists fit behind a list in the last position", async () => {
  const { world, merge } = await startMailWorld();
  const [account, guest] = [await world.linked({ email: EMAIL }), await world.visitor()];
  await addList(world, account, "Last", [], LAST_LIST_POSITION);
  await addList(world, guest, "Joining");
  const { lists } = (await (await merge(guest)).get("/lists")).body;
  expect(lists.map(({ position }) => position)).toEqual([LAST_LIST_POSITION, LAST_LIST_POSITION]);
});

test("a code entered with a reviewer's old session opens /review to it again", async () => {
  const { world, prove } = await startMailWorld();
  const reviewer = await world.reviewer({ email: EMAIL });
  world.clock.advance(13 * HOUR);
  expect(outcome(await reviewer.get("/review/flags"))).toBe("401 sign_in_again");
  await prove(reviewer);
  expect(outcome(await reviewer.get("/review/flags"))).toBe("200 ok");
});
