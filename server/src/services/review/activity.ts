import { MAX_AT_ONCE } from "@pulse/domain/rules/review";
import { isoTime } from "@pulse/domain/rules/time";
import type { Activity, ActivitySubject, Page, PageQuery } from "@pulse/domain/schemas/review";
import { tuplesAsJson } from "../../infrastructure/database/bulk";
import type { ReviewContext } from "./review-context";
import { readPage } from "./paging";

/** Where to find what people wrote or did, which goes when they delete their data. */
const PEOPLES_ROWS = [
  ["suggestion", "suggestions", "name"],
  ["flag", "fraud_flags", "reason"],
] as const;

async function lookUp(
  review: ReviewContext,
  ids: readonly string[]
): Promise<Map<string, ActivitySubject>> {
  const guide = await review.guide.current();
  const { catalogue } = guide;
  const found: ActivitySubject[] = [];
  for (const { id, slug, name } of catalogue.cities) found.push({ id, kind: "city", name, slug });
  for (const { id, slug, name_tr } of catalogue.categories) {
    found.push({ id, kind: "category", name: name_tr, slug });
  }
  for (const id of ids) {
    const venue = catalogue.findVenue(id);
    if (venue) found.push({ id, kind: "venue", name: venue.name });
  }
  for (const [kind, table, column] of ids.length > 0 ? PEOPLES_ROWS : []) {
    const rows = review.read.selectFrom(table).select(["id", `${column} as name`]);
    for (const row of await rows.where("id", "in", ids).execute()) found.push({ ...row, kind });
  }
  return new Map(found.map((subject) => [subject.id, subject]));
}

function presentPeople(people: [id: string | null, name: string | null][]) {
  const [user_id, display_name] = people.length === 1 ? people[0]! : [null, null];
  return { user_ids: people.flatMap(([id]) => id ?? []).sort(), user_id, display_name };
}

/** A write about several people has a row for each, alike in all of these. */
const ENTRY = ["log.created_at", "reviewer_key", "action", "subject_ids", "changes"] as const;

export async function listActivity(
  review: ReviewContext,
  query: PageQuery
): Promise<Page<Activity>> {
  const page = await readPage(
    review.read
      .selectFrom("activity_log as log")
      .leftJoin("profiles as person", "person.key", "log.user_key")
      .select(["action", "subject_ids", "changes", "log.created_at"])
      .select((eb) => [
        eb.fn.min("id").as("id"),
        tuplesAsJson(review.read, ["user_id", "display_name"]).as("people"),
        eb
          .selectFrom("profiles")
          .select("profiles.user_id")
          .whereRef("profiles.key", "=", "reviewer_key")
          .as("reviewer_id"),
      ])
      .groupBy(ENTRY)
      .orderBy((eb) => eb.fn.max("log.key"), "desc"),
    query
  );
  const entries = page.items.map(({ subject_ids, people, ...entry }) => {
    const ids: string[] = JSON.parse(subject_ids);
    const subjects = { ids: ids.slice(0, MAX_AT_ONCE), subject_count: ids.length };
    return { ...entry, ...presentPeople(JSON.parse(people)), ...subjects };
  });
  const known = await lookUp(review, [...new Set(entries.flatMap(({ ids }) => ids))]);
  const items = entries.map(({ ids, changes, created_at, ...entry }) => ({
    ...entry,
    subjects: ids.map((id) => known.get(id) ?? { id, kind: null, name: null }),
    changes: JSON.parse(changes),
    created_at: isoTime(created_at),
  }));
  return { ...page, items };
}
