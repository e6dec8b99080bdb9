import { IdParams } from "@pulse/domain/schemas/common";
import {
  Approval,
  ApprovalAnswer,
  SuggestionPage,
  SuggestionsQuery,
} from "@pulse/domain/schemas/review-catalogue";
import {
  approveSuggestion,
  listSuggestions,
  rejectSuggestion,
} from "../../services/review/suggestions";
import { done, DONE, reading, writing, type ReviewRoutes } from "./route";

export const suggestionRoutes: ReviewRoutes = (api) => {
  api.get(
    "/suggestions",
    reading({
      summary: "Suggested venues, by status",
      querystring: SuggestionsQuery,
      response: { 200: SuggestionPage },
    }),
    ({ review, query }) => listSuggestions(review, query)
  );

  api.post(
    "/suggestions/:id/approve",
    writing("approve_suggestion", {
      summary: "Add the suggested venue, and reward everyone who suggested it",
      params: IdParams,
      body: Approval,
      response: { 200: ApprovalAnswer },
    }),
    ({ review, params, body }) => approveSuggestion(review, params.id, body)
  );

  api.post(
    "/suggestions/:id/reject",
    writing("reject_suggestion", {
      summary: "Turn a suggestion down",
      params: IdParams,
      response: DONE,
    }),
    ({ review, params }) => rejectSuggestion(review, params.id).then(done)
  );
};
