import fc from "fast-check";
import { expect, it } from "vitest";
import { breakdownOf, EVENT_KINDS, PulseTally, VIEWS } from "../rules/pulse";
import { rankVenues } from "../rules/ranking";
import { Standing } from "../rules/weight";
import { plainRanking, plainScore, plainVoteWeight, plainWeight } from "./support/plain-pulse";

const NOW = Date.parse("2027-03-10T12:00:00Z");
const DAY = 86_400_000;
const VENUES = ["v0", "v1", "v2", "v3", "v4", "v5"];
const BOARDS = ["izmir/cafe", "izmir/kebab"];

const mostly = (usual, ...rare) =>
  fc.oneof({ weight: 5, arbitrary: fc.constant(usual) }, fc.constantFrom(...rare));
const venueId = fc.constantFrom(...VENUES);

const variedSignal = {
  at: fc
    .oneof(
      fc.integer({ min: -1000, max: 14 * DAY }),
      fc.integer({ min: 0, max: 45 * DAY }),
      fc.constantFrom(0, 14 * DAY, 14 * DAY + 1, 30 * DAY, 30 * DAY + 1)
    )
    .map((age) => NOW - age),
  standing: mostly("counted", "cleared", "void", "extra"),
};

const votesOf = (fields) =>
  fc.uniqueArray(fc.record({ venue: venueId, ...fields }), {
    selector: (vote) => vote.venue,
    minLength: 3,
    maxLength: VENUES.length,
  });

const variedPerson = fc.record({
  anonymous: fc.boolean(),
  heldAt: fc.subarray(VENUES, { maxLength: 2 }),
  trust: mostly(1, 0.7, 0.4, 0.1, 0),
  votes: votesOf({ kind: fc.constantFrom("like", "save", "skip"), ...variedSignal }),
  duels: fc.array(
    fc
      .record({ winner: venueId, loser: venueId, ...variedSignal })
      .filter((d) => d.winner !== d.loser),
    { maxLength: 3 }
  ),
  checkIns: fc.array(fc.record({ venue: venueId, ...variedSignal }), { maxLength: 3 }),
});

/** People so alike that scores often tie. */
const plainPerson = fc.record({
  anonymous: fc.constant(false),
  trust: fc.constant(1),
  votes: votesOf({
    kind: mostly("like", "save"),
    at: fc.constant(NOW),
    standing: fc.constant("counted"),
  }),
  duels: fc.constant([]),
  checkIns: fc.constant([]),
});

const venues = fc.tuple(
  ...VENUES.map((id) =>
    fc.record({
      id: fc.constant(id),
      createdAt: fc.nat(2),
      board: mostly(...BOARDS),
      active: mostly(true, false),
    })
  )
);

const worlds = fc
  .tuple(
    venues,
    fc.oneof(
      fc.array(variedPerson, { maxLength: 16, size: "max" }),
      fc.array(plainPerson, { minLength: 6, maxLength: 9 })
    )
  )
  .map(([venues, people]) => {
    const users = people.map((person, index) => ({ ...person, id: `u${index}` }));
    const rowsOf = (table) =>
      users.flatMap((user) => user[table].map((row) => ({ ...row, user: user.id })));
    return {
      venues,
      users,
      votes: rowsOf("votes"),
      duels: rowsOf("duels"),
      checkIns: rowsOf("checkIns"),
    };
  });

function tallyOf(users) {
  const signal = (row) => ({
    ...row,
    venue: VENUES.indexOf(row.venue),
    winner: VENUES.indexOf(row.winner),
    loser: VENUES.indexOf(row.loser),
    standing: Standing[row.standing],
  });
  const tally = new PulseTally(VENUES.length - 1, NOW);
  const weights = users.map((user) =>
    tally.addUser({
      isAnonymous: user.anonymous,
      trust: user.trust,
      heldAt: new Set(user.heldAt?.map((id) => VENUES.indexOf(id))),
      votes: user.votes.map(signal),
      duels: user.duels.map(signal),
      checkIns: user.checkIns.map(signal),
    })
  );
  const pulseOf = (id, view) =>
    tally.scoreOf(VENUES.indexOf(id), view) ?? { score: 0, distinctVoters: 0, parts: [] };
  return { weights, pulseOf };
}

const forAllWorlds = (check) => fc.assert(fc.property(worlds, check), { seed: 1, numRuns: 200 });

/** Sums taken in another order may round to the neighbouring sixth decimal. */
const expectSameSum = (actual, expected) =>
  expect(Math.abs(actual - expected)).toBeLessThan(1.5e-6);

it("gives every venue the plain version's score, users and breakdown", () => {
  forAllWorlds((rows) => {
    const { pulseOf } = tallyOf(rows.users);
    for (const view of VIEWS) {
      for (const id of VENUES) {
        const [actual, plain] = [pulseOf(id, view), plainScore(rows, id, view, NOW)];
        expectSameSum(actual.score, plain.score);
        expect(actual.distinctVoters).toBe(plain.distinctVoters);
        const breakdown = breakdownOf(actual.parts);
        for (const kind of EVENT_KINDS) {
          expect(breakdown[kind].count).toBe(plain.breakdown[kind].count);
          expectSameSum(breakdown[kind].points, plain.breakdown[kind].points);
        }
      }
    }
  });
});

it("gives every vote and duel the plain version's weight", () => {
  forAllWorlds((rows) => {
    const { weights } = tallyOf(rows.users);
    expect(weights.flatMap(({ votes }) => votes)).toEqual(
      rows.votes.map((vote) => expect.closeTo(plainVoteWeight(rows, vote, NOW), 9))
    );
    expect(weights.flatMap(({ duels }) => duels)).toEqual(
      rows.duels.map((duel) => expect.closeTo(plainWeight(rows, duel), 9))
    );
  });
});

it("ranks every board as the plain version does, in whatever order the users come", () => {
  const seen = { ranked: 0, tied: 0 };
  forAllWorlds((rows) => {
    const { pulseOf } = tallyOf(rows.users.toReversed());
    for (const view of VIEWS) {
      for (const board of BOARDS) {
        const candidates = rows.venues
          .filter((venue) => venue.board === board && venue.active)
          .map((venue) => ({ ...venue, ...pulseOf(venue.id, view) }));
        const plain = plainRanking(rows, board, view, NOW);
        const ranking = rankVenues(candidates.toReversed());
        expect(ranking.map(({ id }) => id)).toEqual(plain.map(({ id }) => id));
        seen.ranked += plain.length;
        seen.tied += plain.length - new Set(plain.map(({ score }) => score)).size;
      }
    }
  });
  expect(seen.ranked).toBeGreaterThan(500);
  expect(seen.tied).toBeGreaterThan(50);
});
