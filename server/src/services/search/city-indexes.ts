import { setImmediate as letOthersRun } from "node:timers/promises";
import { batched } from "../../infrastructure/batching";
import { inChunks } from "../../infrastructure/collections";
import type { Catalogue, CityRow, StoredVenue } from "../guide/catalogue";
import { VenueIndex } from "./venue-index";

const VENUES_AT_A_TIME = 100;

/** Keeps a city's index up with the catalogue, a little at a time, so that other requests go on. */
function follow(catalogue: Catalogue, city: CityRow): () => Promise<VenueIndex> {
  let index = new VenueIndex();
  let indexed = { edition: -1, categories: "" };

  const catchUp = batched(async (callers: readonly true[]) => {
    const { edition } = catalogue;
    if (edition === indexed.edition) return callers.map(() => index);
    const categories = catalogue.categories
      .flatMap(({ slug, name_tr, name_en }) => [slug, name_tr, name_en])
      .join();
    const isCurrent = (venue: StoredVenue) => catalogue.venueAt(venue.key) === venue;
    index.keepOnly(isCurrent);
    if (index.isMostlyEmpty || categories !== indexed.categories) index = new VenueIndex();

    const missing = catalogue
      .venuesIn(city)
      .filter((venue) => venue.status === "active" && !index.has(venue));
    for (const venues of inChunks(missing, VENUES_AT_A_TIME)) {
      for (const venue of venues) index.add(venue, catalogue.categoryAt(venue.category_key));
      await letOthersRun();
    }
    indexed = { edition, categories };
    return callers.map(() => index);
  });
  return async () => (catalogue.edition === indexed.edition ? index : catchUp(true));
}

const followers = new WeakMap<Catalogue, Map<number, () => Promise<VenueIndex>>>();

/** The index of a city's active venues, as the catalogue has them now. */
export function indexOf(catalogue: Catalogue, city: CityRow): Promise<VenueIndex> {
  if (!followers.has(catalogue)) followers.set(catalogue, new Map());
  const byCity = followers.get(catalogue)!;
  if (!byCity.has(city.key)) byCity.set(city.key, follow(catalogue, city));
  return byCity.get(city.key)!();
}
