import { createHash } from "node:crypto";
import { foldName } from "@pulse/domain/rules/names";
import type { District, DistrictsAnswer } from "@pulse/domain/schemas/districts";
import { LRUCache } from "lru-cache";
import { groupBy } from "../../infrastructure/collections";
import { perContext, type Context } from "../context";
import type { Catalogue, CityRow } from "./catalogue";

/** A city's districts. They are the same for everybody, so they are serialised once. */
export interface Districts extends DistrictsAnswer {
  json: string;
  /** Of the content, so that every server gives the same. */
  etag: string;
}

const CITIES_KEPT = 20;

/** Spellings that fold alike are one district, which takes its outline's name, else the commonest. */
function joinDistricts(spellings: string[], outlines: { name: string; outline: string }[]) {
  const counts = [...groupBy(spellings, (name) => name)].map(([name, { length }]) => ({
    name,
    length,
  }));
  const districts = new Map<string, District>();
  for (const { name, outline } of outlines) {
    districts.set(foldName(name), { name, venue_count: 0, outline: JSON.parse(outline) });
  }
  counts.sort((a, b) => b.length - a.length || a.name.localeCompare(b.name, "tr"));
  for (const { name, length } of counts) {
    const district = districts.get(foldName(name)) ?? { name, venue_count: 0, outline: null };
    district.venue_count += length;
    districts.set(foldName(name), district);
  }
  return [...districts.values()].sort(
    (a, b) => b.venue_count - a.venue_count || a.name.localeCompare(b.name, "tr")
  );
}

async function readDistricts(ctx: Context, catalogue: Catalogue, city: CityRow) {
  const outlines = await ctx.db.read
    .selectFrom("district_outlines")
    .select(["name", "outline"])
    .where("city_key", "=", city.key)
    .execute();
  const spellings = catalogue
    .venuesIn(city)
    .filter((venue) => venue.status === "active" && venue.district)
    .map((venue) => venue.district);
  const districts = joinDistricts(spellings, outlines);
  const json = JSON.stringify({ districts });
  const etag = `W/"${createHash("sha256").update(json).digest("base64url")}"`;
  return { districts, json, etag };
}

const cacheOf = perContext(
  (ctx) =>
    new LRUCache<string, Districts, { catalogue: Catalogue; city: CityRow }>({
      max: CITIES_KEPT,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) =>
        readDistricts(ctx, context.catalogue, context.city),
    })
);

/** Those with most venues first. */
export async function districtsOf(
  ctx: Context,
  catalogue: Catalogue,
  citySlug: string
): Promise<Districts> {
  const city = catalogue.city(citySlug);
  const key = `${city.key} ${catalogue.edition}`;
  return cacheOf(ctx).forceFetch(key, { context: { catalogue, city } });
}
