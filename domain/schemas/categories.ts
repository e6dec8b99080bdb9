import { z } from "zod";
import { Id, Slug } from "./common";

export const Category = z.object({
  id: Id,
  slug: Slug,
  name_tr: z.string(),
  name_en: z.string(),
  description_tr: z.string(),
  description_en: z.string(),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/, "must be a colour such as #1E5FA8"),
  /** The words that identify the category, in a venue's name or in a search. */
  words: z.array(z.string()),
  sort: z.number().int(),
});
export type Category = z.infer<typeof Category>;

export const CityCategory = Category.extend({
  venue_count: z.number().int(),
  /** How many of them have an All Time rank. */
  ranked_count: z.number().int(),
  /** First in All Time. */
  leader: z.object({ id: Id, name: z.string() }).nullable(),
});
export type CityCategory = z.infer<typeof CityCategory>;

export const CategoriesQuery = z.object({ city: Slug.optional() });
export const CategoriesAnswer = z.object({ categories: z.array(CityCategory) });
export type CategoriesAnswer = z.infer<typeof CategoriesAnswer>;
