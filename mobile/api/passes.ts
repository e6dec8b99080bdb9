import type { MyPassesAnswer, PassRequest } from "@pulse/domain/schemas/deck";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { UndoQuery } from "@pulse/domain/schemas/votes";
import type { Client } from "./client";

export const fetchPasses = (api: Client) => api.get<MyPassesAnswer>("/passes");

export const putPasses = (api: Client, body: PassRequest) =>
  api.put<ProfileAnswer>("/passes", body);

export const deletePass = (api: Client, venueId: string, query: UndoQuery) =>
  api.delete<ProfileAnswer>(`/passes/${venueId}`, query);
