import { z } from "zod";
import { MAX_AREA_DISTRICTS } from "../rules/area";
import { DECK_ORDERS } from "../rules/deck";
import { MAX_EXCLUDED_CARDS, TEXT_LENGTHS } from "../rules/limits";
import { MAX_PASSES_PER_BATCH } from "../rules/passes";
import { Id, Latitude, Longitude, PageSize, Queued, Slug, text, Time } from "./common";

const CommaSeparated = z.string().transform((items) => items.split(",").filter(Boolean));

export const Near = z
  .string()
  .regex(/^-?\d+(\.\d+)?,-?\d+(\.\d+)?$/, "must be lat,lng such as 38.43,27.14")
  .transform((pair) => {
    const [lat, lng] = pair.split(",").map(Number);
    return { lat: lat!, lng: lng! };
  })
  .pipe(z.object({ lat: Latitude, lng: Longitude }));

/** Names are compared folded, so a comma inside one is sent as a space. */
export const DistrictNames = CommaSeparated.pipe(
  z.array(text(TEXT_LENGTHS.district)).max(MAX_AREA_DISTRICTS)
);

export const DeckQuery = z
  .object({
    city: Slug,
    category: Slug.optional(),
    limit: PageSize,
    /** The cards in hand, in the order that they will be shown. */
    exclude: CommaSeparated.pipe(z.array(Id).max(MAX_EXCLUDED_CARDS)).optional(),
    districts: DistrictNames.optional(),
    near: Near.optional(),
    order: z.enum(DECK_ORDERS).optional(),
    cursor: z
      .string()
      .regex(/^\d{1,4}$/, "must be a next_cursor from an earlier answer")
      .optional(),
  })
  .refine(({ districts, near }) => !districts?.length || !near, {
    path: ["near"],
    error: "cannot be given together with districts",
  })
  .refine(({ cursor, order }) => !cursor || order === "known", {
    path: ["cursor"],
    error: "needs order=known",
  });
export type DeckQuery = z.infer<typeof DeckQuery>;

export const PassRequest = Queued.extend({
  venue_ids: z.array(Id).min(1).max(MAX_PASSES_PER_BATCH),
});
export type PassRequest = z.infer<typeof PassRequest>;

const MyPass = z.object({ venue_id: Id, city: Slug, category: Slug, acted_at: Time });

/** Those still in force, on listed venues. */
export const MyPassesAnswer = z.object({ passes: z.array(MyPass) });
export type MyPassesAnswer = z.infer<typeof MyPassesAnswer>;
