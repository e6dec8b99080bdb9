import { z } from "zod";
import { TEXT_LENGTHS, type LengthRange } from "../rules/limits";
import { foldName } from "../rules/names";
import { MAX_AT_ONCE, MAX_CATEGORY_WORDS, REVIEW_LENGTHS } from "../rules/review";
import { Category } from "./categories";
import { City } from "./cities";
import { Id, Latitude, Longitude, Slug, text } from "./common";
import { pageOf, PageQuery } from "./review";
import { Suggestion } from "./suggestions";
import { SearchQuery, Venue } from "./venues";

const name = (range: LengthRange) =>
  text(range).refine((value) => foldName(value) !== "", "must hold a letter or a digit");

export const SlugParams = z.object({ slug: Slug });

export const VenueFields = z.object({
  name: name(TEXT_LENGTHS.venueName),
  city: Slug,
  category: Slug,
  district: text(TEXT_LENGTHS.district),
  lat: Latitude,
  lng: Longitude,
});
export type VenueFields = z.infer<typeof VenueFields>;

export const VenueEdit = VenueFields.partial();
export type VenueEdit = z.infer<typeof VenueEdit>;

export const VenueAnswer = z.object({ venue: Venue });
export type VenueAnswer = z.infer<typeof VenueAnswer>;

export const VenuesQuery = SearchQuery.extend({ status: Venue.shape.status.optional() });
export type VenuesQuery = z.infer<typeof VenuesQuery>;
export const VenuePage = pageOf(Venue);

export const VenueMove = z.object({
  venue_ids: z.array(Id).min(1).max(MAX_AT_ONCE),
  category: Slug,
});
export type VenueMove = z.infer<typeof VenueMove>;

export const PhotoQuery = z.object({ url: z.string().min(1) });

const SuggestionStatus = Suggestion.shape.status;
export const SuggestionsQuery = PageQuery.extend({ status: SuggestionStatus.default("pending") });
export type SuggestionsQuery = z.infer<typeof SuggestionsQuery>;

export const ReviewedSuggestion = Suggestion.omit({ venue_id: true }).extend({
  /** The city already has a venue of this name, perhaps a hidden one. */
  has_namesake: z.boolean(),
});
export type ReviewedSuggestion = z.infer<typeof ReviewedSuggestion>;
export const SuggestionPage = pageOf(ReviewedSuggestion);

export const Approval = VenueFields.omit({ city: true }).partial({ name: true, category: true });
export type Approval = z.infer<typeof Approval>;

export const CategoryFields = z.object({
  name_tr: name(REVIEW_LENGTHS.categoryName),
  name_en: name(REVIEW_LENGTHS.categoryName),
  description_tr: text(REVIEW_LENGTHS.categoryDescription),
  description_en: text(REVIEW_LENGTHS.categoryDescription),
  color: Category.shape.color,
  words: z.array(name(REVIEW_LENGTHS.categoryWord)).max(MAX_CATEGORY_WORDS),
});
export type CategoryFields = z.infer<typeof CategoryFields>;

export const NewCategory = CategoryFields.extend({ slug: Slug });
export type NewCategory = z.infer<typeof NewCategory>;

export const ReviewedCategory = Category.extend({
  retired: z.boolean(),
  /** In all cities, hidden ones too. */
  venue_count: z.number().int(),
});
export type ReviewedCategory = z.infer<typeof ReviewedCategory>;
export const ReviewedCategories = z.object({ categories: z.array(ReviewedCategory) });
export type ReviewedCategories = z.infer<typeof ReviewedCategories>;

export const CategoryOrder = z.object({ slugs: z.array(Slug) });
export const Retirement = z.object({ move_to: Slug.optional() }).nullish();

export const CityFields = City.pick({ center_lat: true, center_lng: true }).extend({
  name: name(REVIEW_LENGTHS.cityName),
});
export type CityFields = z.infer<typeof CityFields>;

export const NewCity = CityFields.extend({ slug: Slug });
export type NewCity = z.infer<typeof NewCity>;
