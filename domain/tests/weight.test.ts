import { describe, expect, it } from "vitest";
import { DAY } from "../rules/time";
import {
  canBeHeld,
  doublesVote,
  rounded,
  signalWeight,
  Standing,
  trustOf,
  voteWeight,
} from "../rules/weight";

const linked = { isAnonymous: false, trust: 1 };
const anonymous = { isAnonymous: true, trust: 1 };

it("keeps the numbers under which standings are stored", () => {
  expect(Standing).toEqual({ cleared: 0, counted: 1, void: 2, extra: 3 });
});

describe("rounded", () => {
  it("keeps six decimals", () => {
    expect(rounded(1.0000014)).toBe(1.000001);
    expect(rounded(1.0000016)).toBe(1.000002);
    expect(rounded(0.1 + 0.2)).toBe(0.3);
  });

  it("never gives minus zero", () => {
    expect(rounded(-1e-9)).toBe(0);
  });
});

describe("trustOf", () => {
  it("falls by 0.3 a flag, to a floor of 0", () => {
    const trust = [0, 1, 2, 3, 4, 5].map((flags) => trustOf(flags, false));
    expect(trust).toEqual([1, 0.7, 0.4, 0.1, 0, 0]);
  });

  it("is 0 for a blocked identity without flags", () => {
    expect(trustOf(0, true)).toBe(0);
  });
});

describe("signalWeight", () => {
  it.each([
    ["linked", linked, "counted", 1],
    ["anonymous", anonymous, "counted", 0.4],
    ["flagged linked", { ...linked, trust: 0.7 }, "counted", 0.7],
    ["flagged anonymous", { ...anonymous, trust: 0.7 }, "counted", 0.28],
    ["linked", linked, "cleared", 1],
    ["linked", linked, "extra", 0],
    ["anonymous", anonymous, "void", 0],
    ["linked", linked, "void", 0],
  ])("gives a %s user %j whose signal is %s a weight of %d", (_, voter, standing, weight) => {
    expect(signalWeight(voter, Standing[standing])).toBe(weight);
  });
});

describe("a hold", () => {
  it("takes the weight of all but what release 0.1.0 had counted", () => {
    expect(signalWeight(linked, Standing.counted, true)).toBe(0);
    expect(signalWeight(linked, Standing.cleared, true)).toBe(1);
  });

  it("reaches a guest, and an account until it has been linked for seven days", () => {
    expect([canBeHeld(null, 99 * DAY), canBeHeld(0, 7 * DAY - 1)]).toEqual([true, true]);
    expect(canBeHeld(0, 7 * DAY)).toBe(false);
  });
});

describe("the visit bonus", () => {
  const now = 100 * DAY;
  const checkIn = (age, standing = Standing.counted) => ({ at: now - age, standing });

  it("lasts exactly 30 days", () => {
    expect(doublesVote(checkIn(30 * DAY), now)).toBe(true);
    expect(doublesVote(checkIn(30 * DAY + 1), now)).toBe(false);
  });

  it("comes from an extra check-in too, but not from a held or a void one", () => {
    expect(doublesVote(checkIn(0, Standing.extra), now)).toBe(true);
    expect(doublesVote(checkIn(0), now, true)).toBe(false);
    expect(doublesVote(checkIn(0, Standing.void), now)).toBe(false);
  });

  it("doubles a vote, but not a void one", () => {
    expect(voteWeight(anonymous, Standing.counted, false)).toBe(0.4);
    expect(voteWeight(anonymous, Standing.counted, true)).toBe(0.8);
    expect(voteWeight(linked, Standing.void, true)).toBe(0);
  });
});
