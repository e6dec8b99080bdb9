import type {
  SuggestionAnswer,
  SuggestionRequest,
  SuggestionsAnswer,
} from "@pulse/domain/schemas/suggestions";
import { request, type Result } from "./client";

export function sendSuggestion(suggestion: SuggestionRequest): Promise<Result<SuggestionAnswer>> {
  return request("POST", "/suggestions", { body: suggestion });
}

export function fetchSuggestions(): Promise<Result<SuggestionsAnswer>> {
  return request("GET", "/suggestions");
}
