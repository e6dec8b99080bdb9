import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "../services/context";
import { indexOf } from "../services/search/city-indexes";

const LOOK_INTERVAL = 250;

async function look(ctx: Context): Promise<void> {
  const { catalogue } = await ctx.guide.current();
  for (const city of catalogue.cities) await indexOf(catalogue, city);
}

/**
 * Loads and indexes what commands and other servers write, so that the next request seldom has to
 * wait for it. Ends after the signal.
 */
export async function watchGuide(ctx: Context, signal: AbortSignal): Promise<void> {
  // A failure is left for the next request to meet and log.
  do await look(ctx).catch(() => {});
  while (await sleep(LOOK_INTERVAL, true, { signal }).catch(() => false));
}
