import type { Point } from "@pulse/domain/rules/geo";
import { straightWalk, type Walk } from "@pulse/domain/rules/walks";
import { askRouter } from "../../infrastructure/router";
import type { Context } from "../context";

export async function planWalk(ctx: Context, stops: readonly Point[]): Promise<Walk> {
  const { ROUTER_URL } = ctx.settings;
  if (!ROUTER_URL) return straightWalk(stops);
  const result = await askRouter(ROUTER_URL, stops);
  if ("failure" in result) {
    ctx.log.warn({ failure: result.failure }, "the router gave no route");
    return straightWalk(stops);
  }
  return { kind: "walking", points: result.points, distance_m: Math.round(result.metres) };
}
