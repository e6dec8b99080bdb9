import { isoTime } from "@pulse/domain/rules/time";
import { HELD_AFTER_LINKING } from "@pulse/domain/rules/weight";
import type { PageQuery } from "@pulse/domain/schemas/review";
import type { Crowd, HoldsPage } from "@pulse/domain/schemas/review-fraud";
import { sql } from "kysely";
import { askForRecompute } from "../ranking/recompute";
import { unknownVenue } from "../refusal";
import type { ReviewContext } from "./review-context";
import { IDENTITY_COLUMNS, presentCrowd } from "./identities";
import { readPage } from "./paging";

/** A blocked identity's signals would not count after a release, so it waits for none. */
function waiting({ read, clock }: Pick<ReviewContext, "read" | "clock">) {
  const linkedAfter = clock.now() - HELD_AFTER_LINKING;
  return read
    .selectFrom("holds")
    .innerJoin("profiles", "profiles.key", "holds.user_key")
    .where("released", "=", 0)
    .where((eb) => eb("email_linked_at", "is", null).or("email_linked_at", ">", linkedAfter))
    .where("blocked", "=", 0);
}

export const heldVenues = (review: ReviewContext) =>
  waiting(review).select("venue_key").groupBy("venue_key");

/** The venues where most identities wait come first. */
export async function listHolds(review: ReviewContext, query: PageQuery): Promise<HoldsPage> {
  const { latest, ...counts } = await waiting(review)
    .select((eb) => [
      eb.fn.countAll<number>().as("hold_count"),
      eb.fn.count<number>("venue_key").distinct().as("venue_count"),
      eb.fn.max<number | null>("holds.created_at").as("latest"),
    ])
    .executeTakeFirstOrThrow();
  const page = await readPage(
    heldVenues(review)
      .orderBy((eb) => eb.fn.countAll(), "desc")
      .orderBy("venue_key"),
    query
  );
  const guide = await review.guide.current();
  const items: Crowd[] = [];
  for (const { venue_key } of page.items) {
    const rows = await waiting(review)
      .select(IDENTITY_COLUMNS)
      .where("venue_key", "=", venue_key)
      .orderBy("key")
      .execute();
    items.push(presentCrowd(guide, venue_key, rows));
  }
  const latest_at = latest === null ? null : isoTime(latest);
  return { ...page, items, ...counts, latest_at };
}

type Holds = ReturnType<typeof waiting>;

async function release(
  review: ReviewContext,
  narrow: (holds: Holds) => Holds,
  ids?: string[]
): Promise<void> {
  await review.write(async (tx) => {
    const holds = narrow(waiting({ ...review, read: tx })).select(["user_key", "venue_key"]);
    const { numAffectedRows } = await sql`
      update holds set released = 1 where (user_key, venue_key) in ${holds}`.execute(tx);
    if (!numAffectedRows) return { isRepeat: true };
    await askForRecompute(tx);
    return { ids };
  });
}

/** Of the given identities, or else of all that wait there. */
export async function releaseHolds(
  review: ReviewContext,
  venueId: string,
  userIds?: string[]
): Promise<void> {
  const venue = (await review.guide.current()).catalogue.findVenue(venueId);
  if (!venue) throw unknownVenue();
  const narrow = (holds: Holds) =>
    (userIds ? holds.where("user_id", "in", userIds) : holds).where("venue_key", "=", venue.key);
  await release(review, narrow, [venueId]);
}

export function releaseAllHolds(review: ReviewContext, until: string): Promise<void> {
  return release(review, (holds) => holds.where("holds.created_at", "<=", Date.parse(until)));
}
