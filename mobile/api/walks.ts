import type { Point } from "@pulse/domain/rules/geo";
import type { Walk } from "@pulse/domain/rules/walks";
import { request, type Result } from "./client";

export function fetchWalk(stops: readonly Point[]): Promise<Result<Walk>> {
  const pairs = stops.map(({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`);
  return request("GET", "/route", { query: { stops: pairs.join(";") } });
}
