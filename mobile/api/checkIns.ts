import type { CheckInAnswer, CheckInRequest } from "@pulse/domain/schemas/check-ins";
import type { Client } from "./client";

export const postCheckIn = (api: Client, body: CheckInRequest) =>
  api.post<CheckInAnswer>("/checkins", body);
