import type * as Suggestions from "@pulse/domain/schemas/suggestions";
import type { Client } from "./client";

export const sendSuggestion = (api: Client, body: Suggestions.SuggestionRequest) =>
  api.post<Suggestions.SuggestionAnswer>("/suggestions", body);

export const fetchSuggestions = (api: Client) =>
  api.get<Suggestions.SuggestionsAnswer>("/suggestions");
