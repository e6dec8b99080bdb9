import { breakdownOf, EVENT_KINDS, EVENT_POINTS } from "@pulse/domain/rules/pulse";
import fc from "fast-check";
import { regionOf } from "@/components/map/framing";
import { matchCategories } from "@/components/browse/matchCategories";
import { breakdownLines } from "@/components/venue/breakdownLines";

it("shows a breakdown that adds up to the score, each line within a tenth of the truth", () => {
  const weights = fc.array(fc.nat(50_000), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(weights, (thousandths) => {
      const points = EVENT_KINDS.map((kind, i) => (EVENT_POINTS[kind] * thousandths[i]) / 1000);
      const breakdown = breakdownOf(points.flatMap((value) => [value === 0 ? 0 : 1, value]));
      const score = points.reduce((sum, value) => sum + value);
      const { lines, total } = breakdownLines({ breakdown, score });
      expect(lines.reduce((sum, line) => sum + line.points, 0)).toBeCloseTo(total, 6);
      expect(Math.abs(total - score)).toBeLessThan(0.0501);
      for (const line of lines.filter(({ kind }) => kind !== "duels")) {
        expect(Math.abs(line.points - breakdown[line.kind].points)).toBeLessThan(0.1001);
      }
    }),
    { seed: 2, numRuns: 500 }
  );
});

describe("finding a category", () => {
  const categories = [
    { name_en: "Meyhane", name_tr: "Meyhane", words: ["rakı", "balık meze"] },
    { name_en: "Breakfast", name_tr: "Kahvaltı", words: ["menemen"] },
    { name_en: "Seafood", name_tr: "Balık", words: ["midye", "deniz ürünleri"] },
    { name_en: "Cocktail", name_tr: "Kokteyl", words: ["bar"] },
  ];
  it.each([
    ["kahvaltı", ["Breakfast"]],
    ["KAHVALTI", ["Breakfast"]],
    ["breakfast", ["Breakfast"]],
    ["kahv", ["Breakfast"]],
    ["balik", ["Seafood", "Meyhane"]],
    ["midyeci", ["Seafood"]],
    ["deniz urun", ["Seafood"]],
    ["iyi menemen", ["Breakfast"]],
    ["bar", ["Cocktail"]],
    ["Barbaros", []],
  ])("by %s", (query, names) => {
    expect(matchCategories(categories, query).map(({ name_en }) => name_en)).toEqual(names);
  });
});

describe("framing the map", () => {
  const pin = { lat: 38.43, lng: 27.14 };
  it("takes in a user who is nearby", () => {
    expect(regionOf([pin], { lat: 38.45, lng: 27.14 }).latitude).toBeCloseTo(38.44);
  });
  it("leaves out a user in another city", () => {
    expect(regionOf([pin], { lat: 41.01, lng: 28.98 })).toEqual(regionOf([pin]));
  });
});
