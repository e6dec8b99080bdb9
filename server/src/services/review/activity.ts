import { MAX_AT_ONCE } from "@pulse/domain/rules/review";
import { isoTime } from "@pulse/domain/rules/time";
import type { Activity, ActivitySubject, Page, PageQuery } from "@pulse/domain/schemas/review";
import type { Desk } from "./desk";
import { readPage } from "./paging";

/** Where to find what people wrote or did, which goes when they delete their data. */
const PEOPLES_ROWS = [
  ["suggestion", "suggestions", "name"],
  ["flag", "fraud_flags", "reason"],
] as const;

async function lookUp(desk: Desk, ids: readonly string[]): Promise<Map<string, ActivitySubject>> {
  const guide = await desk.guide.current();
  const { catalogue } = guide;
  const found: ActivitySubject[] = [];
  for (const { id, slug, name } of catalogue.cities) found.push({ id, kind: "city", name, slug });
  for (const { id, slug, name_tr } of catalogue.categories) {
    found.push({ id, kind: "category", name: name_tr, slug });
  }
  for (const venue of ids.flatMap((id) => catalogue.findVenue(id) ?? [])) {
    found.push({ id: venue.id, kind: "venue", name: venue.name });
  }
  for (const [kind, table, column] of ids.length > 0 ? PEOPLES_ROWS : []) {
    const rows = desk.read.selectFrom(table).select(["id", `${column} as name`]);
    for (const row of await rows.where("id", "in", ids).execute()) found.push({ ...row, kind });
  }
  return new Map(found.map((subject) => [subject.id, subject]));
}

export async function listActivity(desk: Desk, query: PageQuery): Promise<Page<Activity>> {
  const page = await readPage(
    desk.read
      .selectFrom("activity_log as log")
      .leftJoin("profiles as reviewer", "reviewer.key", "log.reviewer_key")
      .leftJoin("profiles as person", "person.key", "log.user_key")
      .select(["id", "action", "subject_ids", "changes", "log.created_at"])
      .select(["reviewer.user_id as reviewer_id", "person.user_id", "person.display_name"])
      .orderBy("log.key", "desc"),
    query
  );
  const entries = page.items.map(({ subject_ids, ...entry }) => {
    const ids: string[] = JSON.parse(subject_ids);
    return { ...entry, ids: ids.slice(0, MAX_AT_ONCE), subject_count: ids.length };
  });
  const known = await lookUp(desk, [...new Set(entries.flatMap(({ ids }) => ids))]);
  const items = entries.map(({ ids, changes, created_at, ...entry }) => ({
    ...entry,
    subjects: ids.map((id) => known.get(id) ?? { id, kind: null, name: null }),
    changes: JSON.parse(changes),
    created_at: isoTime(created_at),
  }));
  return { ...page, items };
}
