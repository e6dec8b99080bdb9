import type { ReportReason } from "@pulse/domain/rules/reports";
import type { VenueAnswer, VenueEdit, VenueFields } from "@pulse/domain/schemas/review-catalogue";
import { askForRecompute } from "../ranking/recompute";
import { writeCatalogue } from "./catalogue-write";
import type { ReviewContext } from "./review-context";
import { changesOf } from "./edits";
import { resolveReports } from "./reports";
import { acceptSuggestions } from "./suggestions";
import {
  alreadyListed,
  answerWithVenue,
  checkPosition,
  contentOf,
  districtFor,
  fieldsOf,
  findTwins,
  insertVenue,
  readVenue,
  reviseVenues,
} from "./venue-rows";

/** The reports that a change of each field answers. */
const ANSWERS: Record<string, ReportReason> = {
  category: "wrong_category",
  city: "wrong_place",
  district: "wrong_place",
  address: "wrong_place",
  lat: "wrong_place",
  lng: "wrong_place",
};

export async function addVenue(review: ReviewContext, fields: VenueFields): Promise<VenueAnswer> {
  const { ids } = await writeCatalogue(review, async (write) => {
    const content = contentOf(write, fields);
    checkPosition(write, content);
    const [twin] = await findTwins(write, content);
    if (twin) throw alreadyListed(twin);
    const venue = await insertVenue(write, content);
    return { ids: [venue.id, ...(await acceptSuggestions(write, venue, [venue.name]))] };
  });
  return answerWithVenue(review, ids[0]!);
}

export async function editVenue(
  review: ReviewContext,
  id: string,
  { base, ...edit }: VenueEdit
): Promise<VenueAnswer> {
  await writeCatalogue(review, async (write) => {
    const venue = await readVenue(write, id);
    const present = fieldsOf(write, venue);
    const changes = changesOf(present, edit, base);
    if (changes.length === 0) return { isRepeat: true };
    const hasChanged = (...fields: string[]) => changes.some(({ field }) => fields.includes(field));

    const content = contentOf(write, { ...present, ...edit });
    if (hasChanged("city", "lat", "lng")) checkPosition(write, content, venue);
    if (hasChanged("name", "city", "lat", "lng")) {
      const twins = await findTwins(write, content);
      const twin = twins.find((other) => other.id !== id && other.status === "active");
      if (twin) throw alreadyListed(twin);
    }
    if (hasChanged("district", "city", "lat", "lng")) {
      content.district = await districtFor(write, content, venue);
    }
    await reviseVenues(write, [venue], content);
    if (hasChanged("neighbourhood", "city", "lat", "lng")) {
      // It was a guess from the old position. The next import makes a new one.
      const guess = write.tx.updateTable("venues").set({ near_neighbourhood: null });
      await guess.where("key", "=", venue.key).execute();
    }
    const answered = changes.flatMap(({ field }) => ANSWERS[field] ?? []);
    await resolveReports(write.tx, [venue.key], answered);
    if (hasChanged("city", "category")) await askForRecompute(write.tx);
    return { ids: [id], changes: changesOf(present, { ...edit, district: content.district }) };
  });
  return answerWithVenue(review, id);
}
