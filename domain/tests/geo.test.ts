import fc from "fast-check";
import { expect, it } from "vitest";
import { distanceMetres } from "../rules/geo";

const RADIUS = 6_371_000;

function unitVector({ lat, lng }) {
  const [north, east] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

it("measures a degree of latitude, and none between a point and itself", () => {
  expect(distanceMetres({ lat: 41, lng: 29 }, { lat: 42, lng: 29 })).toBeCloseTo(111_194.93, 2);
  expect(distanceMetres({ lat: 41, lng: 29 }, { lat: 41, lng: 29 })).toBe(0);
});

it("takes the short way across the date line", () => {
  const metres = distanceMetres({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });
  expect(metres).toBeCloseTo(111_194.93, 2);
});

it("gives half the Earth's circumference between opposite points", () => {
  for (let lat = 0; lat <= 90; lat += 0.5) {
    const metres = distanceMetres({ lat, lng: 29 }, { lat: -lat, lng: -151 });
    expect(Math.abs(metres - Math.PI * RADIUS)).toBeLessThan(1);
  }
});

it("agrees with the arc over the straight chord between any two points", () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const property = fc.property(point, point, (from, to) => {
    const [a, b] = [unitVector(from), unitVector(to)];
    const chord = Math.hypot(...a.map((value, axis) => value - b[axis]));
    const arc = 2 * RADIUS * Math.asin(Math.min(1, chord / 2));
    expect(Math.abs(distanceMetres(from, to) - arc)).toBeLessThan(1);
  });
  fc.assert(property, { seed: 1 });
});
