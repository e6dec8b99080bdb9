import type { Done } from "@pulse/domain/schemas/common";
import type { ScreenView } from "@pulse/domain/schemas/events";
import { NO_CREDENTIALS, request, type Result } from "./client";

export function sendScreenView(view: ScreenView): Promise<Result<Done>> {
  return request("POST", "/events", { body: view, credentials: NO_CREDENTIALS });
}
