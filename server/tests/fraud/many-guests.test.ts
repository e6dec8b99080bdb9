import { DAY, HOUR } from "@pulse/domain/rules/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { inChunks } from "../../src/infrastructure/collections";
import { mergeUsers } from "../../src/services/accounts/merge";
import { lockUser } from "../../src/services/accounts/users";
import { profileRow } from "../accounts/support";
import { startWorld, times } from "../support";
import { FARM, offersWith, winDuels } from "./support";

/** Without the e-mail code, of which one mailbox gets only five an hour. */
async function merge(world, account, guest) {
  const rows = [await profileRow(world, account), await profileRow(world, guest)];
  await world.db.write(async (tx) => {
    const sides = {
      account: await lockUser(tx, rows[0].key),
      guest: await lockUser(tx, rows[1].key),
    };
    await mergeUsers(tx, sides, world.clock.now());
  });
}

async function pulseOf(world, venue) {
  return (await world.nobody.get(`/venues/${venue.id}`)).body.pulse.all_time;
}

/** Ten guests act one after another and are merged into one account, which then answers any offers. */
async function breakdownAfterTenGuests(act) {
  const world = await startWorld();
  const [[venue], account] = [await world.addVenues(12), await world.linked()];
  const offers = [];
  for (let n = 0; n < 10; n++) {
    const guest = await world.visitor();
    await guest.vote(venue);
    offers.push(...((await act(guest, venue)) ?? []));
    await merge(world, account, guest);
    world.clock.advance(13 * HOUR);
  }
  for (const { id } of offers) await account.post("/duels", { offer_id: id, winner_id: venue.id });
  await world.recompute();
  return { ...(await pulseOf(world, venue)).breakdown, points: (await account.me()).points };
}

test("ten merged guests who won a venue's duels give it three wins", async () => {
  expect((await breakdownAfterTenGuests(winDuels)).duel_win.count).toBe(3);
});

test("the offers that ten merged guests left open give no more", async () => {
  expect([1, 2, 3]).toContain((await breakdownAfterTenGuests(offersWith)).duel_win.count);
});

test("ten merged guests who checked in give a venue five check-ins, and keep their points", async () => {
  const after = await breakdownAfterTenGuests(
    async (guest, venue) => void (await guest.checkIn(venue))
  );
  expect([after.checkin.count, after.points]).toEqual([5, 101]);
});

const PEOPLE = 45;
const ACTS = {
  like: (person, venue) => person.vote(venue, "like"),
  skip: (person, venue) => person.vote(venue, "skip"),
  save: (person, venue) => person.vote(venue, "save"),
  checkIn: (person, venue) => person.checkIn(venue),
  duel: winDuels,
  pass: (person, venue) => person.put("/passes", { venue_ids: [venue.id] }),
  undo: (person, venue) => person.delete(`/votes/${venue.id}`),
  unsave: (person, venue) => person.delete(`/saved/${venue.id}`),
};
const step = fc.record({
  act: fc.constantFrom(...Object.keys(ACTS), "like", "skip", "merge"),
  who: fc.nat(PEOPLE - 1),
  where: fc.nat(1),
  pause: fc.nat(HOUR / 4),
});

/** When each identity gave each of its signals that weighs something at the venue. */
async function countedSignals(world, venueKey) {
  const held = (await world.rows("holds")).filter((row) => row.venue_key === venueKey);
  const weighed = [...(await world.rows("votes")), ...(await world.rows("duels"))];
  // A check-in has no stored weight. The test of `distinct_voters` below keeps this honest.
  const checkIns = (await world.rows("check_ins")).filter(
    (row) => row.standing === 1 && !held.some(({ user_key }) => user_key === row.user_key)
  );
  return [...weighed.filter((row) => row.weight > 0), ...checkIns].filter((row) =>
    [row.venue_key, row.winner_key, row.loser_key].includes(venueKey)
  );
}

const identitiesOf = (signals) => new Set(signals.map((row) => row.user_key)).size;

/** The most identities whose signals count at one venue and fall within 24 hours. */
async function mostCountedInADay(world) {
  await world.recompute();
  const counts = [];
  for (const venue of await world.rows("venues")) {
    const signals = await countedSignals(world, venue.key);
    expect((await pulseOf(world, venue)).distinct_voters).toBe(identitiesOf(signals));
    for (const { created_at: from } of signals) {
      const inDay = signals.filter(({ created_at: at }) => at >= from && at <= from + DAY);
      counts.push(identitiesOf(inDay));
    }
  }
  return Math.max(...counts);
}

test.each([1, 2, 3])(
  "one address never has over 20 counted at a venue in a day (seed %i)",
  async (seed) => {
    const world = await startWorld();
    const venues = await world.addVenues(2);
    const people = await times(PEOPLE, async (n) => {
      if (n % 3) return world.visitor({ from: FARM });
      const { id, token } = await world.linked();
      return { ...world.as(token, { from: FARM }), id };
    });
    const seen = [];
    for (const steps of inChunks(fc.sample(fc.noBias(step), { seed, numRuns: 360 }), 40)) {
      for (const { act, who, where, pause } of steps) {
        world.clock.advance(pause);
        if (act !== "merge") await ACTS[act](people[who], venues[where]);
        else if (who % 3) {
          await merge(world, people[who - (who % 3)], people[who]);
          people[who] = await world.visitor({ from: FARM });
        }
      }
      seen.push(await mostCountedInADay(world));
    }
    expect(Math.max(...seen)).toBeLessThanOrEqual(20);
    // The limit was under pressure.
    expect(Math.max(...seen)).toBeGreaterThan(14);
    expect((await world.rows("holds")).length).toBeGreaterThan(20);
  }
);
