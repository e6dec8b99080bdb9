import { expect, it } from "vitest";
import { straightWalk } from "../rules/walks";

it("joins the stops in order, adds up the legs to the metre and keeps only coordinates", () => {
  const points = [41, 41.01, 41.005].map((lat) => ({ lat, lng: 29 }));
  const stops = points.map((point) => ({ ...point, name: "A stop" }));
  expect(straightWalk(stops)).toEqual({ kind: "straight", points, distance_m: 1668 });
});
