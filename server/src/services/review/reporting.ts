import { randomUUID } from "node:crypto";
import { MAX_OPEN_REPORTS } from "@pulse/domain/rules/reports";
import { isoTime } from "@pulse/domain/rules/time";
import type { Report, ReportAnswer, ReportRequest } from "@pulse/domain/schemas/reports";
import { sql, type Expression } from "kysely";
import type { Database, Queries } from "../../infrastructure/database/database";
import { deleteInPieces } from "../../infrastructure/database/pieces";
import type { Tables } from "../../infrastructure/database/tables";
import type { Caller } from "../accounts/sessions";
import { FEW_ROWS } from "../accounts/users";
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
    const row: ReportRow = {
      ...(await findSubject(tx, catalogue, request)),
      id: randomUUID(),
      user_key: user.key,
      reason: request.reason,
      status: "open",
      created_at: now,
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

/** Call before deleting lists, whose reports go with them: a crowd can send any number. */
export function thinOutReports(db: Database, listIds: Expression<{ id: string }>): Promise<void> {
  const where = sql`list_id in ${listIds}`;
  return deleteInPieces(db, { table: "reports", where, leaving: FEW_ROWS });
}
