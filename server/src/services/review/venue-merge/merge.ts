import { CREDITS } from "@pulse/domain/rules/credits";
import { VENUE_TAGS } from "@pulse/domain/rules/tags";
import { DETAIL_LENGTHS } from "@pulse/domain/rules/venue-details";
import type { VenueAnswer } from "@pulse/domain/schemas/review-catalogue";
import { sql } from "kysely";
import type { Queries } from "../../../infrastructure/database/database";
import type { VenueRow } from "../../guide/catalogue";
import { askForRecompute } from "../../ranking/recompute";
import { Refusal, unknownVenue } from "../../refusal";
import type { Joining } from "../../voting/clashes";
import { writeCatalogue, type CatalogueWrite } from "../catalogue-write";
import type { ReviewContext } from "../review-context";
import { resolveReports } from "../reports";
import { answerWithVenue, reviseVenues } from "../venue-rows";
import { settleVenues } from "./clashes";
import { moveReferences } from "./references";

const DETAILS = ["district", ...Object.keys(DETAIL_LENGTHS)] as (keyof VenueRow)[];

async function lockVoters(tx: Queries, { leaving }: Joining): Promise<void> {
  const voters = sql<number>`(
    select user_key from votes where venue_key = ${leaving}
    union select user_key from check_ins where venue_key = ${leaving}
    union select user_key from duels where ${leaving} in (winner_key, loser_key))`;
  const profiles = tx.selectFrom("profiles").select("key").where("key", "in", voters);
  await profiles.orderBy("key").forUpdate().execute();
}

/** People before the venue, as a vote locks them, and then whoever came in between. */
async function lockAll(tx: Queries, keys: Joining): Promise<void> {
  await lockVoters(tx, keys);
  await tx.selectFrom("venues").select("key").where("key", "=", keys.leaving).forUpdate().execute();
  await lockVoters(tx, keys);
}

/** The venue that stays gains what it lacks, and the credits that go with that. */
async function inherit(write: CatalogueWrite, staying: VenueRow, leaving: VenueRow): Promise<void> {
  const { tx, revision } = write;
  const ofBoth = (column: "photo_urls" | "tags"): string[] => [
    ...new Set([staying, leaving].flatMap((venue): string[] => JSON.parse(venue[column]))),
  ];
  const filled = [...DETAILS, ...CREDITS].map((column) => [
    column,
    staying[column] || leaving[column],
  ]);
  await tx
    .updateTable("venues")
    .set({
      ...Object.fromEntries(filled),
      ...(leaving.neighbourhood && { near_neighbourhood: null }),
      tags: JSON.stringify(VENUE_TAGS.filter((tag) => ofBoth("tags").includes(tag))),
      revision,
    })
    .where("key", "=", staying.key)
    .execute();
  // As a reviewer's edit, so that no import drops an uploaded photo.
  await reviseVenues(write, [staying], { photo_urls: JSON.stringify(ofBoth("photo_urls")) });
}

/**
 * The id stays, in a hidden row with a new key. A write that was under way and still names the old
 * key then fails on its foreign key and is sent again, where it would have been lost without a sign.
 */
async function leaveMarker(
  { tx, revision }: CatalogueWrite,
  { key, ...leaving }: VenueRow,
  merged_into: number
): Promise<void> {
  await tx.deleteFrom("venues").where("key", "=", key).execute();
  await tx
    .insertInto("venues")
    .values({ ...leaving, status: "hidden", merged_into, revision })
    .execute();
  await tx
    .updateTable("venues")
    .set({ merged_into, revision })
    .where("merged_into", "=", key)
    .execute();
}

export async function mergeVenues(
  review: ReviewContext,
  id: string,
  into: string
): Promise<VenueAnswer> {
  await writeCatalogue(review, async (write) => {
    const { tx, now } = write;
    const both = await tx.selectFrom("venues").selectAll().where("id", "in", [id, into]).execute();
    const [leaving, staying] = [id, into].map((one) => both.find((venue) => venue.id === one));
    if (!leaving || !staying) throw unknownVenue();
    if (leaving.merged_into === staying.key) return { isRepeat: true };
    if (leaving.merged_into) throw unknownVenue();
    if (
      staying === leaving ||
      staying.status !== "active" ||
      staying.city_key !== leaving.city_key
    ) {
      const message = "The venue that stays must be another one, listed, and in the same city.";
      throw new Refusal(422, "cannot_merge", message, { field: "into" });
    }

    const keys = { leaving: leaving.key, staying: staying.key };
    await lockAll(tx, keys);
    await settleVenues(tx, keys);
    await moveReferences(tx, keys, now);
    await resolveReports(tx, [staying.key], ["duplicate"]);
    await inherit(write, staying, leaving);
    await leaveMarker(write, leaving, staying.key);
    await askForRecompute(tx);
    return { ids: [into, id], changes: [{ field: "name", from: leaving.name, to: staying.name }] };
  });
  return answerWithVenue(review, into);
}
