import fc from "fast-check";
import { nameSpot } from "@/components/map/nameSpot";
import { groupPins } from "@/components/map/pinGroups";
import { roughDistance } from "@/components/venue/useDistance";

const PICTURE = { width: 300, height: 200 };
const NAME = { width: 60, height: 14 };
const ring = (...corners) => corners.map(([x, y]) => ({ x, y }));
const square = (from, to) => ring([from, from], [to, from], [to, to], [from, to]);
const pixel = fc.record({ x: fc.nat(300), y: fc.nat(200) });

describe("a district's name", () => {
  it("lies in the picture, in its district and clear of what is taken", () => {
    const triangle = ring([-50, -50], [400, -50], [-50, 400]);
    fc.assert(
      fc.property(pixel, (at) => {
        const { x, y } = nameSpot([triangle], NAME, PICTURE, [{ ...at, width: 80, height: 80 }]);
        expect(Math.min(x, y, 300 - x - 60, 200 - y - 14)).toBeGreaterThanOrEqual(8);
        expect(x + 60 + y + 14).toBeLessThanOrEqual(350.001);
        expect(x + 59.99 < at.x || x >= at.x + 80 || y + 14 <= at.y || y >= at.y + 80).toBe(true);
      }),
      { seed: 1 }
    );
  });

  it("is left out of a district too narrow, out of view, or mostly a lake", () => {
    for (const rings of [[square(20, 70)], [square(400, 900)], [square(20, 180), square(30, 170)]])
      expect(nameSpot(rings, NAME, PICTURE, [])).toBeNull();
  });
});

describe("pins", () => {
  const pinsAt = (pixels) =>
    pixels.map(({ x, y, order }, id) => ({ id, label: "Telve", lng: x, lat: y, order }));
  const pixelOf = ({ lng, lat }) => ({ x: lng, y: lat });

  it("each have one marker, and no marker covers another", () => {
    fc.assert(
      fc.property(fc.array(pixel, { maxLength: 60, size: "max" }), (pixels) => {
        const groups = groupPins(pinsAt(pixels), pixelOf);
        const ids = groups.flatMap(({ pins }) => pins.map(({ id }) => id));
        expect(ids.sort((a, b) => a - b)).toEqual([...pixels.keys()]);
        const heads = groups.map(({ pins }) => pins[0]);
        const apart = (a, b) => Math.max(Math.abs(a.lng - b.lng), Math.abs(a.lat - b.lat)) >= 44;
        expect(heads.every((a) => heads.every((b) => a === b || apart(a, b)))).toBe(true);
      }),
      { seed: 1 }
    );
  });

  it("are named where the name covers nothing, and a stop stays on top", () => {
    const pixels = [
      { x: 0, y: 0 },
      { x: 0, y: 50 },
      { x: 5, y: 50, order: 1 },
      { x: 200, y: 0 },
    ];
    const groups = groupPins(pinsAt(pixels), pixelOf);
    expect(groups.map(({ pins, isNamed }) => [pins.map(({ id }) => id), isNamed])).toEqual([
      [[2, 1], true],
      [[0], false],
      [[3], true],
    ]);
  });
});

it.each([
  [640, 20, 650],
  [3, 20, 50],
  [640, 2000, null],
  [9000, 2000, 9000],
  [330_000, 20, null],
])("tells %d m at an accuracy of %d m as %s", (metres, accuracyM, told) => {
  const user = { lat: 41 + metres / 111_195, lng: 29, accuracyM };
  expect(roughDistance(user, { lat: 41, lng: 29 })).toBe(told);
});
