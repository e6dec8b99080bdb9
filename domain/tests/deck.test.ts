import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { isInside, roundedPosition } from "../rules/area";
import { deal, howDealt, knownRows, MAX_KNOWN_ROWS } from "../rules/deck";
import { Dealt, NO_COUNTS } from "../rules/deck-counts";
import { NAMESAKE_GAP } from "../rules/deck-hand";
import { arrangePile, isStale, partsOf } from "../rules/deck-pile";
import { distanceMetres } from "../rules/geo";
import { seeded } from "../rules/random";

const range = (length, from = 0) => Array.from({ length }, (_, index) => from + index);
const share = (values, isCounted) => values.filter(isCounted).length / values.length;
const venuesOf = (size, from = 0, more = () => ({})) =>
  range(size, from).map((key) => {
    const usual = { key, foldedName: `${key}`, district: "Far", lat: 41, lng: 29 };
    return { ...usual, ...more(key) };
  });

function pileOf(venues) {
  const byKey = new Map(venues.map((venue) => [venue.key, venue]));
  return arrangePile(venues, {
    countsOf: (key) => ({ ...NO_COUNTS, ...byKey.get(key).counts }),
    votersOf: (key) => byKey.get(key).voters ?? 0,
    ranked: venues.filter(({ voters }) => voters >= 5).length,
  });
}

/** The keys that several new users get from one arrangement of each category. */
function hands(categories, users, request) {
  const random = seeded(1);
  const piles = categories.map(pileOf);
  return range(users).map(() =>
    deal(piles, { count: 20, canDeal: () => true, random, ...request }).map(({ key }) => key)
  );
}

const rowsOf = (categories, request) =>
  knownRows(categories.map(pileOf), { count: 20, from: 0, canDeal: () => true, ...request });

/** The lower the key the better liked.  */
const MATURE = venuesOf(500, 0, (key) => ({
  district: key % 5 === 4 ? "Home" : "Far",
  counts: { showings: 20_000, likes: 800 - key },
  voters: 800,
}));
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
      const piles = categories.map(pileOf);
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

  it("opens with one of the four best, half the time the best", () => {
    const openers = hands([MATURE], 4000, { count: 1 }).flat();
    expect([...new Set(openers)].sort((a, b) => a - b)).toEqual(range(4));
    expect(Math.abs(share(openers, (key) => key === 0) - 0.5)).toBeLessThan(0.03);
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
    expect(rowsOf(withNewcomer, { count: 100 }).keys).not.toContain(500);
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

  it("around a position holds just the venues within 2 km", () => {
    const coordinate = (most) => fc.double({ min: -most, max: most, noNaN: true });
    const near = fc.record({ lat: coordinate(70), lng: coordinate(170) });
    const property = fc.property(near, fc.nat(), (near, seed) => {
      const random = seeded(seed);
      const scatter = (degrees) => degrees + (random() - 0.5) / 10;
      const venues = MATURE.slice(0, 400).map((venue) => {
        return { ...venue, lat: scatter(near.lat), lng: scatter(near.lng) };
      });
      const around = partsOf(pileOf(venues), { near }).flatMap((part) => part.renown);
      expect(
        new Set(around.map(({ venue }) => venue).filter((one) => isInside({ near }, one)))
      ).toEqual(new Set(venues.filter((venue) => distanceMetres(near, venue) <= 2000)));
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
    expect(partsOf(pileOf(MATURE), { near: { lat: 90, lng: 0 } })).toEqual([]);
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

describe("All", () => {
  const categoryOf = (key) => Math.floor(key / 1000);
  const ranked = (likes) => () => ({ counts: { showings: 1000, likes }, voters: 50 });

  it("deals the best known whatever their category, and takes turns with one card in four", () => {
    const categories = [
      venuesOf(100, 0, ranked(90)),
      venuesOf(900, 1000, ranked(10)),
      venuesOf(400, 2000, ranked(10)),
    ];
    for (const count of [1, 30]) {
      const dealt = hands(categories, 9000 / count, { count }).flat();
      // Turns go by the square root of a category's size.
      expect(share(dealt, (key) => categoryOf(key) === 1)).toBeCloseTo(3 / 6 / 4, 1.7);
      expect(share(dealt, (key) => categoryOf(key) === 2)).toBeCloseTo(2 / 6 / 4, 1.7);
    }
  });

  it("has two venues of one category among any first eight, for the first duel", () => {
    const categories = range(18).map((at) =>
      venuesOf(12, 1000 * at, (key) => ranked(90 - (key % 1000))())
    );
    for (const hand of hands(categories, 200, { count: 8 })) {
      expect(new Set(hand.map(categoryOf)).size).toBeLessThan(8);
    }
  });

  it("prefers the liked venues that a short list needs to their equals in a full one", () => {
    const list = (from, ranks) =>
      venuesOf(200, from, (key) => ({
        counts: { trial_likes: 1 },
        voters: key < from + ranks ? 5 : 3,
      }));
    const dealt = hands([list(0, 10), list(1000, 9)], 50).flat();
    expect(share(dealt, (key) => key >= 1009)).toBeGreaterThan(0.75);
  });
});

describe("rows of known places", () => {
  it("come from the area, and from elsewhere only what people have liked", () => {
    const venues = venuesOf(100, 0, (key) => ({
      district: isHome(key) ? "Home" : "Far",
      website: isHome(key) ? null : "https://example.com",
      counts: { trial_likes: key === 0 ? 3 : 0 },
    }));
    expect(rowsOf([venues], { area: HOME }).keys.filter((key) => !isHome(key))).toEqual([0]);
  });

  it("go by likes, then by what the catalogue tells, and end with what people did not know", () => {
    const venues = [
      { counts: { showings: 60 }, website: "https://example.com" },
      {},
      { opening_hours: "24/7" },
      { opening_hours: "24/7", website: "https://example.com" },
      { counts: { trial_likes: 1, showings: 60 } },
    ];
    const categories = venues.map((venue, key) => venuesOf(1, key, () => venue));
    expect(rowsOf(categories)).toEqual({ keys: [4, 3, 2, 1, 0], next: null });
  });

  it("show every venue once, whatever is voted on between pages", () => {
    const area = fc.constantFrom(undefined, HOME);
    const property = fc.property(
      fc.integer({ min: 1, max: 100 }),
      area,
      fc.nat(),
      (count, area, seed) => {
        const random = seeded(seed);
        const venues = MATURE.slice(0, 150).map((one) => ({
          ...one,
          foldedName: `${Math.floor(random() ** 3 * 80)}`,
        }));
        const [shown, voted] = [[], new Set()];
        for (let from = 0; from !== null;) {
          const page = rowsOf([venues], { count, area, from, canDeal: (key) => !voted.has(key) });
          for (const key of page.keys) if (random() < 0.3) voted.add(key);
          shown.push(...page.keys);
          from = page.next;
        }
        expect(shown.sort((a, b) => a - b)).toEqual(range(150));
      }
    );
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it("end after 5,000", () => {
    const { keys, next } = rowsOf([venuesOf(MAX_KNOWN_ROWS + 1)], { from: 4999 });
    expect([keys.length, next]).toEqual([1, null]);
  });
});

describe("a pile", () => {
  it("breaks ties by lot, and not by the catalogue's order", () => {
    const tenths = rowsOf([venuesOf(1000)]).keys.map((key) => Math.floor(key / 100));
    expect(new Set(tenths).size).toBe(10);
  });

  it("goes stale after more answers than a quarter of its venues", () => {
    expect([125, 126].map((answers) => isStale(500, answers))).toEqual([false, true]);
  });
});
