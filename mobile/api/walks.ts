import type { Point } from "@pulse/domain/rules/geo";
import type { Walk } from "@pulse/domain/rules/walks";
import type { Client } from "./client";

export function fetchWalk(api: Client, stops: readonly Point[]) {
  const pairs = stops.map(({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`);
  return api.get<Walk>("/route", { stops: pairs.join(";") });
}
