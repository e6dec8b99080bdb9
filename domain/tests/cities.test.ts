import { expect, test } from "vitest";
import { isSwappedCentre, locate } from "../rules/cities";

const city = (slug, status, center_lat, center_lng) => ({
  slug,
  name: slug,
  status,
  center_lat,
  center_lng,
});
const izmir = city("izmir", "live", 38.4237, 27.1428);
const urla = city("urla", "soon", 38.3229, 26.764);
const inUrla = { lat: 38.36, lng: 26.77 };

test("an announced city leaves its neighbour's venues alone, and can be filled", () => {
  expect(locate(inUrla, izmir, [izmir, urla])).toEqual({ city: izmir });
  expect(locate(inUrla, urla, [izmir, urla])).toEqual({ city: urla });
  expect(locate(inUrla, undefined, [izmir, urla])).toEqual({ city: urla });
});

test("where no city is named, a live one goes before an announced one", () => {
  const between = { lat: 38.38, lng: 26.89 };
  expect(locate(between, undefined, [urla, izmir])).toEqual({ city: izmir });
});

test("a live city keeps its core to itself", () => {
  const { problem } = locate(inUrla, izmir, [izmir, { ...urla, status: "live" }]);
  expect(problem).toContain("in the city of urla");
});

test("a city with a swapped centre changes nothing for the others", () => {
  const mistaken = city("urla", "soon", 26.764, 38.3229);
  expect(locate(inUrla, izmir, [izmir, mistaken])).toEqual({ city: izmir });
});

test.each([
  [{ lat: 26.764, lng: 38.3229 }, true],
  [{ lat: 38.3229, lng: 26.764 }, false],
  [{ lat: 39.9, lng: 41.27 }, false],
  [{ lat: 52.52, lng: 13.4 }, false],
])("the centre %j is swapped: %s", (centre, isSwapped) => {
  expect(isSwappedCentre(centre)).toBe(isSwapped);
});
