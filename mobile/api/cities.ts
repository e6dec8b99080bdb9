import type { CitiesAnswer } from "@pulse/domain/schemas/cities";
import { NO_CREDENTIALS, request, type Result } from "./client";

/** Names no database, since its answer is how the app learns which one it is talking to. */
export function fetchCities(): Promise<Result<CitiesAnswer>> {
  return request("GET", "/cities", { credentials: NO_CREDENTIALS });
}
