import { describe, expect, it } from "vitest";
import { breakdownOf, PulseTally, RECOMPUTE_INTERVAL, shareInView } from "../rules/pulse";
import { DAY } from "../rules/time";
import { Standing } from "../rules/weight";

const NOW = Date.parse("2027-03-10T12:00:00Z");
const fresh = { at: NOW, standing: Standing.counted };
const vote = (kind, change) => ({ venue: 1, kind, ...fresh, ...change });
const checkIn = (change) => ({ venue: 1, ...fresh, ...change });
const duel = (winner, loser, change) => ({ winner, loser, ...fresh, ...change });
const user = (change) => ({
  isAnonymous: false,
  trust: 1,
  votes: [],
  duels: [],
  checkIns: [],
  ...change,
});

function pulseOf(users, view = "all_time") {
  const tally = new PulseTally(2, NOW);
  for (const signals of users) tally.addUser(user(signals));
  return tally.scoreOf(1, view);
}

it("is recomputed every 15 minutes", () => {
  expect(RECOMPUTE_INTERVAL).toBe(900_000);
});

it.each([
  ["like", 1, { votes: [vote("like")] }],
  ["save", 1.5, { votes: [vote("save")] }],
  ["skip", -0.3, { votes: [vote("skip")] }],
  ["duel_win", 0.8, { duels: [duel(1, 2)] }],
  ["duel_loss", -0.4, { duels: [duel(2, 1)] }],
  ["checkin", 2, { checkIns: [checkIn()] }],
])("scores a %s as %d times its weight", (kind, points, signals) => {
  const { score, distinctVoters, parts } = pulseOf([signals]);
  expect([score, distinctVoters]).toEqual([points, 1]);
  expect(breakdownOf(parts)[kind]).toEqual({ count: 1, points });
  expect(pulseOf([{ ...signals, isAnonymous: true, trust: 0.7 }]).score).toBeCloseTo(
    points * 0.28,
    6
  );
});

it("keeps the order in which a score's parts are stored", () => {
  const { parts } = pulseOf([{ votes: [vote("save")], duels: [duel(0, 1), duel(2, 1)] }]);
  expect(parts).toEqual([0, 0, 1, 1.5, 0, 0, 0, 0, 2, -0.8, 0, 0]);
});

it("has no score without a signal, and a breakdown of zeros", () => {
  expect(pulseOf([{ votes: [vote("like", { venue: 2 })] }])).toBeNull();
  expect(Object.values(breakdownOf([]))).toEqual(Array(6).fill({ count: 0, points: 0 }));
});

describe("Trend", () => {
  it.each([
    [-1, 1],
    [0, 1],
    [1.5, Math.SQRT1_2],
    [3, 0.5],
    [12, 0.0625],
  ])("keeps of an event %d days old the share %d", (days, share) => {
    expect(shareInView("trend", days * DAY)).toBeCloseTo(share, 12);
  });

  it("drops an event and its user after exactly 14 days, while All Time keeps them", () => {
    const likedAgo = (age) => [{ votes: [vote("like", { at: NOW - age })] }];
    expect(pulseOf(likedAgo(14 * DAY), "trend")).toMatchObject({ score: 0.039373 });
    expect(pulseOf(likedAgo(14 * DAY + 1), "trend")).toBeNull();
    expect(pulseOf(likedAgo(900 * DAY))).toMatchObject({ score: 1, distinctVoters: 1 });
  });
});

describe("a check-in", () => {
  const weightsOf = (signals) => new PulseTally(2, NOW).addUser(user(signals));

  it("doubles the vote at its venue once, and neither other votes nor duels", () => {
    const weights = weightsOf({
      checkIns: [checkIn(), checkIn({ at: NOW - DAY })],
      votes: [vote("skip", { at: NOW - 50 * DAY }), vote("like", { venue: 2 })],
      duels: [duel(1, 2)],
    });
    expect(weights).toEqual({ votes: [2, 1], duels: [1] });
  });

  it("doubles a vote in Trend after it has left Trend itself", () => {
    const signals = { checkIns: [checkIn({ at: NOW - 30 * DAY })], votes: [vote("like")] };
    expect(pulseOf([signals], "trend").score).toBe(2);
  });

  it("does not double another user's vote", () => {
    expect(pulseOf([{ checkIns: [checkIn()] }, { votes: [vote("like")] }]).score).toBe(3);
  });
});

describe("distinct users", () => {
  it("counts a user with many signals once", () => {
    const busy = { votes: [vote("like")], duels: [duel(1, 2), duel(0, 1)], checkIns: [checkIn()] };
    expect(pulseOf([busy, busy]).distinctVoters).toBe(2);
  });

  it.each([
    ["void", {}, Standing.void],
    ["held", { heldAt: new Set([1]) }, Standing.counted],
    ["without trust", { trust: 0 }, Standing.counted],
  ])("leaves out a user whose signals are %s", (_, voter, standing) => {
    const signals = {
      votes: [vote("like", { standing })],
      duels: [duel(1, 2, { standing })],
      checkIns: [checkIn({ standing })],
    };
    expect(pulseOf([{ ...voter, ...signals }])).toBeNull();
  });
});
