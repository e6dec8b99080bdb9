import type { Page } from "@pulse/domain/schemas/review";
import type {
  VenueAnswer,
  VenueEdit,
  VenueFields,
  VenueMove,
  VenuesQuery,
} from "@pulse/domain/schemas/review-catalogue";
import type { Venue } from "@pulse/domain/schemas/venues";
import { askForRecompute } from "../ranking/recompute";
import { unknownVenue } from "../refusal";
import { pageOfVenues } from "../guide/venues";
import { writeCatalogue } from "./catalogue-write";
import type { Desk } from "./desk";
import { acceptSuggestions } from "./suggestions";
import {
  alreadyListed,
  answerWithVenue,
  checkPosition,
  contentOf,
  findTwins,
  insertVenue,
  readVenue,
  recategorise,
  reviseVenue,
} from "./venue-rows";

/** Unlike the public search, this finds hidden venues and those of a city that is not live yet. */
export async function findVenues(desk: Desk, query: VenuesQuery): Promise<Page<Venue>> {
  const guide = await desk.guide.current();
  const category = query.category && guide.catalogue.category(query.category);
  const { page, next_cursor } = pageOfVenues(
    guide.catalogue,
    guide.catalogue.city(query.city),
    (venue) =>
      (!query.status || venue.status === query.status) &&
      (!category || venue.category_key === category.key),
    query
  );
  return { items: page.map((venue) => guide.present(venue)), next_cursor };
}

export async function addVenue(desk: Desk, fields: VenueFields): Promise<VenueAnswer> {
  const { ids } = await writeCatalogue(desk, async (write) => {
    const content = contentOf(write, fields);
    checkPosition(write, content);
    const [twin] = await findTwins(write, content);
    if (twin) throw alreadyListed(twin);
    const venue = await insertVenue(write, content);
    return { ids: [venue.id, ...(await acceptSuggestions(write, venue, [venue.name]))] };
  });
  return answerWithVenue(desk, ids[0]!);
}

export async function editVenue(desk: Desk, id: string, edit: VenueEdit): Promise<VenueAnswer> {
  await writeCatalogue(desk, async (write) => {
    const venue = await readVenue(write, id);
    const { name, district, lat, lng } = venue;
    const city = write.directory.cityAt(venue.city_key).slug;
    const category = write.directory.categoryAt(venue.category_key).slug;
    const content = contentOf(write, { name, district, lat, lng, city, category, ...edit });
    const isMoved =
      content.city_key !== venue.city_key || content.lat !== lat || content.lng !== lng;
    if (isMoved) checkPosition(write, content);
    if (isMoved || content.name !== name) {
      const twin = (await findTwins(write, content)).find((other) => other.id !== id);
      if (twin?.status === "active") throw alreadyListed(twin);
    }
    await reviseVenue(write, venue, content);
    return { ids: [id] };
  });
  return answerWithVenue(desk, id);
}

export async function setVenueStatus(
  desk: Desk,
  id: string,
  status: Venue["status"]
): Promise<VenueAnswer> {
  await writeCatalogue(desk, async (write) => {
    await reviseVenue(write, await readVenue(write, id), { status });
    return { ids: [id] };
  });
  return answerWithVenue(desk, id);
}

export async function moveVenues(desk: Desk, move: VenueMove): Promise<void> {
  const ids = [...new Set(move.venue_ids)];
  const { catalogue } = await desk.guide.current();
  if (!ids.every((id) => catalogue.findVenue(id))) throw unknownVenue();
  await writeCatalogue(desk, async (write) => {
    await recategorise(write, ["id", ids], write.directory.category(move.category).key);
    await askForRecompute(write.tx);
    return { ids };
  });
}
