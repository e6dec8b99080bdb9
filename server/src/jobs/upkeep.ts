import { redateSample } from "../catalogue/sample/redate";
import type { Context } from "../services/context";
import { refreshDeckCounts } from "../services/deck/counts";
import { recompute } from "../services/ranking/recompute";
import { prune } from "./prune";

/** What `pulse recompute` does, whether an operator or the schedule starts it. */
export async function runUpkeep(ctx: Context, unlessPast?: number): Promise<"done" | "skipped"> {
  const outcome = await recompute(ctx, {
    unlessPast,
    prepare: ctx.isSample ? (now) => redateSample(ctx.db, now) : undefined,
  });
  if (outcome === "skipped") return outcome;
  await prune(ctx.db, ctx.clock.now());
  await refreshDeckCounts(ctx.db, ctx.clock.now());
  return outcome;
}
