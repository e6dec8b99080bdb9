import type { Page } from "@pulse/domain/schemas/review";
import type {
  VenueAnswer,
  VenueEdit,
  VenueFields,
  VenueMove,
  VenuesQuery,
} from "@pulse/domain/schemas/review-catalogue";
import type { Venue } from "@pulse/domain/schemas/venues";
import { askForRecompute } from "../recompute";
import { unknownVenue } from "../refusal";
import { pageOfPlaces } from "../venues";
import { takeTurn } from "./turn";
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
  const category = query.category && guide.places.category(query.category);
  const { page, next_cursor } = pageOfPlaces(
    guide.places,
    guide.places.city(query.city),
    (place) =>
      (!query.status || place.status === query.status) &&
      (!category || place.category_key === category.key),
    query
  );
  return { items: page.map((place) => guide.present(place)), next_cursor };
}

export async function addVenue(desk: Desk, fields: VenueFields): Promise<VenueAnswer> {
  const { ids } = await takeTurn(desk, async (turn) => {
    const content = contentOf(turn, fields);
    checkPosition(turn, content);
    const [twin] = await findTwins(turn, content);
    if (twin) throw alreadyListed(twin);
    const venue = await insertVenue(turn, content);
    return { ids: [venue.id, ...(await acceptSuggestions(turn, venue, [venue.name]))] };
  });
  return answerWithVenue(desk, ids[0]!);
}

export async function editVenue(desk: Desk, id: string, edit: VenueEdit): Promise<VenueAnswer> {
  await takeTurn(desk, async (turn) => {
    const venue = await readVenue(turn, id);
    const { name, district, lat, lng } = venue;
    const city = turn.directory.cityAt(venue.city_key).slug;
    const category = turn.directory.categoryAt(venue.category_key).slug;
    const content = contentOf(turn, { name, district, lat, lng, city, category, ...edit });
    const isMoved =
      content.city_key !== venue.city_key || content.lat !== lat || content.lng !== lng;
    if (isMoved) checkPosition(turn, content);
    if (isMoved || content.name !== name) {
      const twin = (await findTwins(turn, content)).find((other) => other.id !== id);
      if (twin?.status === "active") throw alreadyListed(twin);
    }
    await reviseVenue(turn, venue, content);
    return { ids: [id] };
  });
  return answerWithVenue(desk, id);
}

export async function setVenueStatus(
  desk: Desk,
  id: string,
  status: Venue["status"]
): Promise<VenueAnswer> {
  await takeTurn(desk, async (turn) => {
    await reviseVenue(turn, await readVenue(turn, id), { status });
    return { ids: [id] };
  });
  return answerWithVenue(desk, id);
}

export async function moveVenues(desk: Desk, move: VenueMove): Promise<void> {
  const ids = [...new Set(move.venue_ids)];
  const { places } = await desk.guide.current();
  if (!ids.every((id) => places.findVenue(id))) throw unknownVenue();
  await takeTurn(desk, async (turn) => {
    await recategorise(turn, ["id", ids], turn.directory.category(move.category).key);
    await askForRecompute(turn.tx);
    return { ids };
  });
}
