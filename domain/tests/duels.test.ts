import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { Familiarity, planOffers } from "../rules/duel-offers";
import { OFFERS_AHEAD, pairKey, pickPairs, REMATCH_AFTER, SWIPES_PER_DUEL } from "../rules/duels";

const range = (length) => [...Array(length).keys()];
const oneCategory = (size) => range(size).map((venue) => ({ key: venue, category_key: 0 }));
const pick = (venues, count, offered = []) => pickPairs({ venues, offered, count });

it("offers five duels ahead, one to eight swipes, and a rematch after seven days", () => {
  expect([OFFERS_AHEAD, SWIPES_PER_DUEL, REMATCH_AFTER]).toEqual([5, 8, 604_800_000]);
});

it("keys a pair the same in both orders, and apart from other pairs", () => {
  expect([pairKey([2, 13]), pairKey([13, 2]), pairKey([21, 3])]).toEqual(["2:13", "2:13", "3:21"]);
});

describe("pickPairs", () => {
  it("pairs the best-known venues first, each once while there are enough", () => {
    expect(pick(oneCategory(20), 3).map(pairKey)).toEqual(["0:1", "2:3", "4:5"]);
  });

  it("reuses venues when a category is small", () => {
    expect(pick(oneCategory(3), 5).map(pairKey).sort()).toEqual(["0:1", "0:2", "1:2"]);
  });

  it("finds no pair across categories or in one venue listed twice", () => {
    const venues = [0, 1, 1].map((venue) => ({ key: venue, category_key: venue }));
    expect(pick(venues, 5)).toEqual([]);
  });

  it("does not offer a pair again, in either order", () => {
    expect(pick(oneCategory(2), 1, [[0, 1]])).toEqual([]);
    expect(pick(oneCategory(2), 1, [[1, 0]])).toEqual([]);
  });

  it("offers a venue a third time but not a fourth", () => {
    const offers = (times) => range(times).map((index) => [0, 100 + index]);
    expect(pick(oneCategory(2), 1, offers(2))).toEqual([[0, 1]]);
    expect(pick(oneCategory(2), 1, offers(3))).toEqual([]);
  });

  it("stops reading once it has enough pairs", () => {
    let read = 0;
    function* catalogue() {
      for (; read < 1000; read++) yield { key: read, category_key: 0 };
    }
    expect(pick(catalogue(), 5)).toHaveLength(5);
    expect(read).toBeLessThanOrEqual(10);
  });

  it("reads 60 venues for pairs that share none, and then settles", () => {
    const secondPairIfFourthIsAt = (position) => {
      const loners = range(position - 4).map((index) => ({
        key: 100 + index,
        category_key: index + 1,
      }));
      return pick([...oneCategory(3), ...loners, { key: 3, category_key: 0 }], 2)[1].toSorted();
    };
    expect(secondPairIfFourthIsAt(60)).toEqual([2, 3]);
    expect(secondPairIfFourthIsAt(61)).toEqual([0, 2]);
  });

  it("does not count a venue listed again toward those 60", () => {
    const repeats = Array(100).fill({ key: 2, category_key: 0 });
    const picked = pick([...oneCategory(3), ...repeats, { key: 3, category_key: 0 }], 2);
    expect(picked.map(pairKey)).toEqual(["0:1", "2:3"]);
  });

  it("keeps every rule, and falls short only when no further pair is allowed", () => {
    const request = fc.record({
      categories: fc.array(fc.nat(2), { maxLength: 12 }),
      offered: fc.uniqueArray(fc.uniqueArray(fc.nat(11), { minLength: 2, maxLength: 2 }), {
        selector: pairKey,
      }),
      count: fc.nat(8),
    });
    const property = fc.property(request, ({ categories, offered, count }) => {
      const isAllowed = ([a, b], earlier) =>
        a !== b &&
        categories[a] === categories[b] &&
        !earlier.some((pair) => pair.includes(a) && pair.includes(b)) &&
        [a, b].every((venue) => earlier.filter((pair) => pair.includes(venue)).length < 3);

      const listed = categories.map((category_key, key) => ({ key, category_key }));
      const picked = pick(listed, count, offered);
      const all = [...offered];
      for (const pair of picked) {
        expect(isAllowed(pair, all)).toBe(true);
        all.push(pair);
      }
      const venues = range(categories.length);
      const isAnyLeft = venues.some((a) => venues.some((b) => isAllowed([a, b], all)));
      if (isAnyLeft) expect(picked).toHaveLength(count);
      else expect(picked.length).toBeLessThanOrEqual(count);
    });
    fc.assert(property, { seed: 1, numRuns: 400 });
  });
});

it("plans offers within the limits, with two liked venues first whenever there are such", () => {
  const venue = fc.record({ category_key: fc.nat(3), familiarity: fc.nat(Familiarity.liked) });
  const property = fc.property(
    fc.array(venue, { maxLength: 40, size: "max" }),
    fc.nat(20),
    (list, spares) => {
      const venues = list.map((one, key) => ({ ...one, key }));
      const met = venues.filter(({ familiarity }) => familiarity > Familiarity.stranger);
      const inHand = met.filter(({ familiarity }) => familiarity === Familiarity.seen);
      const plan = planOffers({ met, inHand, all: () => venues, open: [], offered: [], spares });

      const pairs = [...plan.offers, ...plan.spares];
      expect(new Set(pairs.map(pairKey)).size).toBe(pairs.length);
      expect(pairs.filter(([a, b]) => venues[a].category_key !== venues[b].category_key)).toEqual(
        []
      );
      const offersOf = ({ key }) => pairs.filter((pair) => pair.includes(key)).length;
      expect(Math.max(...venues.map(offersOf))).toBeLessThanOrEqual(3);
      const liked = met.filter(({ familiarity }) => familiarity === Familiarity.liked);
      if (new Set(liked.map((one) => one.category_key)).size < liked.length) {
        expect(liked.map(({ key }) => key)).toEqual(expect.arrayContaining(plan.offers[0]));
      }
    }
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
