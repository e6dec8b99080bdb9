import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceMetres } from "../rules/geo";
import { frameAround, frameWith, outlinePath, project, spreadOut } from "../rules/map-frame";

const SIZE = { width: 400, height: 200 };
const MODA = { lat: 40.98, lng: 29.03 };
const frame = frameAround([MODA], SIZE, 4000);

/** A ring of 360 points around a centre. */
const disc = ({ lat, lng }, degrees) => [
  [
    Array.from({ length: 360 }, (_, n) => [
      lng + degrees * Math.cos((n * Math.PI) / 180),
      lat + degrees * Math.sin((n * Math.PI) / 180),
    ]),
  ],
];

test("one point is in the middle, north is up, and a metre is as long across as down", () => {
  expect(project(frame, MODA)).toEqual({ x: 200, y: 100 });
  const [north, east] = [
    { ...MODA, lat: 40.985 },
    { ...MODA, lng: 29.04 },
  ];
  expect(project(frame, north).y).toBe(Math.round(100 - distanceMetres(MODA, north) / 10));
  expect(project(frame, east).x).toBe(Math.round(200 + distanceMetres(MODA, east) / 10));
});

test("a frame holds all of its points, clear of the edges", () => {
  const offset = fc.integer({ min: 0, max: 5000 });
  const point = fc
    .tuple(offset, offset)
    .map(([a, b]) => ({ lat: 41 + a / 1e4, lng: 29 + b / 1e4 }));
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const around = frameAround(points, SIZE, 4000);
      for (const { x, y } of points.map((one) => project(around, one))) {
        expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThan(20);
      }
    }),
    { seed: 14 }
  );
});

test("a frame can hold a point at any of its pixels", () => {
  for (const at of [
    { x: 200, y: 100 },
    { x: 312, y: 52 },
    { x: 0, y: 200 },
  ])
    expect(project(frameWith(MODA, at, SIZE, 48), MODA)).toEqual(at);
});

test("an outline out of view has no path, and one around the view keeps a few corners", () => {
  expect(outlinePath(frame, disc({ lat: 41.2, lng: 29.03 }, 0.05))).toBe("");
  const numbers = outlinePath(frame, disc(MODA, 0.2)).match(/-?\d+/g);
  expect(numbers.length / 2).toBeGreaterThanOrEqual(4);
  expect(numbers.length / 2).toBeLessThanOrEqual(8);
});

test("an outline in view is drawn where it lies", () => {
  const corners = [MODA, { ...MODA, lng: 29.04 }, { ...MODA, lat: 40.985 }];
  const ring = corners.map(({ lat, lng }) => [lng, lat]);
  expect(outlinePath(frame, [[ring]])).toBe("M200 100l84 0 -84 -56z");
});

test("ten pins, however close, end apart and in the picture, with the first where it was", () => {
  const pixel = fc.record({
    x: fc.integer({ min: 56, max: 120 }),
    y: fc.integer({ min: 28, max: 60 }),
  });
  fc.assert(
    fc.property(fc.array(pixel, { minLength: 10, maxLength: 10 }), (pixels) => {
      const spots = spreadOut(pixels, 38, SIZE);
      expect(spots[0]).toEqual(pixels[0]);
      for (const [index, { x, y }] of spots.entries()) {
        const gaps = spots.slice(0, index).map((other) => Math.hypot(other.x - x, other.y - y));
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(38);
        expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThanOrEqual(19);
      }
    }),
    { seed: 23, numRuns: 50 }
  );
});
