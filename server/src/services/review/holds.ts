import { HELD_AFTER_LINKING } from "@pulse/domain/rules/weight";
import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type { Crowd } from "@pulse/domain/schemas/review-fraud";
import { askForRecompute } from "../ranking/recompute";
import { unknownVenue } from "../refusal";
import type { Desk } from "./desk";
import { IDENTITY_COLUMNS, presentCrowd } from "./identities";
import { readPage } from "./paging";

/** A blocked identity's signals would not count after a release, so it waits for none. */
function waiting({ read, clock }: Desk) {
  const linkedAfter = clock.now() - HELD_AFTER_LINKING;
  return read
    .selectFrom("holds")
    .innerJoin("profiles", "profiles.key", "holds.user_key")
    .where("released", "=", 0)
    .where((eb) => eb("email_linked_at", "is", null).or("email_linked_at", ">", linkedAfter))
    .where("blocked", "=", 0);
}

export const heldVenues = (desk: Desk) => waiting(desk).select("venue_key").groupBy("venue_key");

/** The venues where most identities wait come first. */
export async function listHolds(desk: Desk, query: PageQuery): Promise<Page<Crowd>> {
  const page = await readPage(
    heldVenues(desk)
      .orderBy((eb) => eb.fn.countAll(), "desc")
      .orderBy("venue_key"),
    query
  );
  const guide = await desk.guide.current();
  const items: Crowd[] = [];
  for (const { venue_key } of page.items) {
    const rows = await waiting(desk)
      .select(IDENTITY_COLUMNS)
      .where("venue_key", "=", venue_key)
      .orderBy("key")
      .execute();
    items.push(presentCrowd(guide, venue_key, rows));
  }
  return { ...page, items };
}

export async function releaseHolds(desk: Desk, venueId: string): Promise<void> {
  const venue = (await desk.guide.current()).catalogue.findVenue(venueId);
  if (!venue) throw unknownVenue();
  await desk.write(async (tx) => {
    await tx
      .updateTable("holds")
      .set({ released: 1 })
      .where((eb) => eb.and({ venue_key: venue.key, released: 0 }))
      .execute();
    await askForRecompute(tx);
    return { ids: [venueId] };
  });
}
