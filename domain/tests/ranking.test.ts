import { describe, expect, it } from "vitest";
import { headlineRank, movementsOf, nextHistory } from "../rules/ranking";
import { pickContenders, rankVenues } from "../rules/ranking";
import { DAY } from "../rules/time";
import { top10Title } from "../rules/top10-title";

const venue = (id, change) => ({ id, createdAt: 100, score: 3, distinctVoters: 5, ...change });
const ids = (venues) => venues.map(({ id }) => id);

describe("rankVenues", () => {
  it("needs five distinct users", () => {
    expect(ids(rankVenues([venue("four", { distinctVoters: 4 }), venue("five")]))).toEqual([
      "five",
    ]);
  });

  it("needs a score above zero", () => {
    const venues = [-1, 0, 0.000001].map((score) => venue(String(score), { score }));
    expect(ids(rankVenues(venues))).toEqual(["0.000001"]);
  });

  it.each([
    ["score", venue("z", { score: 3.000001, createdAt: 200 }), venue("a", { distinctVoters: 9 })],
    ["users", venue("z", { distinctVoters: 6, createdAt: 200 }), venue("a")],
    ["age", venue("z", { createdAt: 99 }), venue("a")],
    ["id", venue("a"), venue("z")],
  ])("decides by %s before all that follow it", (_, winner, loser) => {
    expect(rankVenues([winner, loser])).toEqual([winner, loser]);
    expect(rankVenues([loser, winner])).toEqual([winner, loser]);
  });

  it("ranks past ten and leaves its input in order", () => {
    const venues = Array.from({ length: 12 }, (_, index) =>
      venue(`v${index}`, { score: index + 1 })
    );
    expect(rankVenues(Object.freeze(venues))).toEqual(venues.toReversed());
  });
});

describe("pickContenders", () => {
  it("takes venues that lack voters, not those that lack a score", () => {
    const venues = [
      venue("ranked"),
      venue("skipped", { score: -1 }),
      venue("near", { distinctVoters: 4 }),
      venue("unvoted", { distinctVoters: 0, score: 0 }),
    ];
    expect(ids(pickContenders(venues, 1))).toEqual(["near"]);
  });

  it("orders by voters, then by merit, with disliked venues last", () => {
    const expected = [
      venue("d", { distinctVoters: 4, score: 0 }),
      venue("c", { distinctVoters: 3, score: 3 }),
      venue("b", { distinctVoters: 3, score: 2 }),
      venue("e", { distinctVoters: 1, score: 0 }),
      venue("a", { distinctVoters: 4, score: -0.12 }),
    ];
    expect(pickContenders(expected.toReversed(), 0)).toEqual(expected);
    expect(pickContenders(expected, 0)).toEqual(expected);
  });

  it.each([
    [0, 10],
    [9, 1],
    [10, 0],
    [11, 0],
  ])("adds to %d ranked venues %d contenders", (ranked, contenders) => {
    const venues = Array.from({ length: 15 }, (_, id) => venue(`v${id}`, { distinctVoters: 1 }));
    expect(pickContenders(venues, ranked)).toHaveLength(contenders);
  });
});

describe("movement", () => {
  const entered = nextHistory(undefined, 7, 100 * DAY);
  const movementOf = (history, now) => movementsOf([history, nextHistory(undefined, 1, 0)], now)[0];

  it("is not New where the whole list is, which keeps its arrows", () => {
    const rose = nextHistory(entered, 4, 100.5 * DAY);
    expect(movementsOf([rose, entered], 101 * DAY)).toEqual([3, 0]);
  });

  it("is New for exactly 24 hours, even if the rank changes meanwhile", () => {
    expect(movementOf(entered, 101 * DAY)).toBe("new");
    expect(movementOf(entered, 101 * DAY + 1)).toBe(0);
    const rose = nextHistory(entered, 4, 100.5 * DAY);
    expect(movementOf(rose, 101 * DAY)).toBe("new");
    expect(movementOf(rose, 101 * DAY + 1)).toBe(3);
  });

  it("starts a history without a move", () => {
    expect(entered).toEqual({ rank: 7, enteredAt: 100 * DAY, movedBy: 0, movedAt: 100 * DAY });
  });

  it("keeps an arrow for exactly 24 hours, through runs that change nothing", () => {
    const fell = nextHistory(entered, 9, 105 * DAY);
    const later = nextHistory(fell, 9, 105.5 * DAY);
    expect(movementOf(later, 106 * DAY)).toBe(-2);
    expect(movementOf(later, 106 * DAY + 1)).toBe(0);
  });

  it("shows only the latest change", () => {
    const history = nextHistory(nextHistory(entered, 2, 105 * DAY), 3, 105.5 * DAY);
    expect(movementOf(history, 106 * DAY)).toBe(-1);
  });
});

describe("headlineRank", () => {
  it.each([
    [10, 1, { view: "all_time", rank: 10 }],
    [11, 10, { view: "trend", rank: 10 }],
    [null, 3, { view: "trend", rank: 3 }],
    [11, 11, null],
    [null, null, null],
  ])("shows All Time %s and Trend %s as %j", (all_time, trend, headline) => {
    expect(headlineRank({ all_time, trend })).toEqual(headline);
  });
});

it.each(["İstanbul'da", "İzmir'de", "Alaçatı'da", "Kaş'ta", "Gaziantep'te", "Iğdır'da"])(
  "a Turkish title begins %s",
  (start) => {
    expect(top10Title(start.split("'")[0], "Tatlı", "tr")).toBe(`${start} tatlı: İlk\u00a010`);
  }
);
