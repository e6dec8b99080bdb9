import { calendarDay, isoTime } from "@pulse/domain/rules/time";
import type { Activity, Page, PageQuery, ScreenCounts } from "@pulse/domain/schemas/review";
import type { Desk } from "./desk";
import { readPage } from "./paging";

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

export async function listActivity(desk: Desk, query: PageQuery): Promise<Page<Activity>> {
  const page = await readPage(
    desk.read
      .selectFrom("activity_log as log")
      .leftJoin("profiles as reviewer", "reviewer.key", "log.reviewer_key")
      .leftJoin("profiles as person", "person.key", "log.user_key")
      .select(["id", "action", "subject_ids", "log.created_at"])
      .select(["reviewer.user_id as reviewer_id", "person.user_id"])
      .orderBy("log.key", "desc"),
    query
  );
  const { catalogue } = await desk.guide.current();
  const names = new Map([
    ...catalogue.cities.map(({ id, name }) => [id, name] as const),
    ...catalogue.categories.map(({ id, name_tr }) => [id, name_tr] as const),
  ]);
  const items = page.items.map(({ subject_ids, created_at, ...entry }) => ({
    ...entry,
    subjects: (JSON.parse(subject_ids) as string[]).map((id) => ({
      id,
      name: catalogue.findVenue(id)?.name ?? names.get(id) ?? null,
    })),
    created_at: isoTime(created_at),
  }));
  return { ...page, items };
}
