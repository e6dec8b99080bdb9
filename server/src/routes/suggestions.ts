import {
  SuggestionAnswer,
  SuggestionRequest,
  SuggestionsAnswer,
} from "@pulse/domain/schemas/suggestions";
import { listMySuggestions, suggestVenue } from "../services/guide/suggestions";
import type { Routes } from "./api";

export const suggestionRoutes: Routes = (api, ctx) => {
  api.post(
    "/suggestions",
    {
      config: { access: "identity" },
      schema: {
        summary: "Suggest a missing venue",
        body: SuggestionRequest,
        response: { 200: SuggestionAnswer },
      },
    },
    ({ caller, body }) => suggestVenue(ctx, caller, body)
  );

  api.get(
    "/suggestions",
    {
      config: { access: "identity" },
      schema: {
        summary: "My suggestions, newest first",
        response: { 200: SuggestionsAnswer },
      },
    },
    ({ caller }) => listMySuggestions(ctx, caller)
  );
};
