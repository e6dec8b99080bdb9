import type { CheckInAnswer, CheckInRequest } from "@pulse/domain/schemas/check-ins";
import { request, type Result } from "./client";

/** The action id is what makes a retry after a lost answer get that answer, and not `too_soon`. */
export function postCheckIn(
  body: CheckInRequest & { action_id: string }
): Promise<Result<CheckInAnswer>> {
  return request("POST", "/checkins", { body });
}
