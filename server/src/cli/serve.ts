import { once } from "node:events";
import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@pulse/domain/rules/time";
import type { FastifyInstance } from "fastify";
import { checkpointInBackground } from "../infrastructure/database/checkpoints";
import { embeddedFile } from "../infrastructure/database/open";
import { senderOf } from "../infrastructure/mail";
import { requireProxyCount } from "../infrastructure/settings";
import { scheduleRecomputes } from "../jobs/schedule";
import { watchGuide } from "../jobs/watch-guide";
import { recomputeInWorker } from "../jobs/worker";
import type { Context } from "../services/context";
import { databaseCommand, withContext, type DatabaseOptions } from "./command";

/** Where `npm run build` puts the web app, seen from the built server. */
const BUILT_WEB_APP = join(import.meta.dirname, "../web");

/** A small database is ranked before the first request; a large one is served meanwhile. */
const FIRST_RUN_PATIENCE = 3000;

/** What is left of a stop once no request is under way, unless the database hangs. */
const LAST_GRACE = 4 * SECOND;

/** Requests under way get the time that they always have. No client or database adds to it. */
async function stopServing(app: FastifyInstance, { settings, log }: Context): Promise<void> {
  const grace = settings.ANSWER_SECONDS * SECOND;
  // A kept-alive connection that was busy at the signal would hold the process for another minute.
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), grace).unref();
  setTimeout(() => {
    log.error("stopped without closing the database");
    process.exit(1);
  }, grace + LAST_GRACE).unref();
  await app.close();
}

async function serve(ctx: Context, sayIfNew: () => void): Promise<void> {
  const { HOST, PORT, PULSE_WEB_DIR, SMTP_URL } = ctx.settings;
  requireProxyCount(ctx.settings);
  // Better to fail now than at someone's first sign-in.
  if (SMTP_URL) senderOf(ctx.settings, SMTP_URL);
  const stopping = new AbortController();
  const stopped = once(stopping.signal, "abort");
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => stopping.abort());
  const run = (generation: number) => recomputeInWorker(generation, ctx.isSample, stopping.signal);
  const schedule = scheduleRecomputes(ctx, run, stopping.signal);
  const watching = watchGuide(ctx, stopping.signal);
  const stopCheckpoints =
    ctx.db.engine === "sqlite"
      ? checkpointInBackground(embeddedFile(ctx.settings, ctx.isSample))
      : undefined;

  try {
    // Loaded here so that the other commands start without it.
    const { buildApp } = await import("../http/app");
    const webDir = PULSE_WEB_DIR ?? (existsSync(BUILT_WEB_APP) ? BUILT_WEB_APP : undefined);
    const app = await buildApp(ctx, webDir);
    await ctx.guide.settled();
    await Promise.race([schedule.firstRun, sleep(FIRST_RUN_PATIENCE, null, { ref: false })]);
    await app.listen({ host: HOST, port: PORT });

    const { address, family, port } = app.server.address() as AddressInfo;
    const url = `http://${family === "IPv6" ? `[${address}]` : address}:${port}/`;
    sayIfNew();
    console.log(`Pulse is running${ctx.isSample ? " on sample data" : ""} at ${url}`);
    await stopped;
    await stopServing(app, ctx);
    await watching;
    await ctx.guide.loaded();
  } finally {
    stopping.abort();
    await Promise.all([schedule.ended, watching, stopCheckpoints?.()]);
  }
}

export const serveCommand = databaseCommand("serve")
  .description("serve the API and the web app, and recompute Pulse every 15 minutes")
  .action((options: DatabaseOptions) => withContext(options, serve));
