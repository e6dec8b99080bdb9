import { z } from "zod";
import { Id, Latitude, Longitude, Slug } from "./common";

export const City = z.object({
  id: Id,
  slug: Slug,
  name: z.string(),
  status: z.enum(["live", "soon"]),
  center_lat: Latitude,
  center_lng: Longitude,
});
export type City = z.infer<typeof City>;

export const ListedCity = City.extend({
  /** Active venues, also in a city that is not live yet. */
  venue_count: z.number().int(),
});
export type ListedCity = z.infer<typeof ListedCity>;

export const CitiesAnswer = z.object({
  cities: z.array(ListedCity),
  database_id: Id,
  /** True when the venues and votes are invented. */
  is_sample: z.boolean(),
});
export type CitiesAnswer = z.infer<typeof CitiesAnswer>;
