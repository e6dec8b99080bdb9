import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PulseTally } from "../rules/pulse";
import { DAY } from "../rules/time";
import { VOTE_KINDS } from "../rules/votes";
import { findingsOf } from "../rules/watch-list";
import { Standing } from "../rules/weight";

const NOW = 100 * DAY;
const [VENUE, RIVAL] = [1, 2];

function giver({ kind = "like", age = 0, checkIns = 0, wins = 0, ...more } = {}) {
  const signal = { venue: VENUE, at: NOW - age, standing: Standing.counted };
  return {
    isAnonymous: false,
    trust: 1,
    createdAt: NOW - age,
    wasDealt: false,
    voteCount: 5,
    isChecked: false,
    votes: [{ ...signal, kind }],
    checkIns: Array(checkIns).fill(signal),
    duels: Array(wins).fill({ ...signal, winner: VENUE, loser: RIVAL }),
    ...more,
  };
}
const many = (count, traits) => Array.from({ length: count }, () => giver(traits));
const dealt = (count, traits) => many(count, { wasDealt: true, ...traits });
const find = (givers, rivals = []) =>
  findingsOf(
    { venue: VENUE, givers: givers.flat(), rivals: { trend: rivals, all_time: rivals } },
    NOW
  );
const reasons = (...args) => find(...args).map(({ reason, view }) => `${reason} ${view}`);

describe("a score that the deck does not bear out", () => {
  it("is over 1 + 3 for each like on a dealt card, without the largest giver", () => {
    expect(reasons([dealt(2), many(6)])).toEqual([]);
    expect(reasons([dealt(2), many(5), many(1, { checkIns: 2 })])).toEqual([]);
    expect(reasons([dealt(2), many(7)])).toEqual(["unconfirmed_score all_time"]);
  });

  it("is confirmed only by identities with five votes", () => {
    expect(reasons([dealt(5)])).toEqual([]);
    expect(reasons([dealt(5, { voteCount: 4 })])).toEqual(["unconfirmed_score all_time"]);
  });

  it("is not confirmed in Trend by old likes", () => {
    expect(reasons([dealt(9, { age: 12 * DAY }), many(5)])).toEqual(["unconfirmed_score trend"]);
  });

  it("names whoever gave more than their own card confirms", () => {
    const [{ suspects }] = find([dealt(2), dealt(3, { checkIns: 5 })]);
    expect(suspects.map(({ points }) => points)).toEqual([12, 12, 12]);
  });

  it("needs a place in the Top 10", () => {
    expect(find([many(5)], Array(9).fill(6))).toMatchObject([{ rankWith: 10, rankWithout: null }]);
    expect(find([many(5)], Array(10).fill(6))).toEqual([]);
    expect(find([many(4)])).toEqual([]);
  });
});

it("calls an identity dominant above half of the score, and above what two visits give", () => {
  expect(reasons([dealt(8), dealt(1, { checkIns: 3 })], [10])).toEqual([]);
  expect(reasons([dealt(7), dealt(1, { checkIns: 3 })], [10])).toEqual([
    "dominant_identity all_time",
  ]);
  expect(reasons([dealt(4), dealt(1, { checkIns: 2, kind: "save" })])).toEqual([]);
});

describe("a burst of skips", () => {
  const skips = (count, age) => many(count, { kind: "skip", age });
  const sinks = (...givers) =>
    reasons([dealt(20, { age: 20 * DAY }), ...givers], [19.9, 23.9, 24.9]).includes(
      "skip_burst all_time"
    );

  it("takes five identities made within a day, in the last 14 days", () => {
    expect([sinks(skips(4)), sinks(skips(5))]).toEqual([false, true]);
    expect([DAY, DAY + 1].map((age) => sinks(skips(4), skips(1, age)))).toEqual([true, false]);
    expect([14 * DAY, 14 * DAY + 1].map((age) => sinks(skips(5, age)))).toEqual([true, false]);
  });

  it("leaves out skips on dealt cards by identities with five votes", () => {
    expect([4, 5].map((voteCount) => sinks(dealt(5, { kind: "skip", voteCount })))).toEqual([
      true,
      false,
    ]);
  });

  it("must outnumber those who sought the venue out then and backed it", () => {
    expect([4, 5].map((backers) => sinks(skips(5), many(backers)))).toEqual([true, false]);
  });
});

it("agrees with the scorer on a score, with and without the suspects, and names nobody checked", () => {
  const traits = fc.record({
    kind: fc.constantFrom(...VOTE_KINDS),
    age: fc.nat(20 * DAY),
    checkIns: fc.nat(3),
    wins: fc.nat(3),
    isAnonymous: fc.boolean(),
    trust: fc.constantFrom(0, 0.7, 1),
    wasDealt: fc.boolean(),
    isChecked: fc.boolean(),
  });
  const scoreOf = (givers, view) => {
    const tally = new PulseTally(RIVAL, NOW);
    for (const one of givers) tally.addUser(one);
    return tally.scoreOf(VENUE, view)?.score ?? 0;
  };
  let findings = 0;
  const property = fc.property(
    fc.array(traits.map(giver), { minLength: 8, maxLength: 30 }),
    (givers) => {
      for (const { view, score, suspects } of find(givers)) {
        findings++;
        const others = givers.filter((one) => !suspects.some((suspect) => suspect.giver === one));
        const rest = suspects.reduce((left, { points }) => left - points, score);
        expect(score).toBeCloseTo(scoreOf(givers, view), 4);
        expect(rest).toBeCloseTo(scoreOf(others, view), 4);
        expect(suspects.filter((suspect) => suspect.giver.isChecked)).toEqual([]);
      }
    }
  );
  fc.assert(property, { seed: 1 });
  expect(findings).toBeGreaterThan(50);
});
