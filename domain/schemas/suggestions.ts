import { z } from "zod";
import { TEXT_LENGTHS } from "../rules/limits";
import { canNameVenue } from "../rules/suggestions";
import { Id, Slug, text, Time } from "./common";

export const SuggestionRequest = z.object({
  name: text(TEXT_LENGTHS.venueName).refine(canNameVenue, "must hold a letter or a digit"),
  city: Slug,
  category: Slug,
  action_id: Id.optional(),
});
export type SuggestionRequest = z.infer<typeof SuggestionRequest>;

export const Suggestion = z.object({
  id: Id,
  name: z.string(),
  city: Slug,
  category: Slug,
  status: z.enum(["pending", "added", "rejected"]),
  venue_id: Id.nullable(),
  created_at: Time,
});
export type Suggestion = z.infer<typeof Suggestion>;

export const SuggestionAnswer = z.object({ suggestion: Suggestion });
export type SuggestionAnswer = z.infer<typeof SuggestionAnswer>;

export const SuggestionsAnswer = z.object({ suggestions: z.array(Suggestion) });
export type SuggestionsAnswer = z.infer<typeof SuggestionsAnswer>;
