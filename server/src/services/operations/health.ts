import { isoTime } from "@pulse/domain/rules/time";
import type { HealthAnswer } from "@pulse/domain/schemas/health";
import type { Context } from "../context";

export async function checkHealth(ctx: Context): Promise<HealthAnswer> {
  // A write that changes nothing costs the disk nothing, yet fails wherever a vote could not begin.
  const { computed_at } = await ctx.db.write((tx) =>
    tx.selectFrom("meta").select("computed_at").executeTakeFirstOrThrow()
  );
  return { ok: true, computed_at: computed_at === null ? null : isoTime(computed_at) };
}
