import { RECOMPUTE_INTERVAL } from "@pulse/domain/rules/pulse";
import { SECOND } from "@pulse/domain/rules/time";
import type { Context } from "../services/context";
import { readRecomputeState } from "../services/recompute";

/** Also the least time between two runs that deletions ask for, and before a failed one is retried. */
const LOOK_INTERVAL = 10 * SECOND;

export interface Schedule {
  /** Settles when the run at start has ended, however it went. */
  firstRun: Promise<void>;
  stop(): Promise<void>;
}

/**
 * Recomputes now, when asked to, and 15 minutes after the last run by whichever server or command.
 * `run` is told the generation that it should replace.
 */
export function scheduleRecomputes(
  ctx: Context,
  run: (generation: number) => Promise<unknown>
): Schedule {
  let lastSeen: { generation: number; at: number } | undefined;
  let timer: NodeJS.Timeout;
  let isStopped = false;

  async function look(): Promise<void> {
    try {
      const { generation, isAsked } = await readRecomputeState(ctx.db);
      const at = performance.now();
      if (lastSeen && lastSeen.generation !== generation) lastSeen = { generation, at };
      if (!lastSeen || isAsked || at - lastSeen.at >= RECOMPUTE_INTERVAL) {
        await run(generation);
        lastSeen = { generation: generation + 1, at };
        ctx.log.info({ ms: Math.round(performance.now() - at) }, "recomputed");
      }
      await ctx.guide.settled();
    } catch (err) {
      if (!isStopped) ctx.log.error({ err }, "recompute failed");
    }
    if (!isStopped) timer = setTimeout(() => (looking = look()), LOOK_INTERVAL);
  }

  let looking = look();
  return {
    firstRun: looking,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await looking;
    },
  };
}
