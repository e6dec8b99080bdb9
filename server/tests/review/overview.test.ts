import { DAY, isoTime, MINUTE } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { FARM } from "../fraud/support";
import { startWorld, times } from "../support";
import { flag, refusal, shareList, suggest } from "./support";

const ask = async (world, city) => (await world.reviewer()).get("/review/overview", { city });
const overview = async (world, city = "izmir") => (await ask(world, city)).body;

test("it counts one city's people, votes and ranks", async () => {
  const world = await startWorld();
  const [ranked, short, far] = await world.addVenues([{}, {}, { city: "ankara" }]);
  const [regular, undecided] = await world.addVotes(ranked, 5);
  await world.addVotes(far, 2);
  world.clock.advance(7 * DAY + 1);
  await regular.vote(short, "skip");
  await undecided.vote(short);
  await undecided.delete(`/votes/${short.id}`);
  await world.recompute();

  const { lists, ...counts } = await overview(world);
  expect(counts).toMatchObject({ people: 5, votes: 6, last_week: { people: 1, votes: 1 } });
  expect(lists).toHaveLength(18);
  expect(lists.filter(({ venue_count }) => venue_count > 0)).toEqual([
    { category: "cafe", venue_count: 2, ranked: 1 },
  ]);
  expect(await overview(world, "bodrum")).toMatchObject({ people: 0, votes: 0 });
  expect(refusal(await ask(world, "atlantis"))).toEqual([404, "unknown_city"]);
});

test("what waits is counted as its page lists it, here and in other cities", async () => {
  const world = await startWorld();
  const [crowded, far] = await world.addVenues([{}, { city: "ankara" }]);
  await times(22, async () => (await world.visitor({ from: FARM })).vote(crowded));
  const people = await times(2, () => world.linked());
  const share_token = await shareList(await world.linked(), "Rude");
  for (const person of people) {
    await person.post("/reports", { venue_id: far.id, reason: "closed" });
    await person.post("/reports", { share_token, reason: "offensive" });
    await flag(world, people[0]);
  }
  await suggest(people[0], "Kordon Meze");
  await world.recompute();

  expect(await overview(world)).toMatchObject({
    waiting: { suggestions: 1, reports: 1, flags: 1, watch: 1, holds: 1 },
    waiting_elsewhere: { suggestions: 0, reports: 1, flags: 0, watch: 0, holds: 0 },
  });
});

test("it tells of a ranking that is late, and of mail that is not set up", async () => {
  const world = await startWorld();
  expect(await overview(world)).toMatchObject({
    computed_at: null,
    is_ranking_late: true,
    is_mail_set_up: false,
  });
  await world.recompute();
  const computed_at = isoTime(world.clock.now());
  world.clock.advance(30 * MINUTE);
  expect(await overview(world)).toMatchObject({ computed_at, is_ranking_late: false });
  world.clock.advance(1);
  expect(await overview(world)).toMatchObject({ computed_at, is_ranking_late: true });

  const mailing = await startWorld({ env: { SMTP_URL: "smtp://mail.example" } });
  expect(await overview(mailing)).toMatchObject({ is_mail_set_up: true });
});
