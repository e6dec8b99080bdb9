import { MINUTE } from "@pulse/domain/rules/time";
import { perContext, type Context } from "../context";
import { addHits, rateLimited, readHits } from "./rate-limits";

/** Each server reports its count this many times on the way to a limit, and learns the others'. */
const REPORTS_PER_LIMIT = 10;

interface Count {
  here: number;
  reported: number;
  elsewhere: number;
}

const minutes = perContext(() => ({ endsAt: 0, counts: new Map<string, Count>() }));

async function report(ctx: Context, name: string, count: Count, amount: number, endsAt: number) {
  try {
    const { hits } = await ctx.db.write(async (tx) => {
      const before = await readHits(ctx, tx, name);
      await addHits(ctx, tx, name, amount, endsAt);
      return before;
    });
    count.elsewhere = Math.max(count.elsewhere, hits - count.reported);
    count.reported += amount;
  } catch (err) {
    ctx.log.warn({ err }, "could not share a request count");
  }
}

/**
 * Counts a request against a limit per calendar minute. The count is kept in memory, since a write
 * for every read would cost more than the reads; each further server can let a tenth more through.
 */
export async function countRequest(ctx: Context, who: string, limit: number): Promise<void> {
  const minute = minutes(ctx);
  const endsAt = (Math.floor(ctx.clock.now() / MINUTE) + 1) * MINUTE;
  if (minute.endsAt !== endsAt) Object.assign(minute, { endsAt, counts: new Map() });

  const count = minute.counts.get(who) ?? { here: 0, reported: 0, elsewhere: 0 };
  minute.counts.set(who, count);
  if (count.here + count.elsewhere >= limit) throw rateLimited(endsAt);
  const step = Math.ceil(limit / REPORTS_PER_LIMIT);
  if (++count.here % step === 0) await report(ctx, `requests ${who}`, count, step, endsAt);
}
