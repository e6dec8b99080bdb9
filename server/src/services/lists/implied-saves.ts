import { impliedSaves } from "@pulse/domain/rules/lists";
import { actionTime, calendarDay } from "@pulse/domain/rules/time";
import { inChunks } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Network } from "../../infrastructure/network";
import type { User } from "../accounts/users";
import type { Context } from "../context";
import type { Catalogue, StoredVenue } from "../guide/catalogue";
import { openBallots, storeBallots } from "../voting/ballots";
import { applySwipes } from "../voting/swipes";

const SWIPES_PER_BATCH = 500;

/** A locked user's change to their lists. */
export interface ListWrite {
  ctx: Context;
  tx: Queries;
  catalogue: Catalogue;
  user: User;
  network: Network;
  now: number;
}

async function unsavedAmong({ tx, user }: ListWrite, venues: StoredVenue[]) {
  const keys = venues.map(({ key }) => key);
  const bookmarks = await tx
    .selectFrom("votes")
    .select("venue_key")
    .where("user_key", "=", user.key)
    .where("venue_key", "in", keys)
    .where("saved_at", "is not", null)
    .execute();
  const saved = new Set(bookmarks.map((row) => row.venue_key));
  return impliedSaves(venues, ({ key }) => saved.has(key));
}

/** For venues that take no vote: hidden ones, and those with a later action than the list's. */
async function bookmark({ tx, user, now }: ListWrite, venues: StoredVenue[]): Promise<void> {
  if (venues.length === 0) return;
  const wanted = venues.map(({ key }) => ({ user, venueKey: key, day: calendarDay(now) }));
  const saved = (await openBallots(tx, wanted, now)).map(({ open }) => ({
    ...open,
    ballot: { ...open.ballot, saved: true },
    savedAt: open.savedAt ?? now,
  }));
  await storeBallots(tx, saved);
}

/** Saves the venues that have been put in lists, each at the time given for it. */
export async function saveListed(write: ListWrite, times: Map<StoredVenue, number>): Promise<void> {
  const { ctx, tx, catalogue, user, network, now } = write;
  for (const batch of inChunks([...times.keys()], SWIPES_PER_BATCH)) {
    const unsaved = await unsavedAmong(write, batch);
    if (unsaved.length === 0) continue;
    const swipes = unsaved
      .filter((venue) => catalogue.isListed(venue))
      .map((venue) => {
        const actedAt = actionTime(times.get(venue), user.created_at, now);
        return { user, actionId: undefined, venue, kind: "save" as const, actedAt, network };
      });
    await applySwipes(ctx, tx, swipes, now);
    await bookmark(write, await unsavedAmong(write, unsaved));
  }
}
