import type { DeckQuery } from "@pulse/domain/schemas/deck";
import type {
  SearchAnswer,
  SearchQuery,
  VenueDetail,
  VenuesAnswer,
} from "@pulse/domain/schemas/venues";
import { publicGet, request, type Result } from "./client";

export function fetchDeck({ exclude, ...query }: DeckQuery): Promise<Result<VenuesAnswer>> {
  return request("GET", "/venues", {
    query: { ...query, exclude: exclude?.join(",") || undefined },
  });
}

export function searchVenues(
  query: Partial<SearchQuery> & { city: string }
): Promise<Result<SearchAnswer>> {
  return publicGet("/venues/search", query);
}

export function fetchVenue(id: string): Promise<Result<VenueDetail>> {
  return request("GET", `/venues/${encodeURIComponent(id)}`);
}
