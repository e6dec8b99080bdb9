import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { VenuesAnswer } from "@pulse/domain/schemas/venues";
import { request, type Result } from "./client";

export function fetchSaved(): Promise<Result<VenuesAnswer>> {
  return request("GET", "/saved");
}

export function deleteSaved(
  venueId: string,
  query: { action_id: string; acted_at: string }
): Promise<Result<VenuesAnswer & ProfileAnswer>> {
  return request("DELETE", `/saved/${venueId}`, { query });
}
