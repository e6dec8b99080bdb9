import { describe, expect, it } from "vitest";
import { checkInRefusal, isImpossibleTrip } from "../rules/check-in";
import { distanceMetres } from "../rules/geo";
import { HOUR, SECOND } from "../rules/time";

const NOW = Date.parse("2027-03-10T12:00:00Z");
const VENUE = { lat: 38.43, lng: 27.14 };
const north = (metres) => ({ ...VENUE, lat: VENUE.lat + (metres / 6_371_000) * (180 / Math.PI) });

describe("checkInRefusal", () => {
  const good = { distanceM: 50, accuracyM: 20, isMocked: false, previousAt: null, now: NOW };

  it.each([
    [{}, null],
    [{ distanceM: 150 }, null],
    [{ distanceM: 150.0004 }, null],
    [{ distanceM: 150.001 }, "too_far"],
    [{ accuracyM: 0 }, null],
    [{ accuracyM: 100 }, null],
    [{ accuracyM: 100.01 }, "low_accuracy"],
    [{ accuracyM: null }, "low_accuracy"],
    [{ isMocked: true }, "low_accuracy"],
    [{ previousAt: NOW - 12 * HOUR }, null],
    [{ previousAt: NOW - 12 * HOUR + 1 }, "too_soon"],
    [{ previousAt: NOW }, "too_soon"],
  ])("answers %j with %s", (change, refusal) => {
    expect(checkInRefusal({ ...good, ...change })).toBe(refusal);
  });

  it("passes a position computed to lie exactly 150 m away", () => {
    expect(checkInRefusal({ ...good, distanceM: distanceMetres(VENUE, north(150)) })).toBeNull();
  });

  it("names accuracy before distance, and distance before time", () => {
    const farAndSoon = { ...good, distanceM: 400, previousAt: NOW - HOUR };
    expect(checkInRefusal({ ...farAndSoon, accuracyM: 500 })).toBe("low_accuracy");
    expect(checkInRefusal(farAndSoon)).toBe("too_far");
  });
});

describe("isImpossibleTrip", () => {
  const trip = (metres, duration) =>
    isImpossibleTrip({ venue: VENUE, at: NOW }, { venue: north(metres), at: NOW + duration });

  it("allows 200 km/h over the venues' distance less 300 m", () => {
    expect(trip(200_299, HOUR)).toBe(false);
    expect(trip(200_301, HOUR)).toBe(true);
    expect(trip(1299, 18 * SECOND)).toBe(false);
    expect(trip(1301, 18 * SECOND)).toBe(true);
  });

  it("allows neighbours within 300 m at the same moment", () => {
    expect(trip(299, 0)).toBe(false);
    expect(trip(301, 0)).toBe(true);
  });

  it("allows exactly the limit", () => {
    const to = north(5000);
    const duration = (((distanceMetres(VENUE, to) - 300) / 1000) * HOUR) / 200;
    expect(isImpossibleTrip({ venue: VENUE, at: 0 }, { venue: to, at: duration })).toBe(false);
  });

  it("judges the two visits in either order", () => {
    expect(trip(200_299, -HOUR)).toBe(false);
    expect(trip(200_301, -HOUR)).toBe(true);
  });
});
