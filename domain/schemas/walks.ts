import { z } from "zod";
import { ROUTE_STOPS } from "../rules/limits";
import { Latitude, Longitude } from "./common";
import { Near } from "./deck";

const Point = z.object({ lat: Latitude, lng: Longitude });

const STOP_COUNT = `must be ${ROUTE_STOPS.min} to ${ROUTE_STOPS.max} stops, as lat,lng;lat,lng`;

export const WalkQuery = z.object({
  stops: z
    .string()
    .transform((stops) => stops.split(";"))
    .pipe(z.array(Near).min(ROUTE_STOPS.min, STOP_COUNT).max(ROUTE_STOPS.max, STOP_COUNT)),
});

export const WalkAnswer = z.object({
  kind: z.enum(["walking", "straight"]),
  points: z.array(Point),
  distance_m: z.number(),
});
