import { z } from "zod";
import { MAX_EXCLUDED_CARDS } from "../rules/limits";
import { Id, PageSize, Slug } from "./common";

export const DeckQuery = z.object({
  city: Slug,
  category: Slug.optional(),
  limit: PageSize,
  exclude: z
    .string()
    .transform((ids) => ids.split(",").filter(Boolean))
    .pipe(z.array(Id).max(MAX_EXCLUDED_CARDS))
    .optional(),
});
export type DeckQuery = z.infer<typeof DeckQuery>;
