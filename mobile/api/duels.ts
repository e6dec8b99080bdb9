import type { DuelRequest, OffersAnswer, OffersQuery } from "@pulse/domain/schemas/duels";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import { request, type Result } from "./client";

export function fetchOffers(query: OffersQuery): Promise<Result<OffersAnswer>> {
  return request("GET", "/duels/next", { query });
}

export function postDuel(body: DuelRequest): Promise<Result<ProfileAnswer>> {
  return request("POST", "/duels", { body });
}
