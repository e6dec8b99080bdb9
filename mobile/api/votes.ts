import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type {
  MyVotesAnswer,
  UndoQuery,
  VoteAnswer,
  VoteRequest,
} from "@pulse/domain/schemas/votes";
import { request, type Result } from "./client";

export function fetchVotes(): Promise<Result<MyVotesAnswer>> {
  return request("GET", "/votes");
}

export function putVote(body: VoteRequest): Promise<Result<VoteAnswer>> {
  return request("PUT", "/votes", { body });
}

export function deleteVote(venueId: string, query: UndoQuery): Promise<Result<ProfileAnswer>> {
  return request("DELETE", `/votes/${venueId}`, { query });
}
