import type { ScreenName } from "@pulse/domain/rules/screens";
import { calendarDay } from "@pulse/domain/rules/time";
import type { Done } from "@pulse/domain/schemas/common";
import { batched } from "../../infrastructure/batching";
import { groupBy } from "../../infrastructure/collections";
import { perContext, type Context } from "../context";

/** Views that arrive together share one write. */
const viewCounter = perContext((ctx) =>
  batched(async (screens: readonly ScreenName[]): Promise<Done[]> => {
    const day = calendarDay(ctx.clock.now());
    // Sorted, so that two servers lock the rows in the same order.
    const groups = groupBy([...screens].sort(), (screen) => screen);
    const rows = [...groups].map(([screen, views]) => ({ day, screen, views: views.length }));
    await ctx.db.write((tx) =>
      tx
        .insertInto("screen_counts")
        .values(rows)
        .onConflict((conflict) =>
          conflict.columns(["day", "screen"]).doUpdateSet((eb) => ({
            views: eb("screen_counts.views", "+", eb.ref("excluded.views")),
          }))
        )
        .execute()
    );
    return screens.map(() => ({ ok: true }));
  })
);

export function countScreenView(ctx: Context, screen: ScreenName): Promise<Done> {
  return viewCounter(ctx)(screen);
}
