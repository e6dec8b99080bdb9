import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { VenuesAnswer } from "@pulse/domain/schemas/venues";
import type {
  MyVotesAnswer,
  PicksAnswer,
  UndoQuery,
  VoteAnswer,
  VoteRequest,
} from "@pulse/domain/schemas/votes";
import type { Client } from "./client";

export const fetchVotes = (api: Client) => api.get<MyVotesAnswer>("/votes");

export const putVote = (api: Client, body: VoteRequest) => api.put<VoteAnswer>("/votes", body);

export const deleteVote = (api: Client, venueId: string, query: UndoQuery) =>
  api.delete<ProfileAnswer>(`/votes/${venueId}`, query);

export const fetchSaved = (api: Client) => api.get<VenuesAnswer>("/saved");

export const deleteSaved = (api: Client, venueId: string, query: Omit<UndoQuery, "undoes">) =>
  api.delete<ProfileAnswer>(`/saved/${venueId}`, query);

export const fetchPicks = (api: Client, city: string) => api.get<PicksAnswer>("/picks", { city });

export const withdrawPick = (api: Client, venueId: string, query: Omit<UndoQuery, "undoes">) =>
  api.delete<ProfileAnswer>(`/picks/${venueId}`, query);
