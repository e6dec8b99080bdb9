import type { ReportReason } from "@pulse/domain/rules/reports";
import { isoTime } from "@pulse/domain/rules/time";
import type { ReportedSubject } from "@pulse/domain/schemas/reports";
import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type { ExpressionBuilder } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { lockUsers } from "../accounts/users";
import type { Catalogue } from "../guide/catalogue";
import { UNPUBLISHED } from "../lists/curator-lists";
import { withWordsTakenDown } from "../lists/take-downs";
import { Refusal } from "../refusal";
import type { ReviewContext } from "./review-context";
import { readPage } from "./paging";
import {
  isAbout,
  kindOf,
  newestReport,
  SUBJECT_COLUMNS,
  type ReportRow,
  type Subject,
} from "./reporting";

const idOf = (catalogue: Catalogue, { venue_key, list_id, curator_list_id }: Subject): string =>
  list_id ?? curator_list_id ?? catalogue.venueAt(venue_key!)!.id;

/** With its owner, and whether anyone else can read it. Nothing for a venue. */
async function readList(db: Queries, { list_id, curator_list_id }: Subject) {
  if (list_id !== null) {
    const query = db.selectFrom("user_lists").selectAll().where("id", "=", list_id);
    const list = await query.executeTakeFirst();
    return list && { ...list, intro: "", is_public: list.share_token !== null };
  }
  if (curator_list_id === null) return undefined;
  const query = db.selectFrom("curator_lists").selectAll().where("id", "=", curator_list_id);
  const list = await query.executeTakeFirst();
  return list && { ...list, is_public: list.status === "published" };
}

/** A list that has gone private since it was reported is no longer for reviewers to read. */
async function presentList(db: Queries, subject: Subject): Promise<ReportedSubject["list"]> {
  const list = await readList(db, subject);
  return list?.is_public ? { title: list.title, intro: list.intro } : null;
}

const countPeople = (eb: ExpressionBuilder<Tables, "reports">) =>
  eb.fn.count<number>("user_key").distinct().as("people");

export async function listReports(
  review: ReviewContext,
  query: PageQuery
): Promise<Page<ReportedSubject>> {
  const reports = review.read.selectFrom("reports").where("status", "=", "open");
  const page = await readPage(
    reports
      .select(SUBJECT_COLUMNS)
      .select((eb) => [
        eb.fn.min("id").as("first_id"),
        eb.fn.min("created_at").as("since"),
        countPeople(eb),
      ])
      .groupBy(SUBJECT_COLUMNS)
      .orderBy("people", "desc")
      .orderBy("since")
      .orderBy("first_id"),
    query
  );
  const guide = await review.guide.current();
  const items: ReportedSubject[] = [];
  for (const row of page.items) {
    // Read before the reasons, so that they count every report that it stands for.
    const newest = await newestReport(review.read, row)
      .where("status", "=", "open")
      .executeTakeFirst();
    if (!newest) continue;
    items.push({
      id: newest.id,
      subject: kindOf(row),
      subject_id: idOf(guide.catalogue, row),
      venue: row.venue_key === null ? null : guide.presentAll([row.venue_key])[0]!,
      list: await presentList(review.read, row),
      reasons: await reports
        .select((eb) => ["reason", countPeople(eb)])
        .where(isAbout(row))
        .groupBy("reason")
        .orderBy("people", "desc")
        .orderBy("reason")
        .execute(),
      first_reported_at: isoTime(row.since),
    });
  }
  return { ...page, items };
}

async function readReport(tx: Queries, id: string): Promise<ReportRow> {
  const query = tx.selectFrom("reports").selectAll().where("id", "=", id);
  const report = await query.executeTakeFirst();
  if (!report) throw new Refusal(404, "not_found", "There is no such report.");
  return report;
}

/** Leaves open the reports that came later, which the reviewer has not seen. False if it closed none. */
async function closeUpTo(tx: Queries, report: ReportRow, status: "resolved" | "dismissed") {
  const { numUpdatedRows } = await tx
    .updateTable("reports")
    .set({ status })
    .where(isAbout(report))
    .where("status", "=", "open")
    .where("created_at", "<=", report.created_at)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Closes the open reports that a change to these venues has answered. */
export async function resolveReports(
  tx: Queries,
  venueKeys: readonly number[],
  reasons: readonly ReportReason[]
): Promise<void> {
  if (venueKeys.length === 0 || reasons.length === 0) return;
  await tx
    .updateTable("reports")
    .set({ status: "resolved" })
    .where("venue_key", "in", venueKeys)
    .where("reason", "in", reasons)
    .where("status", "=", "open")
    .execute();
}

export async function dismissReports(review: ReviewContext, id: string): Promise<void> {
  const { catalogue } = await review.guide.current();
  await review.write(async (tx) => {
    const report = await readReport(tx, id);
    const hasClosed = await closeUpTo(tx, report, "dismissed");
    return { ids: [idOf(catalogue, report)], isRepeat: !hasClosed };
  });
}

/** Takes the list down as it is now, even if the report has had its verdict. The owner keeps it. */
export async function takeDownList(review: ReviewContext, id: string): Promise<void> {
  await review.write(async (tx) => {
    const report = await readReport(tx, id);
    const ownerKey = (await readList(tx, report))?.user_key;
    if (ownerKey) await lockUsers(tx, [ownerKey]);
    const list = await readList(tx, report);
    if (!list) throw new Refusal(404, "not_found", "This report is of no list.");
    const hasClosed = await closeUpTo(tx, report, "resolved");
    if (!hasClosed && !list.is_public) return { isRepeat: true };
    const taken_down_words = withWordsTakenDown(list);
    const takeDown = report.list_id
      ? tx
          .updateTable("user_lists")
          .set({ share_token: null, taken_down_words })
          .where("id", "=", list.id)
      : tx
          .updateTable("curator_lists")
          .set({ ...UNPUBLISHED, taken_down_words })
          .where("id", "=", list.id);
    await takeDown.execute();
    return { ids: [list.id] };
  });
}
