import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { arrangePile, deal } from "../rules/deck";
import { seeded } from "../rules/random";

const range = (length, from = 0) => Array.from({ length }, (_, index) => from + index);
const unvoted = (size, from = 0) =>
  range(size, from).map((venue) => ({ venue, votes: 0, likes: 0 }));
const share = (values, isCounted) => values.filter(isCounted).length / values.length;

/** The hands that several new users get from one arrangement of each category. */
function hands(categories, users, count, seed = 1) {
  const random = seeded(seed);
  const piles = categories.map((cards) => arrangePile(cards, random));
  return range(users).map(() => deal(piles, { count, canDeal: () => true, random }));
}

/** 500 venues, the lower the number the better liked. Venues from 400 up are the least voted. */
const MATURE = range(500).map((venue) =>
  venue < 400 ? { venue, votes: 1000, likes: 950 - venue } : { venue, votes: 20, likes: 0 }
);
const isNeglected = (venue) => venue >= 400;

describe("arrangePile", () => {
  const isAheadOfUnvoted = (likes, votes) =>
    arrangePile([...unvoted(1), { venue: 1, likes, votes }], seeded(1)).promising[0] === 1;

  it.each([
    [1, 1],
    [3, 4],
    [9, 10],
    [25, 26],
    [31, 31],
  ])(
    "puts %d likes in %d votes ahead of an unvoted venue, but not one skip more",
    (likes, votes) => {
      expect(isAheadOfUnvoted(likes, votes)).toBe(true);
      expect(isAheadOfUnvoted(likes, votes + 1)).toBe(false);
    }
  );

  it("puts even a spotless venue behind an unvoted one from 32 votes on", () => {
    expect(isAheadOfUnvoted(32, 32)).toBe(false);
  });

  it("breaks ties by lot, whatever order the catalogue is in", () => {
    for (const order of ["promising", "neglected"]) {
      const leaders = range(200).map((seed) => arrangePile(unvoted(10), seeded(seed))[order][0]);
      expect(new Set(leaders).size).toBe(10);
    }
  });
});

describe("deal", () => {
  it("fills the hand with distinct venues that may be dealt, as far as there are any", () => {
    const card = fc.record({ likes: fc.nat(30), skips: fc.nat(30), isHeld: fc.boolean() });
    const categories = fc.array(fc.array(card, { maxLength: 60, size: "max" }), { maxLength: 4 });
    const property = fc.property(categories, fc.nat(100), fc.nat(), (lists, count, seed) => {
      const random = seeded(seed);
      const cards = lists.map((list, category) =>
        list.map((c, index) => ({ ...c, venue: 100 * category + index, votes: c.likes + c.skips }))
      );
      const free = cards.flat().flatMap(({ venue, isHeld }) => (isHeld ? [] : [venue]));
      const piles = cards.map((pile) => arrangePile(Object.freeze(pile), random));
      const hand = deal(piles, { count, canDeal: (venue) => free.includes(venue), random });
      expect(hand).toHaveLength(Math.min(count, free.length));
      expect(hand.filter((venue) => free.includes(venue))).toEqual([...new Set(hand)]);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it.each([1, 2, 3, 20, 100])("gives the least voted a quarter of hands of %d", (count) => {
    const dealt = hands([MATURE], Math.ceil(6000 / count), count).flat();
    expect(Math.abs(share(dealt, isNeglected) - 0.25)).toBeLessThan(0.02);
  });

  it("spreads those cards evenly over the least-voted fifth", () => {
    const dealt = hands([MATURE], 2000, 20).flat();
    const times = range(100, 400).map((venue) => dealt.filter((other) => other === venue).length);
    expect(Math.min(...times)).toBeGreaterThan(65);
    expect(Math.max(...times)).toBeLessThan(135);
  });

  it("opens otherwise with one of the 16 most promising, half the time one of the first 4", () => {
    const openers = hands([MATURE], 4000, 1)
      .flat()
      .filter((venue) => !isNeglected(venue));
    expect([...new Set(openers)].sort((a, b) => a - b)).toEqual(range(16));
    expect(Math.abs(share(openers, (venue) => venue < 4) - 0.5)).toBeLessThan(0.03);
  });

  it("draws each card anew, so that neighbours in the pile do not travel together", () => {
    const openings = hands([MATURE], 500, 2).filter((hand) => !hand.some(isNeglected));
    expect(share(openings, ([first, second]) => second === first + 1)).toBeLessThan(0.2);
  });

  it("deals a pile to its end and no further", () => {
    for (const hand of hands([unvoted(3), []], 50, 20)) expect(hand.toSorted()).toEqual([0, 1, 2]);
  });

  it("gives different people different hands", () => {
    const openings = hands([unvoted(3400)], 50, 5).map(String);
    expect(new Set(openings).size).toBe(50);
  });

  it("favours the most promising in a small category too", () => {
    const openers = hands([MATURE.slice(0, 12)], 1000, 1).flat();
    expect(new Set(openers).size).toBe(12);
    expect(share(openers, (venue) => venue === 0)).toBeGreaterThan(0.18);
  });

  it("shows a late newcomer to most people", () => {
    const dealt = hands([[...MATURE, ...unvoted(1, 500)]], 200, 20);
    expect(share(dealt, (hand) => hand.includes(500))).toBeGreaterThan(0.9);
  });

  it("lets the first five people in a large new city all meet on a venue", () => {
    const sharedByAll = range(20).map((seed) => {
      const [first, ...others] = hands([unvoted(3400)], 5, 20, seed);
      return first.filter((venue) => others.every((hand) => hand.includes(venue))).length;
    });
    expect(Math.min(...sharedByAll)).toBeGreaterThanOrEqual(1);
  });

  it("looks at about as many venues as the hand and the user's votes, not at the pile", () => {
    const random = seeded(1);
    const piles = [arrangePile(unvoted(20_000), random)];
    const voted = new Set(deal(piles, { count: 300, canDeal: () => true, random }));
    let looks = 0;
    const canDeal = (venue) => ++looks > 0 && !voted.has(venue);
    expect(deal(piles, { count: 20, canDeal, random })).toHaveLength(20);
    expect(looks).toBeLessThan(2 * (voted.size + 20));
  });
});

describe("mixing categories", () => {
  const categories = [unvoted(900), unvoted(400, 1000), unvoted(100, 2000)];
  const categoryOf = (venue) => Math.floor(venue / 1000);

  it.each([1, 30])("goes by the square root of their sizes, in hands of %d", (count) => {
    const dealt = hands(categories, 6000 / count, count).flat();
    [3 / 6, 2 / 6, 1 / 6].forEach((expected, category) => {
      const actual = share(dealt, (venue) => categoryOf(venue) === category);
      expect(Math.abs(actual - expected)).toBeLessThan(0.02);
    });
  });

  it("gives two categories of one venue the same chance to open", () => {
    const openers = hands([unvoted(1), unvoted(1, 1000)], 2000, 1).flat();
    expect(Math.abs(share(openers, (venue) => venue === 0) - 0.5)).toBeLessThan(0.04);
  });

  it("spreads them through every hand, with no long runs", () => {
    for (const hand of hands(categories, 100, 30)) {
      const order = hand.map(categoryOf).join("");
      expect(order).not.toMatch(/000|11|22|[01]{9}/);
    }
  });

  it("gives a category of 12 a card or two in 20 beside one of 3,000", () => {
    const small = hands([unvoted(3000), unvoted(12, 5000)], 100, 20).map(
      (hand) => hand.filter((venue) => venue >= 5000).length
    );
    expect(Math.max(...small)).toBeLessThanOrEqual(2);
    expect(share(small, (cards) => cards > 0)).toBeGreaterThan(0.9);
  });
});
