import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { isInside, roundedPosition } from "../rules/area";
import { deal, howDealt, NAMESAKE_GAP } from "../rules/deck";
import { Dealt, NO_COUNTS } from "../rules/deck-counts";
import { arrangePile, isStale, stockOf } from "../rules/deck-pile";
import { distanceMetres } from "../rules/geo";
import { seeded } from "../rules/random";

const range = (length, from = 0) => Array.from({ length }, (_, index) => from + index);
const share = (values, isCounted) => values.filter(isCounted).length / values.length;
const venuesOf = (size, from = 0, more = () => ({})) =>
  range(size, from).map((key) => {
    const usual = { key, foldedName: `${key}`, district: "Far", lat: 41, lng: 29 };
    return { ...usual, counts: NO_COUNTS, ...more(key) };
  });

function pileOf(venues, random = seeded(1)) {
  const counts = new Map(venues.map((venue) => [venue.key, venue.counts]));
  return arrangePile(venues, (key) => counts.get(key), random);
}

/** The keys that several new users get from one arrangement of each category. */
function hands(categories, users, request) {
  const random = seeded(1);
  const piles = categories.map((venues) => pileOf(venues, random));
  return range(users).map(() =>
    deal(piles, { count: 20, canDeal: () => true, random, ...request }).map(({ key }) => key)
  );
}

/** The lower the key the better liked. Those from 400 up are the least shown, and never liked. */
const MATURE = venuesOf(500, 0, (key) => ({
  district: key % 5 === 4 ? "Home" : "Far",
  counts: { ...NO_COUNTS, showings: key < 400 ? 2000 : 100, likes: key < 400 ? 800 - key : 0 },
}));
const isNeglected = (key) => key >= 400;
const isHome = (key) => key % 5 === 4;
const HOME = { districts: ["Home"] };

describe("a hand", () => {
  const venue = fc.record({
    foldedName: fc.oneof(fc.constantFrom("a", "b"), fc.nat(60).map(String)),
    district: fc.constantFrom("Home", "Far"),
    lat: fc.integer({ min: 0, max: 50 }).map((step) => 41 + step / 1000),
    counts: fc.record({ showings: fc.nat(600), likes: fc.nat(30), trial_likes: fc.nat(12) }),
    isAnswered: fc.boolean(),
  });
  const request = fc.record({
    count: fc.nat(100),
    area: fc.constantFrom(undefined, HOME, { districts: [] }, { near: { lat: 41, lng: 29 } }),
    order: fc.constantFrom("learning", "known"),
    after: fc.array(venue, { maxLength: 25 }),
  });

  it("is short only when the deck is spent, and repeats a name only when it must", () => {
    const lists = fc.array(fc.array(venue, { maxLength: 60, size: "max" }), { maxLength: 4 });
    const property = fc.property(lists, request, fc.nat(), (lists, request, seed) => {
      const random = seeded(seed);
      const categories = lists.map((list, at) =>
        venuesOf(list.length, 100 * at, (key) => list[key % 100])
      );
      const free = new Set(categories.flat().filter(({ isAnswered }) => !isAnswered));
      const keys = new Set([...free].map(({ key }) => key));
      const piles = categories.map((venues) => pileOf(venues, random));
      const hand = deal(piles, { ...request, canDeal: (key) => keys.has(key), random });
      expect(hand).toHaveLength(Math.min(request.count, free.size));

      const names = request.after.map(({ foldedName }) => foldedName);
      for (const card of hand) {
        const isTooSoon = ({ foldedName }) => names.slice(-NAMESAKE_GAP).includes(foldedName);
        if (isTooSoon(card)) expect([...free].every(isTooSoon)).toBe(true);
        expect(free.delete(card)).toBe(true);
        names.push(card.foldedName);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it("alternates two chains when nothing else remains", () => {
    const [hand] = hands([venuesOf(10, 0, (key) => ({ foldedName: `${key % 2}` }))], 1);
    expect(hand.map((key) => key % 2).join("")).not.toMatch(/00|11/);
  });

  it.each([1, 3, 20, 100])("of %d gives the least shown an eighth of its cards", (count) => {
    const dealt = hands([MATURE], Math.ceil(6000 / count), { count }).flat();
    expect(Math.abs(share(dealt, isNeglected) - 1 / 8)).toBeLessThan(0.02);
  });

  it("opens otherwise with one of the 20 best, half the time one of the first 5", () => {
    const openers = hands([MATURE], 4000, { count: 1 })
      .flat()
      .filter((key) => !isNeglected(key));
    expect([...new Set(openers)].sort((a, b) => a - b)).toEqual(range(20));
    expect(Math.abs(share(openers, (key) => key < 5) - 0.5)).toBeLessThan(0.03);
  });

  it("differs from person to person, yet the first five in a large city meet on a venue", () => {
    const [first, ...others] = hands([venuesOf(3400)], 5);
    expect(new Set([first, ...others].map(String)).size).toBe(5);
    expect(first.some((key) => others.every((hand) => hand.includes(key)))).toBe(true);
  });

  it("shows a late newcomer to most people, but not among the places they know", () => {
    const withNewcomer = [[...MATURE, ...venuesOf(1, 500)]];
    const hasIt = (hand) => hand.includes(500);
    expect(share(hands(withNewcomer, 200), hasIt)).toBeGreaterThan(0.9);
    expect(share(hands(withNewcomer, 200, { order: "known" }), hasIt)).toBe(0);
  });

  it.each([undefined, HOME, { near: { lat: 41, lng: 29 } }])(
    "looks at about as many venues as it needs, not at the pile (area %j)",
    (area) => {
      const pile = pileOf(
        venuesOf(20_000, 0, (key) => ({
          district: isHome(key) ? "Home" : "Far",
          lat: 41 + key / 1e5,
        }))
      );
      let looks = 0;
      const canDeal = () => ++looks > 0;
      expect(deal([pile], { count: 20, canDeal, random: seeded(1), area })).toHaveLength(20);
      expect(looks).toBeLessThan(150);
    }
  );
});

describe("an area", () => {
  it("opens the hand and takes three cards in four, with the city's best known between", () => {
    for (const hand of hands([MATURE], 100, { area: HOME })) {
      expect(isHome(hand[0])).toBe(true);
      expect(share(hand, isHome)).toBeGreaterThanOrEqual(0.75);
      expect(Math.max(...hand.filter((key) => !isHome(key)))).toBeLessThan(45);
    }
  });

  it("gives way to the city when it is spent", () => {
    const [hand] = hands([MATURE], 1, { area: HOME, canDeal: (key) => !isHome(key) || key < 15 });
    expect([hand.length, hand.filter(isHome).length]).toEqual([20, 3]);
  });

  it("around a position holds just the venues within 2 km, best first", () => {
    const coordinate = (most) => fc.double({ min: -most, max: most, noNaN: true });
    const near = fc.record({ lat: coordinate(70), lng: coordinate(170) });
    const property = fc.property(near, fc.nat(), (near, seed) => {
      const random = seeded(seed);
      const scatter = (degrees) => degrees + (random() - 0.5) / 10;
      const venues = MATURE.slice(0, 400).map((venue) => {
        return { ...venue, lat: scatter(near.lat), lng: scatter(near.lng) };
      });
      expect([...stockOf(pileOf(venues), { near }).by("renown", () => true)]).toEqual(
        venues.filter((venue) => distanceMetres(near, venue) <= 2000)
      );
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it("around a position that has no venue takes those within 4 km before the city's", () => {
    const venues = venuesOf(100, 0, (key) => ({ lat: key < 3 ? 41.03 : 41.05 }));
    for (const hand of hands([venues], 20, { area: { near: { lat: 41, lng: 29 } } })) {
      expect(hand.slice(0, 5)).toEqual(expect.arrayContaining([0, 1, 2]));
    }
  });

  it("at a pole holds nothing", () => {
    expect(stockOf(pileOf(MATURE), { near: { lat: 90, lng: 0 } }).size).toBe(0);
  });

  it("is recorded with each card", () => {
    const [far, home] = [MATURE[0], MATURE[4]];
    expect([howDealt(home), howDealt(home, HOME), howDealt(far, HOME)]).toEqual([
      Dealt.withoutArea,
      Dealt.insideArea,
      Dealt.outsideArea,
    ]);
  });

  it("is asked for by a position of three decimals", () => {
    const near = roundedPosition({ lat: 41.02649, lng: -29.01551 });
    expect(near).toEqual({ lat: 41.026, lng: -29.016 });
    expect([41.0439, 41.0441].map((lat) => isInside({ near }, { ...near, lat }))).toEqual([
      true,
      false,
    ]);
  });
});

describe("mixing categories", () => {
  const categories = [venuesOf(900), venuesOf(400, 1000), venuesOf(100, 2000)];
  const categoryOf = (key) => Math.floor(key / 1000);

  it.each([1, 30])("goes by the square root of their sizes, in hands of %d", (count) => {
    const dealt = hands(categories, 6000 / count, { count }).flat();
    [3 / 6, 2 / 6, 1 / 6].forEach((expected, category) => {
      const actual = share(dealt, (key) => categoryOf(key) === category);
      expect(Math.abs(actual - expected)).toBeLessThan(0.02);
    });
  });

  it("goes by their venues inside the area, where there is one", () => {
    const atHome = (count) => (key) => ({ district: key % 1000 < count ? "Home" : "Far" });
    const mixed = [venuesOf(900, 0, atHome(25)), venuesOf(400, 1000, atHome(225)), categories[2]];
    const local = hands(mixed, 300, { area: HOME })
      .flat()
      .filter((key) => key < 25 || (key >= 1000 && key < 1225));
    expect(local.length).toBeGreaterThanOrEqual(300 * 15);
    expect(Math.abs(share(local, (key) => key < 25) - 0.25)).toBeLessThan(0.04);
  });

  it("spreads them through every hand, with no long runs", () => {
    for (const hand of hands(categories, 100, { count: 30 })) {
      expect(hand.map(categoryOf).join("")).not.toMatch(/000|11|22|[01]{9}/);
    }
  });
});

describe("a pile", () => {
  it("breaks ties by lot, whatever order the catalogue is in", () => {
    for (const merit of ["promise", "renown", "neglect"]) {
      const firstOf = (seed) =>
        [...stockOf(pileOf(venuesOf(10), seeded(seed))).by(merit, () => true)][0].key;
      expect(new Set(range(200).map(firstOf)).size).toBe(10);
    }
  });

  it("goes stale after more answers than a quarter of its venues", () => {
    expect([125, 126].map((answers) => isStale(500, answers))).toEqual([false, true]);
  });
});
