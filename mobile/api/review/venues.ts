import type {
  BatchAnswer,
  DistrictNames,
  VenueAnswer,
  VenueEdit,
  VenueFields,
  VenueFilter,
  VenueMove,
  VenuePage,
  VenueSelection,
  VenuesQuery,
} from "@pulse/domain/schemas/review-catalogue";
import type { Client } from "../client";

export const venueCalls = (client: Client) => ({
  list: (query: VenueFilter & Partial<VenuesQuery>) =>
    client.get<VenuePage>("/review/venues", query),
  districts: (city: string) => client.get<DistrictNames>("/review/districts", { city }),
  add: (venue: VenueFields) => client.post<VenueAnswer>("/review/venues", venue),
  edit: (id: string, edit: VenueEdit) => client.patch<VenueAnswer>(`/review/venues/${id}`, edit),
  hide: (id: string) => client.post<VenueAnswer>(`/review/venues/${id}/hide`),
  unhide: (id: string) => client.post<VenueAnswer>(`/review/venues/${id}/unhide`),
  merge: (id: string, into: string) =>
    client.post<VenueAnswer>(`/review/venues/${id}/merge`, { into }),
  hideMany: (selection: VenueSelection) =>
    client.post<BatchAnswer>("/review/venues/hide", selection),
  unhideMany: (selection: VenueSelection) =>
    client.post<BatchAnswer>("/review/venues/unhide", selection),
  moveMany: (move: VenueMove) => client.post<BatchAnswer>("/review/venues/move", move),
  addPhoto: (id: string, file: Blob) =>
    client.post<VenueAnswer>(`/review/venues/${id}/photos`, file),
  removePhoto: (id: string, url: string) =>
    client.delete<VenueAnswer>(`/review/venues/${id}/photos`, { url }),
});
