import type { Done } from "@pulse/domain/schemas/common";
import type { Context } from "./context";

export async function checkHealth(ctx: Context): Promise<Done> {
  await ctx.guide.current();
  return { ok: true };
}
