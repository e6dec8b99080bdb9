import { setImmediate as letOthersRun } from "node:timers/promises";
import { Dealt } from "@pulse/domain/rules/deck-counts";
import { VIEWS, type View } from "@pulse/domain/rules/pulse";
import { TOP_SIZE } from "@pulse/domain/rules/ranking";
import { MAX_JUDGED } from "@pulse/domain/rules/review";
import { BURST, findingsOf } from "@pulse/domain/rules/watch-list";
import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type { WatchCheck, Watched } from "@pulse/domain/schemas/review-fraud";
import type { Board, StoredVenue } from "../guide/catalogue";
import type { Guide } from "../guide/guide";
import { unknownVenue } from "../refusal";
import type { ReviewContext } from "./review-context";
import { readGivers } from "./givers";
import { slicePage } from "./paging";
import { presentWatched, type VenueFinding } from "./watch-entry";

const topOf = (guide: Guide, board: Board, view: View, count: number): number[] =>
  [...guide.ranking(board, view).keys()].slice(0, count);

async function examine(
  review: ReviewContext,
  guide: Guide,
  venue: StoredVenue
): Promise<VenueFinding[]> {
  const now = review.clock.now();
  const rivalsIn = (view: View) =>
    topOf(guide, guide.catalogue.boardOf(venue), view, TOP_SIZE + 1)
      .filter((key) => key !== venue.key)
      .map((key) => guide.scores[view].get(key)!.score);
  const record = {
    venue: venue.key,
    givers: await readGivers(review.read, venue.key, now),
    rivals: { trend: rivalsIn("trend"), all_time: rivalsIn("all_time") },
  };
  return findingsOf(record, now).map((finding) => ({ ...finding, venue_key: venue.key, record }));
}

/** By venue key: whether it has had a finding since the last computation. */
type Candidates = Map<number, boolean>;

/** The venues that are in a Top 10, or that a burst of skips may have sunk out of one. */
async function readCandidates({ read, clock }: ReviewContext, guide: Guide): Promise<Candidates> {
  const newcomers = read
    .selectFrom("profiles")
    .select("key")
    .where("created_at", ">=", clock.now() - BURST.age);
  const skipped = await read
    .selectFrom("votes")
    .select("venue_key")
    .where("user_key", "in", newcomers)
    .where((eb) => eb.and({ kind: "skip", dealt: Dealt.never }))
    .groupBy("venue_key")
    .having((eb) => eb.fn.countAll(), ">=", BURST.identities)
    .execute();
  const { catalogue } = guide;
  const ranked = catalogue.cities
    .flatMap(({ slug, status }) => (status === "live" ? catalogue.boardsIn(slug, undefined) : []))
    .flatMap((board) => VIEWS.flatMap((view) => topOf(guide, board, view, TOP_SIZE)));
  return new Map([...ranked, ...skipped.map((row) => row.venue_key)].map((key) => [key, false]));
}

/** Reading all Top 10s takes long, so a venue with no finding waits for the next computation. */
const candidatesOf = new WeakMap<Guide, Candidates>();

const bestRank = ({ rankWith, rankWithout }: VenueFinding): number =>
  Math.min(rankWith ?? TOP_SIZE, rankWithout ?? TOP_SIZE);

/** Those with the highest place at stake come first. */
export async function findWatched(review: ReviewContext, guide: Guide): Promise<VenueFinding[]> {
  const candidates = candidatesOf.get(guide) ?? (await readCandidates(review, guide));
  candidatesOf.set(guide, candidates);
  const found: VenueFinding[] = [];
  for (const [key, hadFinding] of candidates) {
    const venue = guide.catalogue.venueAt(key);
    if (!guide.catalogue.isListed(venue)) continue;
    const findings = await examine(review, guide, venue);
    if (findings.length > 0) candidates.set(key, true);
    else if (!hadFinding) candidates.delete(key);
    found.push(...findings);
    await letOthersRun();
  }
  return found.sort((a, b) => bestRank(a) - bestRank(b) || a.venue_key - b.venue_key);
}

/** It only points: a link that goes viral looks the same as a script, so no score changes. */
export async function readWatchList(
  review: ReviewContext,
  query: PageQuery
): Promise<Page<Watched>> {
  const guide = await review.guide.current();
  const page = slicePage(await findWatched(review, guide), query);
  const items: Watched[] = [];
  for (const finding of page.items) items.push(await presentWatched(review, guide, finding));
  return { ...page, items };
}

/** The given identities, or else all of the entry's, no longer put this venue on the list. */
export async function checkWatched(
  review: ReviewContext,
  venueId: string,
  check: WatchCheck
): Promise<void> {
  const guide = await review.guide.current();
  const venue = guide.catalogue.findVenue(venueId);
  if (!venue) throw unknownVenue();
  const userIds =
    check.user_ids ??
    (await examine(review, guide, venue))
      .find(({ reason }) => reason === check.reason)
      ?.suspects.map(({ giver }) => giver.identity.user_id);
  if (!userIds) return;
  await review.write(async (tx) => {
    const present = tx
      .selectFrom("profiles")
      .select((eb) => ["key", eb.lit(venue.key).as("venue_key")])
      .where("user_id", "in", userIds.slice(0, MAX_JUDGED))
      .orderBy("key")
      .forKeyShare();
    const added = await tx
      .insertInto("watch_checks")
      .columns(["user_key", "venue_key"])
      .expression(present)
      .onConflict((conflict) => conflict.doNothing())
      .returning("user_key")
      .execute();
    return { ids: [venueId], isRepeat: added.length === 0 };
  });
}
