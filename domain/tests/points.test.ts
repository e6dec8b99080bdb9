import { describe, expect, it } from "vitest";
import { levelProgress, USER_POINTS } from "../rules/points";

it("pays a user for each kind of action", () => {
  expect(USER_POINTS).toEqual({ like: 1, skip: 1, save: 2, duel: 2, checkin: 10, suggestion: 25 });
});

describe("levelProgress", () => {
  it.each([
    [0, 1, "neighbourhood_explorer", 2],
    [249, 1, "neighbourhood_explorer", 2],
    [250, 2, "district_regular", 3],
    [999, 2, "district_regular", 3],
    [1000, 3, "city_insider", 4],
    [4999, 3, "city_insider", 4],
    [5000, 4, "city_legend", undefined],
  ])("puts %d points at level %d, %s", (points, level, id, nextLevel) => {
    const { current, next } = levelProgress(points);
    expect(current).toMatchObject({ level, id });
    expect(next?.level).toBe(nextLevel);
  });

  it.each([
    [0, 0],
    [125, 0.5],
    [250, 0],
    [625, 0.5],
    [4000, 0.75],
    [5000, 1],
    [80_000, 1],
  ])("fills the bar at %d points to %d", (points, fraction) => {
    expect(levelProgress(points).fraction).toBe(fraction);
  });

  it("has no level below the first", () => {
    expect(levelProgress(-1).current.level).toBe(1);
  });
});
