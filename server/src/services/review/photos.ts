import { randomUUID } from "node:crypto";
import { MAX_PHOTOS_PER_VENUE } from "@pulse/domain/rules/limits";
import { PHOTO } from "@pulse/domain/rules/review";
import type { VenueAnswer } from "@pulse/domain/schemas/review-catalogue";
import { prepareForPhones } from "../../infrastructure/images";
import { PHOTO_PATH } from "../guide/photos";
import { Refusal } from "../refusal";
import { writeCatalogue } from "./catalogue-write";
import type { ReviewContext } from "./review-context";
import { answerWithVenue, readVenue, reviseVenues } from "./venue-rows";

const PROBLEMS = {
  not_an_image: "The file is not a whole JPEG, PNG or WebP picture.",
  too_many_pixels: `A photo may have at most ${PHOTO.maxMegapixels} megapixels.`,
};

export async function addPhoto(
  review: ReviewContext,
  venueId: string,
  file: Buffer
): Promise<VenueAnswer> {
  const prepared = await prepareForPhones(file);
  if ("problem" in prepared) throw new Refusal(422, prepared.problem, PROBLEMS[prepared.problem]);
  await writeCatalogue(review, async (write) => {
    const venue = await readVenue(write, venueId);
    const urls: string[] = JSON.parse(venue.photo_urls);
    if (urls.length >= MAX_PHOTOS_PER_VENUE) {
      const message = `A venue has at most ${MAX_PHOTOS_PER_VENUE} photos. Remove one first.`;
      throw new Refusal(422, "too_many_photos", message);
    }
    const id = randomUUID();
    await write.tx
      .insertInto("photos")
      .values({ id, venue_key: venue.key, webp: prepared.webp, created_at: write.now })
      .execute();
    await reviseVenues(write, [venue], { photo_urls: JSON.stringify([...urls, PHOTO_PATH + id]) });
    return { ids: [venueId] };
  });
  return answerWithVenue(review, venueId);
}

/** Takes any of the venue's `photo_urls`: an uploaded photo, or the address that an import gave. */
export async function removePhoto(
  review: ReviewContext,
  venueId: string,
  url: string
): Promise<VenueAnswer> {
  await writeCatalogue(review, async (write) => {
    const venue = await readVenue(write, venueId);
    const urls: string[] = JSON.parse(venue.photo_urls);
    if (!urls.includes(url)) throw new Refusal(404, "not_found", "The venue has no such photo.");
    if (url.startsWith(PHOTO_PATH)) {
      await write.tx
        .deleteFrom("photos")
        .where("id", "=", url.slice(PHOTO_PATH.length))
        .where("venue_key", "=", venue.key)
        .execute();
    }
    const kept = urls.filter((other) => other !== url);
    await reviseVenues(write, [venue], { photo_urls: JSON.stringify(kept) });
    return { ids: [venueId] };
  });
  return answerWithVenue(review, venueId);
}
