import { setImmediate as letOthersRun } from "node:timers/promises";
import { batched } from "../../infrastructure/batching";
import { inChunks } from "../../infrastructure/collections";
import type { Catalogue, CityRow, StoredVenue } from "../guide/catalogue";
import { vaguenessIn } from "./vagueness";
import { VenueIndex } from "./venue-index";

const VENUES_AT_A_TIME = 100;

/** Keeps a city's index up with the catalogue, a little at a time, so that other requests go on. */
function follow(catalogue: Catalogue, city: CityRow): () => Promise<VenueIndex> {
  const emptyIndex = () =>
    new VenueIndex(vaguenessIn(catalogue.cityAt(city.key), catalogue.categories));
  let index = emptyIndex();
  let indexed = { edition: -1, words: "" };

  const catchUp = batched(async (callers: readonly true[]) => {
    const { edition } = catalogue;
    if (edition === indexed.edition) return callers.map(() => index);
    const words = JSON.stringify([catalogue.cityAt(city.key).name, catalogue.categories]);
    const isCurrent = (venue: StoredVenue) => catalogue.venueAt(venue.key) === venue;
    index.keepOnly(isCurrent);
    if (index.isMostlyEmpty || words !== indexed.words) index = emptyIndex();

    const missing = catalogue
      .venuesIn(city)
      .filter((venue) => venue.status === "active" && !index.has(venue));
    for (const venues of inChunks(missing, VENUES_AT_A_TIME)) {
      for (const venue of venues) index.add(venue, catalogue.categoryAt(venue.category_key));
      await letOthersRun();
    }
    indexed = { edition, words };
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
