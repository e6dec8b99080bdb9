import type { Area } from "@pulse/domain/rules/area";
import type { Point } from "@pulse/domain/rules/geo";
import type { DeckQuery } from "@pulse/domain/schemas/deck";
import type * as Venues from "@pulse/domain/schemas/venues";
import type { Client } from "./client";

const pairOf = (point?: Point) => point && `${point.lat},${point.lng}`;

type HandQuery = Omit<DeckQuery, "districts" | "near">;

export const fetchDeck = (api: Client, { exclude, ...query }: HandQuery, area?: Area) =>
  api.get<Venues.VenuesAnswer>("/venues", {
    ...query,
    exclude: exclude?.join(",") || undefined,
    ...(area &&
      ("near" in area ? { near: pairOf(area.near) } : { districts: area.districts.join(",") })),
  });

/** The present copies of those that are still listed. */
export const fetchListed = (api: Client, ids: string[]) =>
  api.getOpenly<Venues.VenuesAnswer>("/venues/listed", { ids: ids.join(",") });

export const searchVenues = (api: Client, query: Partial<Venues.SearchQuery>) =>
  api.getOpenly<Venues.SearchAnswer>("/venues/search", { ...query, near: pairOf(query.near) });

export const fetchVenue = (api: Client, id: string) =>
  api.get<Venues.VenueDetail>(`/venues/${encodeURIComponent(id)}`);
