import type { SessionAnswer } from "@pulse/domain/schemas/profile";
import { request, type Result } from "./client";

export function createIdentity(
  installId: string,
  databaseId: string | null
): Promise<Result<SessionAnswer>> {
  return request("POST", "/auth/anonymous", {
    body: { install_id: installId },
    credentials: { databaseId, token: null },
  });
}
