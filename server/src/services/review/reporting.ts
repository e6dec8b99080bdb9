import { randomUUID } from "node:crypto";
import { MAX_OPEN_REPORTS } from "@pulse/domain/rules/reports";
import { isoTime } from "@pulse/domain/rules/time";
import type { Report, ReportAnswer, ReportRequest } from "@pulse/domain/schemas/reports";
import type { ExpressionBuilder } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";
import type { Catalogue } from "../guide/catalogue";
import { unknownList } from "../lists/list-items";
import { Refusal } from "../refusal";
import { performOnce } from "../voting/actions";

export type ReportRow = Tables["reports"];

export const SUBJECT_COLUMNS = ["venue_key", "list_id", "curator_list_id"] as const;
/** One of them is set. */
export type Subject = Pick<ReportRow, (typeof SUBJECT_COLUMNS)[number]>;

const isSameSubject = (a: Subject, b: Subject): boolean =>
  SUBJECT_COLUMNS.every((column) => a[column] === b[column]);

export const isAbout = (subject: Subject) => (eb: ExpressionBuilder<Tables, "reports">) => {
  const column = SUBJECT_COLUMNS.find((one) => subject[one] !== null)!;
  return eb(column, "=", subject[column]);
};

export const newestReport = (db: Queries, subject: Subject) =>
  db
    .selectFrom("reports")
    .selectAll()
    .where(isAbout(subject))
    .orderBy("created_at", "desc")
    .limit(1);

export function kindOf({ venue_key, list_id }: Subject): Report["subject"] {
  if (venue_key !== null) return "venue";
  return list_id === null ? "curator_list" : "shared_list";
}

function presentReport(catalogue: Catalogue, row: ReportRow): Report {
  return {
    id: row.id,
    subject: kindOf(row),
    venue_id: row.venue_key === null ? null : catalogue.venueAt(row.venue_key)!.id,
    curator_list_id: row.curator_list_id,
    reason: row.reason,
    status: row.status,
    created_at: isoTime(row.created_at),
  };
}

const reportsBy = (db: Queries, userKey: number) =>
  db.selectFrom("reports").selectAll().where("user_key", "=", userKey);

export async function reportsOf(
  db: Queries,
  catalogue: Catalogue,
  userKey: number
): Promise<Report[]> {
  const rows = await reportsBy(db, userKey).orderBy("created_at").orderBy("id").execute();
  return rows.map((row) => presentReport(catalogue, row));
}

/** Only what is public can be reported. A list is locked against being deleted meanwhile. */
async function findSubject(
  tx: Queries,
  catalogue: Catalogue,
  { venue_id, share_token, curator_list_id }: ReportRequest
): Promise<Subject> {
  const none = { venue_key: null, list_id: null, curator_list_id: null };
  if (venue_id) return { ...none, venue_key: catalogue.listedVenue(venue_id).key };
  const query = share_token
    ? tx.selectFrom("user_lists").select("id as list_id").where("share_token", "=", share_token)
    : tx
        .selectFrom("curator_lists")
        .select("id as curator_list_id")
        .where("id", "=", curator_list_id!)
        .where("status", "=", "published");
  const list = await query.forUpdate().executeTakeFirst();
  if (!list) throw unknownList();
  return { ...none, ...list };
}

/** Saying the same thing twice makes one report. */
export async function sendReport(
  ctx: Context,
  caller: Caller,
  request: ReportRequest
): Promise<ReportAnswer> {
  const { catalogue } = await ctx.guide.current();
  const action = { kind: "report", actionId: request.action_id } as const;
  return performOnce(ctx, caller, action, async (tx, user, now) => {
    const subject = await findSubject(tx, catalogue, request);
    // A verdict covers reports up to a time, so each is dated after those that came before it.
    await ctx.db.lock(tx, [`reports ${Object.values(subject).join()}`]);
    const newest = await newestReport(tx, subject).executeTakeFirst();
    const row: ReportRow = {
      ...subject,
      id: randomUUID(),
      user_key: user.key,
      reason: request.reason,
      status: "open",
      created_at: Math.max(now, (newest?.created_at ?? 0) + 1),
    };
    const open = await reportsBy(tx, user.key).where("status", "=", "open").execute();
    const earlier = open.find((other) => other.reason === row.reason && isSameSubject(other, row));
    if (earlier) return { report: presentReport(catalogue, earlier) };
    if (open.length >= MAX_OPEN_REPORTS) {
      const message = `At most ${MAX_OPEN_REPORTS} of your reports can wait for review.`;
      throw new Refusal(422, "report_limit", message);
    }
    await tx.insertInto("reports").values(row).execute();
    return { report: presentReport(catalogue, row) };
  });
}
