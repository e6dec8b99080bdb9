import type { Done } from "@pulse/domain/schemas/common";
import type { Context } from "../context";

export async function checkHealth(ctx: Context): Promise<Done> {
  // An empty transaction costs no disk write, yet fails wherever a vote could not begin.
  await ctx.db.write(async () => {});
  return { ok: true };
}
