import { DAY, isoTime, MINUTE } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { reviseScores } from "../../src/infrastructure/database/migrations/skips";
import { startWorld, times } from "../support";

const order = ({ entries }) => entries.map(({ rank, venue }) => [rank, venue.name]);

/** Venues named A, B, C… with the given numbers of linked likes. */
async function ranked(...likes) {
  const world = await startWorld();
  const venues = await world.addVenues(likes.map((_, n) => ({ name: "ABCDEFGHIJKL"[n] })));
  for (const [n, venue] of venues.entries()) await world.addVotes(venue, likes[n]);
  await world.recompute();
  return { world, venues };
}

test("a venue is a contender with four people and ranked with the fifth", async () => {
  const { world, venues } = await ranked(4, 0, 2);
  const before = await world.top10();
  expect(before.entries).toEqual([]);
  const contenders = before.contenders.map((one) => [one.venue.name, one.distinct_voters]);
  expect(contenders).toEqual([
    ["A", 4],
    ["C", 2],
  ]);

  await world.addVotes(venues[0], 1);
  expect((await world.top10()).entries).toEqual([]);
  await world.recompute();
  expect(await world.top10()).toMatchObject({
    computed_at: isoTime(world.clock.now()),
    entries: [{ rank: 1, prev_rank: null, movement: 0, score: 5, distinct_voters: 5 }],
  });
});

test("a venue is New only beside others that are not", async () => {
  const { world, venues } = await ranked(6, 4);
  world.clock.advance(2 * DAY);
  await world.addVotes(venues[1], 1);
  await world.recompute();
  expect((await world.top10()).entries.map(({ movement }) => movement)).toEqual([0, "new"]);
});

test("a row counts its view's likes, skips and saves, and its venue All Time's", async () => {
  const { world, venues } = await ranked(4);
  await world.addVotes(venues[0], 2, "save");
  await world.addVotes(venues[0], 3, "skip");
  await world.recompute();
  expect((await world.top10()).entries).toMatchObject([
    { distinct_voters: 9, likes: 4, skips: 3, saves: 2 },
  ]);

  world.clock.advance(15 * DAY);
  await world.addVotes(venues[0], 5);
  await world.addVotes(venues[0], 1, "skip");
  await world.recompute();
  expect((await world.top10("trend")).entries).toMatchObject([
    { likes: 5, skips: 1, venue: { likes: 9, skips: 4 } },
  ]);
});

test("scores stored before skips had a column get theirs from the migration", async () => {
  const { world, venues } = await ranked(4);
  await world.addVotes(venues[0], 3, "skip");
  await world.recompute();
  await world.db.write(async (tx) => {
    const scores = tx.schema.alterTable("pulse_scores");
    await scores.dropColumn("skips").execute();
    await scores.addColumn("largest_share", "double precision").execute();
    await reviseScores(tx, world.db.engine);
  });
  const rows = await world.db.read
    .selectFrom("pulse_scores")
    .select("skips")
    .orderBy("generation")
    .execute();
  expect(rows.map(({ skips }) => skips)).toEqual([0, 0, 3, 3]);
});

test("an empty list tells whether it is quiet or voted down", async () => {
  const { world, venues } = await ranked(5, 0, 0);
  await world.addVotes(venues[1], 5, "skip");
  await world.addVotes(venues[2], 4, "skip");
  world.clock.advance(15 * DAY);
  await world.recompute();
  const counts = { venue_count: 3, ranked_counts: { trend: 0, all_time: 1 } };
  expect(await world.top10("trend")).toMatchObject({ ...counts, entries: [], voted_down_count: 0 });
  expect(await world.top10()).toMatchObject({ ...counts, voted_down_count: 1 });
});

test("a venue tells the caller alone of their last check-in, and when the next is possible", async () => {
  const { world, venues } = await ranked(0);
  const [regular, stranger] = [await world.visitor(), await world.visitor()];
  await regular.checkIn(venues[0]);
  const seenBy = async (person) => (await person.get(`/venues/${venues[0].id}`)).body.my_check_in;
  const now = world.clock.now();
  expect(await seenBy(regular)).toEqual({
    created_at: isoTime(now),
    next_at: isoTime(now + DAY / 2),
  });
  expect([await seenBy(stranger), await seenBy(world.nobody)]).toEqual([null, null]);
});

test("ten are shown, and ranks go on past ten", async () => {
  const { world, venues } = await ranked(...Array(10).fill(6), 5);
  const { entries, contenders } = await world.top10();
  expect([entries.length, contenders]).toEqual([10, []]);
  const { body } = await world.nobody.get(`/venues/${venues[10].id}`);
  expect(body.ranks).toEqual({ trend: 11, all_time: 11 });
});

test("an arrow outlives prev_rank and stays for 24 hours", async () => {
  const { world, venues } = await ranked(6, 5);
  const after = async (ms) => {
    world.clock.advance(ms);
    await world.recompute();
    return (await world.top10()).entries.map((entry) => [entry.prev_rank, entry.movement]);
  };
  await world.addVotes(venues[1], 2);
  expect(await after(2 * DAY)).toEqual([
    [2, 1],
    [1, -1],
  ]);
  expect(await after(15 * MINUTE)).toEqual([
    [1, 1],
    [2, -1],
  ]);
  expect(await after(DAY)).toEqual([
    [1, 0],
    [2, 0],
  ]);
});

test("a quiet venue leaves Trend by itself and stays in All Time", async () => {
  const { world } = await ranked(5);
  world.clock.advance(14 * DAY);
  await world.recompute();
  expect((await world.top10("trend")).entries[0].score).toBeCloseTo(5 * 0.5 ** (14 / 3), 6);
  world.clock.advance(1);
  await world.recompute();
  expect([order(await world.top10("trend")), order(await world.top10())]).toEqual([[], [[1, "A"]]]);
});

test("a hidden venue leaves at once and leaves no gap; a moved one ranks anew at the next run", async () => {
  const { world, venues } = await ranked(7, 6, 5);
  await world.changeVenue(venues[0], { status: "hidden" });
  expect(order(await world.top10())).toEqual([
    [1, "B"],
    [2, "C"],
  ]);
  expect((await world.nobody.get(`/venues/${venues[0].id}`)).status).toBe(404);

  const { catalogue } = await world.ctx.guide.current();
  await world.changeVenue(venues[2], { category_key: catalogue.category("pide").key });
  await world.recompute();
  const pide = await world.top10("all_time", { category: "pide" });
  expect(pide.entries).toMatchObject([{ rank: 1, prev_rank: null, score: 5 }]);
});

test("categories tell each city's venue count and leader", async () => {
  const { world, venues } = await ranked(5, 6);
  const cafesIn = async (city) =>
    (await world.nobody.get("/categories", { city })).body.categories.find(
      (c) => c.slug === "cafe"
    );
  const leader = { id: venues[1].id, name: "B" };
  expect(await cafesIn("izmir")).toMatchObject({ venue_count: 2, ranked_count: 2, leader });
  expect(await cafesIn("alacati")).toMatchObject({ venue_count: 0, leader: null });
});

test("a venue without signals has zeros in both views", async () => {
  const { world, venues } = await ranked(0);
  const { pulse, my_vote } = (await world.nobody.get(`/venues/${venues[0].id}`)).body;
  const nothing = { score: 0, rank: null, distinct_voters: 0, breakdown: { like: { count: 0 } } };
  expect({ ...pulse, my_vote }).toMatchObject({ trend: nothing, all_time: nothing, my_vote: null });
});

test("recomputes on two servers at once take turns", async () => {
  const { world } = await ranked(5);
  const other = await startWorld({ beside: world });
  await times(4, (n) => (n % 2 ? world : other).recompute());
  expect((await world.rows("meta"))[0].generation).toBe(5);
  expect(order(await other.top10())).toEqual([[1, "A"]]);
});

test.each([1, 2, 3])("a run that dies at write %d leaves the old ranking whole", async (fatal) => {
  const { world, venues } = await ranked(6, 5);
  await world.recompute();
  const before = await world.top10();
  await world.addVotes(venues[1], 2);

  const { write } = world.db;
  let writes = 0;
  world.db.write = (work) =>
    ++writes === fatal ? Promise.reject(new Error("killed")) : write(work);
  await expect(world.recompute()).rejects.toThrow("killed");
  expect(await (await startWorld({ beside: world })).top10()).toEqual(before);
  await world.recompute();
  expect((await world.top10()).entries.map((entry) => entry.prev_rank)).toEqual([2, 1]);
});
