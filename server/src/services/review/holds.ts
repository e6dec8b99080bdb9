import { Standing } from "@pulse/domain/rules/weight";
import type { Crowd, Page, PageQuery } from "@pulse/domain/schemas/review";
import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import { askForRecompute } from "../ranking/recompute";
import { unknownVenue } from "../refusal";
import type { Desk } from "./desk";
import { IDENTITY_COLUMNS, presentCrowd } from "./identities";
import { readPage } from "./paging";

/** Written into the statement, since only then do the partial indexes apply. */
const HELD = sql.lit(Standing.held);

/** Who waits at which venue. A linked user's signals count already, and a blocked one's will not. */
function waiting(db: Queries) {
  const heldIn = (table: "votes" | "check_ins") =>
    db.selectFrom(table).select(["venue_key", "user_key"]).where("standing", "=", HELD);
  return db
    .selectFrom(heldIn("votes").union(heldIn("check_ins")).as("held"))
    .innerJoin("profiles", "profiles.key", "held.user_key")
    .where("is_anonymous", "=", 1)
    .where("blocked", "=", 0);
}

/** The venues where most identities wait come first. */
export async function listHolds(desk: Desk, query: PageQuery): Promise<Page<Crowd>> {
  const page = await readPage(
    waiting(desk.read)
      .select("venue_key")
      .groupBy("venue_key")
      .orderBy((eb) => eb.fn.countAll(), "desc")
      .orderBy("venue_key"),
    query
  );
  const guide = await desk.guide.current();
  const items: Crowd[] = [];
  for (const { venue_key } of page.items) {
    const rows = await waiting(desk.read)
      .select(IDENTITY_COLUMNS)
      .where("venue_key", "=", venue_key)
      .orderBy("key")
      .execute();
    items.push(presentCrowd(guide, venue_key, rows));
  }
  return { ...page, items };
}

const asJson = (standing: Standing): string => `"standing":${standing}`;

export async function releaseHolds(desk: Desk, venueId: string): Promise<void> {
  const venue = (await desk.guide.current()).catalogue.findVenue(venueId);
  if (!venue) throw unknownVenue();
  const holdsReplacedVote = sql<boolean>`before_save like ${`%${asJson(Standing.held)}%`}`;

  await desk.write(async (tx) => {
    // A swipe under way would otherwise write its held ballot back.
    const voters = tx
      .selectFrom("votes")
      .select("user_key")
      .where("venue_key", "=", venue.key)
      .where((eb) => eb.or([eb("standing", "=", HELD), holdsReplacedVote]));
    await tx
      .selectFrom("profiles")
      .select("key")
      .where("key", "in", voters)
      .orderBy("key")
      .forUpdate()
      .execute();

    for (const table of ["votes", "check_ins"] as const) {
      await tx
        .updateTable(table)
        .set({ standing: Standing.counted })
        .where("venue_key", "=", venue.key)
        .where("standing", "=", HELD)
        .execute();
    }
    await tx
      .updateTable("votes")
      .set({
        before_save: sql`replace(before_save, ${asJson(Standing.held)}, ${asJson(Standing.counted)})`,
      })
      .where("venue_key", "=", venue.key)
      .where(holdsReplacedVote)
      .execute();
    await tx
      .updateTable("address_marks")
      .set({ held: 0 })
      .where("venue_key", "=", venue.key)
      .where("held", "=", 1)
      .execute();
    await askForRecompute(tx);
    return { ids: [venueId] };
  });
}
