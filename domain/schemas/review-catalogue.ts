import { z } from "zod";
import { TEXT_LENGTHS, type LengthRange } from "../rules/limits";
import { foldName } from "../rules/names";
import {
  MAX_AT_ONCE,
  MAX_CATEGORY_WORDS,
  MAX_MATCHING_VENUES,
  REVIEW_LENGTHS,
} from "../rules/review";
import { VENUE_TAGS } from "../rules/tags";
import { DETAIL_LENGTHS, websiteLink } from "../rules/venue-details";
import { Category } from "./categories";
import { City } from "./cities";
import { Done, Id, Latitude, Longitude, Slug, text } from "./common";
import { FieldValue, pageOf, PageQuery } from "./review";
import { Suggestion } from "./suggestions";
import { Venue } from "./venues";

const name = (range: LengthRange) =>
  text(range).refine((value) => foldName(value) !== "", "must hold a letter or a digit");

/**
 * Any of the fields. `base` may give the values that the edit started from, and a field that someone
 * else has changed since is then refused.
 */
const editOf = <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) =>
  fields.partial().extend({ base: z.record(z.string(), FieldValue).optional() });

export const SlugParams = z.object({ slug: Slug });

export const VenueFields = z.object({
  name: name(TEXT_LENGTHS.venueName),
  city: Slug,
  category: Slug,
  /** Needed only where the city has no outline around the position. */
  district: text(TEXT_LENGTHS.district).nullish(),
  lat: Latitude,
  lng: Longitude,
  address: text(DETAIL_LENGTHS.address).nullish(),
  neighbourhood: text(DETAIL_LENGTHS.neighbourhood).nullish(),
  branch: text(DETAIL_LENGTHS.branch).nullish(),
  opening_hours: text(DETAIL_LENGTHS.opening_hours).nullish(),
  website: text(DETAIL_LENGTHS.website)
    .refine((typed) => websiteLink(typed), "must be an http(s) link")
    .overwrite((typed) => websiteLink(typed) ?? typed)
    .nullish(),
  tags: z
    .array(z.enum(VENUE_TAGS))
    .overwrite((tags) => VENUE_TAGS.filter((tag) => tags.includes(tag)))
    .optional(),
});
export type VenueFields = z.infer<typeof VenueFields>;

export const VenueEdit = editOf(VenueFields);
export type VenueEdit = z.infer<typeof VenueEdit>;

export const VenueAnswer = z.object({ venue: Venue });
export type VenueAnswer = z.infer<typeof VenueAnswer>;

export const VenueFilter = z.object({
  city: Slug,
  /** Matches a name from the start of any of its words. */
  q: text(TEXT_LENGTHS.search).optional(),
  category: Slug.optional(),
  district: text(TEXT_LENGTHS.district).optional(),
  status: Venue.shape.status.optional(),
});
export type VenueFilter = z.infer<typeof VenueFilter>;

export const VenuesQuery = VenueFilter.extend({
  ...PageQuery.shape,
  /** A venue's id. The others then come nearest first. */
  around: Id.optional(),
});
export type VenuesQuery = z.infer<typeof VenuesQuery>;

export const VenuePage = pageOf(Venue).extend({
  /** On all pages. */
  total: z.number().int(),
  /** The commonest names on all pages. */
  names: z.array(z.object({ name: z.string(), count: z.number().int() })),
});
export type VenuePage = z.infer<typeof VenuePage>;

export const DistrictNames = z.object({ districts: z.array(z.string()) });
export type DistrictNames = z.infer<typeof DistrictNames>;

export const VenueSelection = z
  .object({
    venue_ids: z.array(Id).min(1).max(MAX_AT_ONCE).optional(),
    /** All that a filter finds, provided that they are still `total` in number. */
    matching: VenueFilter.extend({
      total: z.number().int().min(1).max(MAX_MATCHING_VENUES),
    }).optional(),
  })
  .refine(({ venue_ids, matching }) => !venue_ids !== !matching, {
    path: ["venue_ids"],
    message: "must be given, or else matching",
  });
export type VenueSelection = z.infer<typeof VenueSelection>;

export const VenueMove = VenueSelection.safeExtend({ category: Slug });
export type VenueMove = z.infer<typeof VenueMove>;

/** `into` is the venue that stays. */
export const VenueMerge = z.object({ into: Id });

export const BatchAnswer = Done.extend({ changed: z.number().int() });
export type BatchAnswer = z.infer<typeof BatchAnswer>;

export const PhotoQuery = z.object({ url: z.string().min(1) });

const SuggestionStatus = Suggestion.shape.status;
export const SuggestionsQuery = PageQuery.extend({ status: SuggestionStatus.default("pending") });
export type SuggestionsQuery = z.infer<typeof SuggestionsQuery>;

export const ReviewedSuggestion = Suggestion.omit({ venue_id: true }).extend({
  /** The venue that an added one was credited to. */
  venue: Venue.nullable(),
  /** The city already has a venue of this name, perhaps a hidden one. */
  has_namesake: z.boolean(),
});
export type ReviewedSuggestion = z.infer<typeof ReviewedSuggestion>;
export const SuggestionPage = pageOf(ReviewedSuggestion);

export const Approval = VenueFields.omit({ city: true }).partial({ name: true, category: true });
export type Approval = z.infer<typeof Approval>;

export const ApprovalAnswer = VenueAnswer.extend({
  /** The venue was on that spot already, and keeps its own values. */
  was_listed: z.boolean(),
});
export type ApprovalAnswer = z.infer<typeof ApprovalAnswer>;

export const CategoryFields = z.object({
  name_tr: name(REVIEW_LENGTHS.categoryName),
  name_en: name(REVIEW_LENGTHS.categoryName),
  description_tr: text(REVIEW_LENGTHS.categoryDescription),
  description_en: text(REVIEW_LENGTHS.categoryDescription),
  color: Category.shape.color,
  words: z.array(name(REVIEW_LENGTHS.categoryWord)).max(MAX_CATEGORY_WORDS),
});
export type CategoryFields = z.infer<typeof CategoryFields>;

export const CategoryEdit = editOf(CategoryFields);
export type CategoryEdit = z.infer<typeof CategoryEdit>;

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

export const CategoryOrder = z.object({
  slugs: z.array(Slug),
  /** The order that this one was made from. If that is no longer the order, this one is refused. */
  base: z.array(Slug).optional(),
});
export type CategoryOrder = z.infer<typeof CategoryOrder>;

export const Retirement = z.object({ move_to: Slug.optional() }).nullish();

export const CityFields = City.pick({ center_lat: true, center_lng: true }).extend({
  name: name(REVIEW_LENGTHS.cityName),
});
export type CityFields = z.infer<typeof CityFields>;

export const CityEdit = editOf(CityFields);
export type CityEdit = z.infer<typeof CityEdit>;

export const NewCity = CityFields.extend({ slug: Slug });
export type NewCity = z.infer<typeof NewCity>;
