import type { Generated } from "kysely";

export interface CatalogueTables {
  /** One row. */
  meta: {
    database_id: string;
    /** The key of every keyed hash. */
    secret: string;
    /** Rises with each change to cities, categories or venues. */
    catalogue_revision: Generated<number>;
    /** Which generation of `pulse_scores` is the ranking. */
    generation: Generated<number>;
    computed_at: number | null;
    /** A recompute is wanted while `recomputes_asked` is above `recomputes_served`. */
    recomputes_asked: Generated<number>;
    recomputes_served: Generated<number>;
    /** In the sample database only: when its invented signals were last dated. */
    sample_dated_at: number | null;
  };
  cities: {
    key: Generated<number>;
    id: string;
    slug: string;
    name: string;
    status: "live" | "soon";
    center_lat: number;
    center_lng: number;
  };
  categories: {
    key: Generated<number>;
    id: string;
    slug: string;
    name_tr: string;
    name_en: string;
    description_tr: string;
    description_en: string;
    color: string;
    /** A JSON array of strings. */
    words: string;
    sort: number;
    retired: Generated<number>;
    /** The category that took a retired one's venues. */
    heir_key: number | null;
  };
  /** Venues are hidden or merged, and no id is ever given up. */
  venues: {
    key: Generated<number>;
    id: string;
    city_key: number;
    category_key: number;
    name: string;
    district: string;
    address: string | null;
    neighbourhood: string | null;
    near_neighbourhood: string | null;
    branch: string | null;
    opening_hours: string | null;
    website: string | null;
    /** A JSON array of `VenueTag`. */
    tags: Generated<string>;
    lat: number;
    lng: number;
    /** A JSON array of strings. */
    photo_urls: Generated<string>;
    status: Generated<"active" | "hidden">;
    source_id: string | null;
    /** What its source last called it, whatever a reviewer calls it. */
    source_name: string | null;
    from_osm: Generated<number>;
    from_overture: Generated<number>;
    from_foursquare: Generated<number>;
    /** Set on the hidden row that a merge leaves behind: the key of the venue that stayed. */
    merged_into: number | null;
    /** A JSON array of the columns that a reviewer has changed, which imports leave alone. */
    edited: Generated<string>;
    /** The catalogue revision that last wrote this row. */
    revision: number;
    created_at: number;
  };
  /** `outline` is an `Outline` as JSON. */
  district_outlines: { city_key: number; name: string; outline: string };
}
