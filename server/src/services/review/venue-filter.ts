import { distanceMetres } from "@pulse/domain/rules/geo";
import { foldName, foldWords } from "@pulse/domain/rules/names";
import { tallyNames } from "@pulse/domain/rules/review";
import type {
  DistrictNames,
  VenueFilter,
  VenuePage,
  VenueSelection,
  VenuesQuery,
} from "@pulse/domain/schemas/review-catalogue";
import type { Catalogue, StoredVenue } from "../guide/catalogue";
import { venuesById } from "../lists/list-items";
import { Refusal, unknownVenue } from "../refusal";
import type { ReviewContext } from "./review-context";
import { slicePage } from "./paging";

/** From the start of a word: "ciya" is in "Kurukahveci Yavuz", but does not name it. */
function isNamed({ name, foldedName }: StoredVenue, folded: string): boolean {
  const at = foldedName.indexOf(folded);
  if (at <= 0) return at === 0;
  return foldWords(name).some((_, first, words) => words.slice(first).join("").startsWith(folded));
}

/** A collator takes several times as long over a whole city. */
const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

const lastSorted = new WeakMap<Catalogue, { name: string; venues: StoredVenue[] }>();

/** Sorted once for all of a reviewer's pages and filters, until the catalogue changes. */
function venuesByName(catalogue: Catalogue, city: string): StoredVenue[] {
  const name = `${city} ${catalogue.edition}`;
  if (lastSorted.get(catalogue)?.name !== name) {
    const venues = catalogue
      .venuesIn(catalogue.city(city))
      .sort(
        (a, b) =>
          compare(a.foldedName, b.foldedName) || compare(a.district, b.district) || a.key - b.key
      );
    lastSorted.set(catalogue, { name, venues });
  }
  return lastSorted.get(catalogue)!.venues;
}

/**
 * Unlike the public search this forgives no typo, since all that it finds may be hidden at once. It
 * also finds hidden venues, and those of a city that is not live yet.
 */
function filterVenues(catalogue: Catalogue, filter: VenueFilter): StoredVenue[] {
  const { q = "", district, status } = filter;
  const category = filter.category && catalogue.category(filter.category);
  const folded = foldName(q);
  if (q && !folded) return [];
  return venuesByName(catalogue, filter.city).filter(
    (venue) =>
      (!status || venue.status === status) &&
      (!category || venue.category_key === category.key) &&
      (!district || venue.district === district) &&
      isNamed(venue, folded)
  );
}

function nearestFirst(venues: StoredVenue[], centre: StoredVenue | undefined): StoredVenue[] {
  if (!centre) throw unknownVenue();
  return venues
    .filter((venue) => venue !== centre)
    .map((venue) => ({ venue, metres: distanceMetres(centre, venue) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ venue }) => venue);
}

export async function findVenues(review: ReviewContext, query: VenuesQuery): Promise<VenuePage> {
  const guide = await review.guide.current();
  const byName = filterVenues(guide.catalogue, query);
  const found = query.around
    ? nearestFirst(byName, guide.catalogue.findVenue(query.around))
    : byName;
  const { items, next_cursor } = slicePage(found, query);
  return {
    items: items.map((venue) => guide.present(venue)),
    next_cursor,
    total: found.length,
    names: tallyNames(found),
  };
}

export async function listDistrictNames(
  review: ReviewContext,
  city: string
): Promise<DistrictNames> {
  const { catalogue } = await review.guide.current();
  const names = new Set(filterVenues(catalogue, { city }).map(({ district }) => district));
  return { districts: [...names].filter(Boolean).sort(new Intl.Collator("tr").compare) };
}

/** The keys of the selected venues. Refuses a filter that no longer finds what the reviewer saw. */
export async function selectedKeys(
  review: ReviewContext,
  selection: VenueSelection
): Promise<number[]> {
  const { catalogue } = await review.guide.current();
  const { matching, venue_ids = [] } = selection;
  const venues = matching ? filterVenues(catalogue, matching) : venuesById(catalogue, venue_ids);
  if (matching && venues.length !== matching.total) {
    throw new Refusal(409, "changed_meanwhile", `${venues.length} venues match now.`);
  }
  // Hiding a twin from an old page must not hide the venue that it has been merged into.
  if (venue_ids.some((id) => catalogue.findVenue(id)?.id !== id)) throw unknownVenue();
  return venues.map(({ key }) => key);
}
