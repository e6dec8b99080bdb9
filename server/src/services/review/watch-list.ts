import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type { Watched, WatchReason } from "@pulse/domain/schemas/review-fraud";
import { chunked } from "../../infrastructure/collections";
import type { Guide } from "../guide/guide";
import { unknownVenue } from "../refusal";
import { findBursts } from "./bursts";
import type { Desk } from "./desk";
import { dominatedScores, findDominant } from "./dominance";
import { presentCrowd, type Suspect } from "./identities";
import { slicePage } from "./paging";
import { stakeIn, stakeOf } from "./stakes";

type Entry = Pick<Watched, "reason" | "signals" | "dominance" | "stake"> & {
  venueKey: number;
  identities: Suspect[];
};

const ROWS_PER_STATEMENT = 1000;

async function burstEntries({ read, clock }: Desk, guide: Guide): Promise<Entry[]> {
  const now = clock.now();
  const entries: Entry[] = [];
  for (const burst of await findBursts(read, now)) {
    const venue = guide.catalogue.venueAt(burst.venueKey);
    if (!guide.catalogue.isListed(venue)) continue;
    const stake = await stakeOf(read, guide, { ...burst, venue }, now);
    if (stake) entries.push({ ...burst, dominance: null, stake });
  }
  return entries;
}

/** One for each venue, of the view in which it ranks best. */
async function dominanceEntries({ read }: Desk, guide: Guide): Promise<Entry[]> {
  const entries = new Map<number, Entry>();
  for (const row of dominatedScores(guide)) {
    const { venue_key: venueKey, view, score, largest_share: points } = row;
    const venue = guide.catalogue.venueAt(venueKey);
    if (entries.has(venueKey) || !guide.catalogue.isListed(venue)) continue;
    const share = { points, users: 1 };
    const stake = stakeIn(guide, venue, view, { counted: share, whole: share });
    const identity = stake && (await findDominant(read, row, guide.scores.computedAt!));
    if (!identity) continue;
    const about = { signals: null, dominance: { view, score, points }, stake };
    entries.set(venueKey, {
      venueKey,
      reason: "dominant_identity",
      identities: [identity],
      ...about,
    });
  }
  return [...entries.values()];
}

async function allEntries(desk: Desk, guide: Guide): Promise<Entry[]> {
  return [...(await burstEntries(desk, guide)), ...(await dominanceEntries(desk, guide))];
}

export async function findWatched(desk: Desk, guide: Guide): Promise<{ venue_key: number }[]> {
  return (await allEntries(desk, guide)).map(({ venueKey }) => ({ venue_key: venueKey }));
}

/** It only points: a link that goes viral looks the same as a script, so no score changes. */
export async function readWatchList(desk: Desk, query: PageQuery): Promise<Page<Watched>> {
  const guide = await desk.guide.current();
  const page = slicePage(await allEntries(desk, guide), query);
  const items = page.items.map(({ venueKey, identities, ...entry }) => ({
    ...entry,
    ...presentCrowd(guide, venueKey, identities),
  }));
  return { ...page, items };
}

/** The entry's identities no longer put this venue on the list. Others still can. */
export async function checkWatched(
  desk: Desk,
  venueId: string,
  reason: WatchReason
): Promise<void> {
  const guide = await desk.guide.current();
  const venue = guide.catalogue.findVenue(venueId);
  if (!venue) throw unknownVenue();
  const entry = (await allEntries(desk, guide)).find(
    (one) => one.venueKey === venue.key && one.reason === reason
  );
  const userKeys = entry?.identities.map(({ key }) => key) ?? [];
  await desk.write(async (tx) => {
    for (const keys of chunked(userKeys, ROWS_PER_STATEMENT)) {
      const present = tx
        .selectFrom("profiles")
        .select((eb) => ["key", eb.lit(venue.key).as("venue_key")])
        .where("key", "in", keys)
        .orderBy("key")
        .forKeyShare();
      await tx
        .insertInto("watch_checks")
        .columns(["user_key", "venue_key"])
        .expression(present)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return { ids: [venueId], isRepeat: !entry };
  });
}
