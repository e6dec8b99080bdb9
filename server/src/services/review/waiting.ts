import type { Overview, Waiting } from "@pulse/domain/schemas/review-overview";
import type { Guide } from "../guide/guide";
import type { ReviewContext } from "./review-context";
import { flagGroups } from "./flags";
import { heldVenues } from "./holds";
import { SUBJECT_COLUMNS } from "./reporting";
import { findWatched } from "./watch-list";

/** A row of a queue, by what tells its city, if anything does. */
type Row = { city_key?: number; venue_key?: number | null };

export async function countWaiting(
  review: ReviewContext,
  guide: Guide,
  cityKey: number
): Promise<Pick<Overview, "waiting" | "waiting_elsewhere">> {
  const { read } = review;
  const pending = read.selectFrom("suggestions").where("status", "=", "pending");
  const open = read.selectFrom("reports").where("status", "=", "open");
  const queues: Record<keyof Waiting, object[]> = {
    suggestions: await pending.select("city_key").execute(),
    reports: await open.select(SUBJECT_COLUMNS).groupBy(SUBJECT_COLUMNS).execute(),
    flags: await flagGroups(read, "open").execute(),
    watch: await findWatched(review, guide),
    holds: await heldVenues(review).execute(),
  };
  const cityOf = ({ city_key = cityKey, venue_key }: Row) =>
    venue_key ? guide.catalogue.venueAt(venue_key)?.city_key : city_key;
  const count = (isCounted: (row: Row) => boolean) =>
    Object.fromEntries(
      Object.entries(queues).map(([name, rows]) => [name, rows.filter(isCounted).length])
    ) as Waiting;
  return {
    waiting: count((row) => cityOf(row) === cityKey),
    waiting_elsewhere: count((row) => cityOf(row) !== cityKey),
  };
}
