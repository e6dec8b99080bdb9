import type { Done } from "@pulse/domain/schemas/common";
import type { Page } from "@pulse/domain/schemas/review";
import type {
  Approval,
  ApprovalAnswer,
  ReviewedSuggestion,
  SuggestionsQuery,
} from "@pulse/domain/schemas/review-catalogue";
import type { Client } from "../client";

export const suggestionCalls = (client: Client) => ({
  list: (query: Partial<SuggestionsQuery>) =>
    client.get<Page<ReviewedSuggestion>>("/review/suggestions", query),
  approve: (id: string, approval: Approval) =>
    client.post<ApprovalAnswer>(`/review/suggestions/${id}/approve`, approval),
  reject: (id: string) => client.post<Done>(`/review/suggestions/${id}/reject`),
});
