import { expect, it } from "vitest";
import { canNameVenue, isSameSuggestion, MAX_PENDING_SUGGESTIONS } from "../rules/suggestions";

it("lets a user have 20 suggestions waiting", () => {
  expect(MAX_PENDING_SUGGESTIONS).toBe(20);
});

it("needs a letter or a digit in a name", () => {
  expect(["?!", "7!", "Ç."].filter(canNameVenue)).toEqual(["7!", "Ç."]);
});

it.each([
  ["KORDON MEZE!", 1, true],
  ["Kordon Meze", 2, false],
  ["Kordon Pide", 1, false],
])("matches %s in city %d with Kordon Meze in city 1: %s", (name, city_key, isSame) => {
  expect(isSameSuggestion({ name: "Kordon Meze", city_key: 1 }, { name, city_key })).toBe(isSame);
});
