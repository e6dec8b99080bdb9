import { describe, expect, it } from "vitest";
import { Dealt, learn, meritsOf, NO_COUNTS, usualRate } from "../rules/deck-counts";

const counts = (some) => ({ ...NO_COUNTS, ...some });
const merits = (some) => meritsOf(counts(some), 0.03);

describe("learn", () => {
  it.each([
    [
      { answer: "like", dealt: Dealt.withoutArea },
      { showings: 1, likes: 1 },
    ],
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

it("takes the usual rate from shown venues: a tenth at first, and never under a hundredth", () => {
  const [unshown, unliked] = [counts({ trial_likes: 4 }), counts({ showings: 9 })];
  expect(usualRate([unshown])).toBe(0.1);
  expect(usualRate([unliked])).toBe(0.01);
  expect(usualRate([unshown, unliked, counts({ showings: 4, likes: 2 })])).toBe(0.25);
});

describe("merits", () => {
  it("count ten undealt likes and no more", () => {
    expect(merits({ trial_likes: 10 }).renown).toBeGreaterThan(merits({ trial_likes: 9 }).renown);
    expect(merits({ trial_likes: 10_000 })).toEqual(merits({ trial_likes: 10 }));
  });

  it("end the trial of a venue that nobody likes when it is dealt", () => {
    const bought = merits({ trial_likes: 10_000, showings: 2000 });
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
