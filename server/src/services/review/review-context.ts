import { randomUUID } from "node:crypto";
import type { ReviewAction } from "@pulse/domain/rules/review";
import type { Change } from "@pulse/domain/schemas/review";
import type { Queries } from "../../infrastructure/database/database";
import { lockUser } from "../accounts/users";
import type { Context } from "../context";
import { forbidden } from "../refusal";

/** What a write changed, for the log. */
export interface Touched {
  /** Of venues, suggestions, flags and the like. */
  ids?: string[];
  /** Of people. Each gets a row of their own, so that deleting one leaves no trace of them. */
  userKeys?: number[];
  /** Values of the catalogue only, and never anything about a person: the log is kept for good. */
  changes?: Change[];
  /** It had been done already, so there is nothing to log. */
  isRepeat?: boolean;
}

/** All that a reviewer's request is given. It has no way to write but the one that logs. */
export interface ReviewContext extends Pick<Context, "guide" | "clock" | "settings"> {
  read: Queries;
  write<T extends Touched>(work: (tx: Queries, now: number) => Promise<T>): Promise<T>;
}

/** The entry shares the transaction of the change: both are stored, or neither. */
export function createReviewContext(
  ctx: Context,
  reviewerKey: number,
  action?: ReviewAction
): ReviewContext {
  return {
    guide: ctx.guide,
    clock: ctx.clock,
    settings: ctx.settings,
    read: ctx.db.read,
    write: (work) =>
      ctx.db.write(async (tx) => {
        if (!action) throw new Error("A reviewer's route that writes must name its action.");
        // The account or its role may have gone since the token was checked.
        const reviewer = await lockUser(tx, reviewerKey);
        if (reviewer.role !== "reviewer") throw forbidden("reviewer");
        const now = ctx.clock.now();
        const touched = await work(tx, now);
        if (touched.isRepeat) return touched;
        const rows = (touched.userKeys ?? [null]).map((user_key) => ({
          id: randomUUID(),
          action,
          reviewer_key: reviewerKey,
          user_key,
          subject_ids: JSON.stringify(touched.ids ?? []),
          changes: JSON.stringify(touched.changes ?? []),
          created_at: now,
        }));
        await tx.insertInto("activity_log").values(rows).execute();
        return touched;
      }),
  };
}
