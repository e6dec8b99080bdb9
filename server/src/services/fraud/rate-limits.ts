import { isoTime } from "@pulse/domain/rules/time";
import type { Queries } from "../../infrastructure/database/database";
import { keyedHash } from "../../infrastructure/secrets";
import type { Context } from "../context";
import { Refusal } from "../refusal";

/** At most `limit` hits in any `window`, counted in the database and so across servers. */
export interface Rate {
  /** What is limited, such as "identities 203.0.113.7". Only its keyed hash is stored. */
  name: string;
  limit: number;
  window: number;
}

export const rateLimited = (retryAt: number): Refusal =>
  new Refusal(429, "rate_limited", "Too many requests. Try again later.", {
    retry_at: isoTime(retryAt),
  });

/** The hits that still count, and when the oldest stops counting. Locks the rate until `tx` ends. */
export async function readHits(
  ctx: Context,
  tx: Queries,
  name: string
): Promise<{ hits: number; easesAt: number }> {
  const bucket = keyedHash(ctx.secret, name);
  await ctx.db.lock(tx, [bucket]);
  const { hits, easesAt } = await tx
    .selectFrom("rate_hits")
    .select((eb) => [
      eb.fn.sum<number | null>("amount").as("hits"),
      eb.fn.min<number | null>("expires_at").as("easesAt"),
    ])
    .where("bucket", "=", bucket)
    .where("expires_at", ">", ctx.clock.now())
    .executeTakeFirstOrThrow();
  return { hits: hits ?? 0, easesAt: easesAt ?? 0 };
}

export async function addHits(
  ctx: Context,
  tx: Queries,
  name: string,
  amount: number,
  expiresAt: number
): Promise<void> {
  await tx
    .insertInto("rate_hits")
    .values({ bucket: keyedHash(ctx.secret, name), amount, expires_at: expiresAt })
    .execute();
}

/** Takes back one of the hits that end at `expiresAt`, leaving no row for it. */
export async function refundHit(
  ctx: Context,
  tx: Queries,
  name: string,
  expiresAt: number
): Promise<void> {
  const bucket = keyedHash(ctx.secret, name);
  await ctx.db.lock(tx, [bucket]);
  const rows = await tx
    .deleteFrom("rate_hits")
    .where("bucket", "=", bucket)
    .where("expires_at", "=", expiresAt)
    .returning("amount")
    .execute();
  const others = rows.reduce((sum, { amount }) => sum + amount, 0) - 1;
  if (others > 0) await addHits(ctx, tx, name, others, expiresAt);
}

/** Gives the time at which the hit stops counting. */
export async function spendRate(ctx: Context, tx: Queries, rate: Rate): Promise<number> {
  const { hits, easesAt } = await readHits(ctx, tx, rate.name);
  if (hits >= rate.limit) throw rateLimited(easesAt);
  const expiresAt = ctx.clock.now() + rate.window;
  await addHits(ctx, tx, rate.name, 1, expiresAt);
  return expiresAt;
}
