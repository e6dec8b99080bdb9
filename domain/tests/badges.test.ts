import { expect, it } from "vitest";
import { badgesEarned } from "../rules/badges";

it.each([
  ["first_checkin", "checkIns", 1],
  ["ten_duels", "duels", 10],
  ["five_categories", "likedCategories", 5],
  ["first_suggestion", "acceptedSuggestions", 1],
])("awards %s once %s reaches %d", (badge, measure, goal) => {
  expect(badgesEarned({ [measure]: goal - 1 })).toEqual([]);
  expect(badgesEarned({ [measure]: goal })).toEqual([badge]);
  expect(badgesEarned({ [measure]: goal + 1 })).toEqual([badge]);
});

it("awards several badges at once", () => {
  expect(badgesEarned({ checkIns: 3, duels: 12, likedCategories: 4 })).toEqual([
    "first_checkin",
    "ten_duels",
  ]);
});
