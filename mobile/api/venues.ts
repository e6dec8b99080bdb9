import { NEAR_RADIUS_M, type Area } from "@pulse/domain/rules/area";
import type { Point } from "@pulse/domain/rules/geo";
import type { DeckQuery } from "@pulse/domain/schemas/deck";
import type * as Venues from "@pulse/domain/schemas/venues";
import type { Client } from "./client";

const pairOf = (point?: Point) => point && `${point.lat},${point.lng}`;

/** Commas part the names. The server ignores punctuation, so a space serves for one inside a name. */
const namesOf = (districts: readonly string[]) =>
  districts.map((name) => name.replaceAll(",", " ")).join(",");

const paramsOf = (area?: Area) =>
  area && ("near" in area ? { near: pairOf(area.near) } : { districts: namesOf(area.districts) });

type HandQuery = Omit<DeckQuery, "districts" | "near">;
export type Search = Omit<Venues.SearchQuery, "limit" | "districts" | "within_m">;

export const fetchDeck = (api: Client, { exclude, ...query }: HandQuery, area?: Area) =>
  api.get<Venues.SearchAnswer>("/venues", {
    ...query,
    ...paramsOf(area),
    exclude: exclude?.join(",") || undefined,
  });

/** The present copies of those that are still listed. */
export const fetchListed = (api: Client, ids: string[]) =>
  api.getOpenly<Venues.VenuesAnswer>("/venues/listed", { ids: ids.join(",") });

export const searchVenues = (api: Client, { near, ...query }: Search, area?: Area) =>
  api.getOpenly<Venues.SearchAnswer>("/venues/search", {
    ...query,
    ...paramsOf(area),
    ...(near && { near: pairOf(near) }),
    within_m: area && "near" in area ? NEAR_RADIUS_M : undefined,
  });

export const fetchVenue = (api: Client, id: string) =>
  api.get<Venues.VenueDetail>(`/venues/${encodeURIComponent(id)}`);
