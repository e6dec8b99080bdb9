import { calendarDay } from "@pulse/domain/rules/time";
import type { ScreenCounts } from "@pulse/domain/schemas/review";
import type { Desk } from "./desk";

/** Views of each screen over the last `days` calendar days, today included. */
export async function countScreens(desk: Desk, days: number): Promise<ScreenCounts> {
  const screens = await desk.read
    .selectFrom("screen_counts")
    .select((eb) => ["screen", eb.cast<number>(eb.fn.sum("views"), "bigint").as("views")])
    .where("day", ">", calendarDay(desk.clock.now()) - days)
    .groupBy("screen")
    .orderBy("views", "desc")
    .orderBy("screen")
    .execute();
  return { screens };
}
