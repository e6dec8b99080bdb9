import { z } from "zod";

/** A GeoJSON MultiPolygon, whose positions are longitude, latitude. */
export const Outline = z.object({
  type: z.literal("MultiPolygon"),
  coordinates: z.array(z.array(z.array(z.tuple([z.number(), z.number()])))),
});
export type Outline = z.infer<typeof Outline>;

export const District = z.object({
  name: z.string(),
  venue_count: z.number().int(),
  outline: Outline.nullable(),
});
export type District = z.infer<typeof District>;

export const DistrictsAnswer = z.object({ districts: z.array(District) });
export type DistrictsAnswer = z.infer<typeof DistrictsAnswer>;
