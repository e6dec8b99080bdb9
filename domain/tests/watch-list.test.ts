import { describe, expect, it } from "vitest";
import { DAY } from "../rules/time";
import { dominatesScore, madeInBursts, NEW_IDENTITY_AGE, topRank } from "../rules/watch-list";

it("calls an identity new for 14 days", () => {
  expect(NEW_IDENTITY_AGE).toBe(14 * DAY);
});

describe("madeInBursts", () => {
  const burstAmong = (...times) =>
    madeInBursts(times.map((created_at) => ({ created_at }))).map(({ created_at }) => created_at);

  it("needs five identities", () => {
    expect(burstAmong(0, 1, 2, 3)).toEqual([]);
    expect(burstAmong(4, 3, 2, 1, 0)).toEqual([0, 1, 2, 3, 4]);
  });

  it("needs them made within 24 hours", () => {
    expect(burstAmong(0, 1, 2, 3, DAY)).toHaveLength(5);
    expect(burstAmong(0, 1, 2, 3, DAY + 1)).toEqual([]);
  });

  it("names each member once, and nobody from before or after", () => {
    expect(burstAmong(-2 * DAY, 0, 1, 2, 3, 4, 5, 2 * DAY)).toEqual([0, 1, 2, 3, 4, 5]);
  });
});

it("calls a share dominant only above half of the score", () => {
  expect(dominatesScore(6, 12)).toBe(false);
  expect(dominatesScore(6.000001, 12)).toBe(true);
});

it("does not call one visit dominant, however low the score", () => {
  expect([dominatesScore(5, 1), dominatesScore(5.1, 1)]).toEqual([false, true]);
});

it("gives a rank only to five users and a score above 0 that nine rivals beat at most", () => {
  const rivals = Array(10).fill(3);
  expect(topRank({ points: 2, users: 5 }, rivals.slice(1))).toBe(10);
  expect(topRank({ points: 2, users: 5 }, rivals)).toBeNull();
  expect(topRank({ points: 2, users: 4 }, [])).toBeNull();
  expect(topRank({ points: 1e-9, users: 5 }, [])).toBeNull();
});
