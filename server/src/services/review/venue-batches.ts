import { Namesakes, SAME_SPOT_M } from "@pulse/domain/rules/namesakes";
import { VENUE_REPORT_REASONS } from "@pulse/domain/rules/reports";
import type {
  BatchAnswer,
  VenueAnswer,
  VenueMove,
  VenueSelection,
} from "@pulse/domain/schemas/review-catalogue";
import type { VenueRow } from "../guide/catalogue";
import { askForRecompute } from "../ranking/recompute";
import { writeCatalogue, type CatalogueWrite } from "./catalogue-write";
import type { ReviewContext, Touched } from "./review-context";
import { changesOf } from "./edits";
import { resolveReports } from "./reports";
import { selectedKeys } from "./venue-filter";
import { alreadyListed, answerWithVenue, reviseVenues, venuesAround } from "./venue-rows";

const readVenues = ({ tx }: CatalogueWrite, keys: number[]): Promise<VenueRow[]> =>
  tx.selectFrom("venues").selectAll().where("key", "in", keys).orderBy("key").execute();

const keysOf = (venues: readonly VenueRow[]): number[] => venues.map(({ key }) => key);

/** Runs `change` on the selection as the database has it. `change` gives those that it changed. */
async function changeSelected(
  review: ReviewContext,
  selection: VenueSelection,
  change: (write: CatalogueWrite, venues: VenueRow[]) => Promise<VenueRow[]>,
  changes?: Touched["changes"]
): Promise<BatchAnswer> {
  const keys = await selectedKeys(review, selection);
  const { ids } = await writeCatalogue(review, async (write) => {
    const changed = await change(write, await readVenues(write, keys));
    return { ids: changed.map(({ id }) => id), changes, isRepeat: changed.length === 0 };
  });
  return { ok: true, changed: ids.length };
}

export function hideVenues(review: ReviewContext, selection: VenueSelection): Promise<BatchAnswer> {
  return changeSelected(review, selection, async (write, venues) => {
    const listed = venues.filter(({ status }) => status === "active");
    await reviseVenues(write, listed, { status: "hidden" });
    await resolveReports(write.tx, keysOf(venues), VENUE_REPORT_REASONS);
    return listed;
  });
}

/** Those that would double a listed venue stay hidden. If all would, that is refused. */
export function unhideVenues(
  review: ReviewContext,
  selection: VenueSelection
): Promise<BatchAnswer> {
  return changeSelected(review, selection, async (write, venues) => {
    const hidden = venues.filter(({ status }) => status === "hidden");
    if (hidden.length === 0) return [];
    const listed = new Namesakes<Pick<VenueRow, "id" | "name" | "status">>();
    for (const venue of await venuesAround(write, hidden)) {
      if (venue.status === "active") listed.add(venue, venue);
    }
    const returning: VenueRow[] = [];
    for (const venue of hidden) {
      if (listed.within(SAME_SPOT_M, venue).length > 0) continue;
      listed.add(venue, venue);
      returning.push(venue);
    }
    if (returning.length === 0)
      throw alreadyListed(listed.within(SAME_SPOT_M, hidden[0]!)[0]!.item);
    await reviseVenues(write, returning, { status: "active" });
    await askForRecompute(write.tx);
    return returning;
  });
}

export async function setVenueStatus(
  review: ReviewContext,
  id: string,
  status: VenueRow["status"]
): Promise<VenueAnswer> {
  await (status === "hidden" ? hideVenues : unhideVenues)(review, { venue_ids: [id] });
  return answerWithVenue(review, id);
}

/** Their votes stay with them. */
export function moveVenues(
  review: ReviewContext,
  { category, ...selection }: VenueMove
): Promise<BatchAnswer> {
  const move = async (write: CatalogueWrite, venues: VenueRow[]) => {
    const category_key = write.directory.category(category).key;
    const moving = venues.filter((venue) => venue.category_key !== category_key);
    await reviseVenues(write, moving, { category_key });
    await resolveReports(write.tx, keysOf(moving), ["wrong_category"]);
    await askForRecompute(write.tx);
    return moving;
  };
  return changeSelected(review, selection, move, changesOf({}, { category }));
}
