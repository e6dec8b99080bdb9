import { describe, expect, it } from "vitest";
import { Dealt, learn, meritsOf, NO_COUNTS, usualRate } from "../rules/deck-counts";

const counts = (some) => ({ ...NO_COUNTS, ...some });
const merits = (some, more) =>
  meritsOf(counts(some), { usualRate: 0.03, details: 0, voters: 0, isListShort: false, ...more });

describe("learn", () => {
  it.each([
    [
      { answer: "like", dealt: Dealt.withoutArea },
      { showings: 1, likes: 1 },
    ],
    [
      { answer: "like", dealt: Dealt.withoutArea, neverPasses: true },
      { showings: 1, likes: 1, guesses: 1 },
    ],
    [{ answer: "like", dealt: Dealt.never, neverPasses: true }, { trial_likes: 1 }],
    [{ answer: "skip", dealt: Dealt.insideArea }, { showings: 3 }],
    [{ answer: "pass", dealt: Dealt.outsideArea }, { showings: 0.7 }],
    [{ answer: "save", dealt: Dealt.insideArea }, {}],
    [{ answer: "like", dealt: Dealt.never }, { trial_likes: 1 }],
    [{ answer: "skip", dealt: Dealt.never }, {}],
    [{ answer: "pass", dealt: Dealt.never }, {}],
    [{ answer: "like", dealt: Dealt.insideArea, isOld: true }, { trial_likes: 0.1 }],
    [{ answer: "skip", dealt: Dealt.insideArea, isOld: true }, {}],
  ])("takes %j as %j", (lesson, expected) => {
    const learnt = counts();
    learn(learnt, lesson);
    expect(learnt).toEqual(counts(expected));
  });
});

it("expects little of an untried venue, and more as its category's cards are liked", () => {
  expect(usualRate([counts({ trial_likes: 4 })])).toBeLessThanOrEqual(0.01);
  expect(usualRate([counts({ showings: 1e6 })])).toBeGreaterThan(0);
  expect(usualRate([counts({ showings: 10_000, likes: 4000 })])).toBeGreaterThan(0.1);
});

describe("merits", () => {
  it("count four guesses as one like in promise, and as none in renown", () => {
    expect(merits({ likes: 4, guesses: 4 })).toEqual({
      promise: merits({ likes: 1 }).promise,
      renown: merits({}).renown,
    });
  });

  it("find more promise with each voter up to the fourth, while the list is short", () => {
    const promises = (isListShort) =>
      [5, 0, 1, 2, 3, 4].map((voters) => merits({}, { voters, isListShort }).promise);
    expect(promises(true)).toEqual([...new Set(promises(true))].sort((a, b) => a - b));
    expect(new Set(promises(false)).size).toBe(1);
  });

  it("count 25 undealt likes and no more", () => {
    expect(merits({ trial_likes: 25 }).renown).toBeGreaterThan(merits({ trial_likes: 24 }).renown);
    expect(merits({ trial_likes: 10_000 })).toEqual(merits({ trial_likes: 25 }));
  });

  it("end the trial of a venue that nobody likes when it is dealt", () => {
    const bought = merits({ trial_likes: 10_000, showings: 10_000 });
    const honest = merits({ likes: 12, showings: 200 });
    expect(bought.promise).toBeLessThan(honest.promise);
    expect(bought.renown).toBeLessThan(honest.renown);
  });

  it("keep a liked venue's renown through 150 passes from inside an area", () => {
    const passed = merits({ likes: 6, showings: 450 });
    expect(passed.renown).toBeGreaterThan(merits({ likes: 5, showings: 5 }).renown);
  });

  it("find more promise in a new venue than in one that was often passed", () => {
    expect(merits({}).promise).toBeGreaterThan(merits({ likes: 2, showings: 60 }).promise);
  });
});
