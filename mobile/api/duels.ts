import type { DuelRequest, OffersAnswer, OffersQuery } from "@pulse/domain/schemas/duels";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { Client } from "./client";

export const fetchOffers = (api: Client, query: OffersQuery) =>
  api.get<OffersAnswer>("/duels/next", query);

export const postDuel = (api: Client, body: DuelRequest) => api.post<ProfileAnswer>("/duels", body);
