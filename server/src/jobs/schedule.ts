import { setTimeout as sleep } from "node:timers/promises";
import { RECOMPUTE_INTERVAL } from "@pulse/domain/rules/pulse";
import { SECOND } from "@pulse/domain/rules/time";
import type { Context } from "../services/context";
import { readRecomputeState } from "../services/ranking/recompute";

/** Also the least time between two runs that deletions ask for, and before a failed one is retried. */
const LOOK_INTERVAL = 10 * SECOND;

/** Is told the generation that it should replace. */
type Run = (generation: number) => Promise<unknown>;

/**
 * Gives a function that recomputes if that is due: the first time, when it was asked for, and 15
 * minutes after the last run by whichever server or command. It takes the time on a steady clock.
 */
export function recomputeWhenDue(ctx: Context, run: Run): (at: number) => Promise<void> {
  let lastSeen: { generation: number; at: number } | undefined;
  return async (at) => {
    const { generation, isAsked } = await readRecomputeState(ctx.db);
    if (lastSeen && lastSeen.generation !== generation) lastSeen = { generation, at };
    if (!lastSeen || isAsked || at - lastSeen.at >= RECOMPUTE_INTERVAL) {
      await run(generation);
      lastSeen = { generation: generation + 1, at };
      ctx.log.info({ generation: lastSeen.generation }, "recomputed");
    }
    await ctx.guide.settled();
  };
}

/** `firstRun` settles when the run at start has ended, however it went; `ended`, after the signal. */
export function scheduleRecomputes(
  ctx: Context,
  run: Run,
  signal: AbortSignal
): { firstRun: Promise<void>; ended: Promise<void> } {
  const ifDue = recomputeWhenDue(ctx, run);
  const look = () =>
    ifDue(performance.now()).catch((err) => {
      if (!signal.aborted) ctx.log.error({ err }, "recompute failed");
    });
  const firstRun = look();
  const ended = firstRun.then(async () => {
    while (await sleep(LOOK_INTERVAL, true, { signal }).catch(() => false)) await look();
  });
  return { firstRun, ended };
}
