import { foldName, tidyText } from "@pulse/domain/rules/names";
import { withoutContactDetails } from "./contact-details";

/**
 * The only columns and tags that are read, so contact details cannot get in.
 * Where a file has several for one field, the first of this list that is filled in wins.
 */
const HEADINGS = {
  name: "name, ad, adı, isim, mekan adı, mekan ismi, mekan, işletme adı, venue name, venue, name:tr, name:en, brand",
  city: "city, şehir, şehri, il, kent",
  category: "category, kategori, kategorisi, tür, türü, mekan türü",
  district: "district, ilçe, ilçesi, semt",
  lat: "lat, latitude, enlem",
  lng: "lng, lon, long, longitude, boylam",
  position: "coordinates, koordinat, koordinatlar, lat lng, lat lon, enlem boylam, konum",
  photos: "photo_urls, photo_url, photos, photo, fotoğraflar, fotoğraf, foto",
  sourceId: "source_id, kaynak id",
  id: "osm_id, id",
  type: "osm_type, element_type, element, type",
  amenity: "amenity, tourism, leisure, highway, office, craft",
  shop: "shop",
  cuisine: "cuisine, mutfak",
  disused: "disused:amenity, abandoned:amenity, was:amenity",
} as const;

export type Field = keyof typeof HEADINGS;
export type Fields = Partial<Record<Field, string>>;

/** One row of a sheet or one feature of a GeoJSON file, before any judgement. */
export interface SourceRow {
  /** As a spreadsheet numbers it; for GeoJSON, the feature's place in the file, from 1. */
  row: number;
  fields: Fields;
  /** Set when the cells do not line up with the header. */
  misaligned?: true;
}

export interface Column {
  field: Field;
  /** Lower wins among the columns of one field. */
  rank: number;
}

const COLUMNS = new Map<string, Column>(
  (Object.keys(HEADINGS) as Field[]).flatMap((field) =>
    HEADINGS[field].split(",").map((heading, rank) => [foldName(heading), { field, rank }] as const)
  )
);

/** Ignores case, diacritics, a remark in brackets, and the prefix that flattening tools add. */
export function columnFor(heading: string): Column | undefined {
  const bare = heading.replace(/^(tags|properties)[./_]/i, "").replace(/\([^()]*\)\s*$/, "");
  return COLUMNS.get(foldName(bare));
}

/** What people, spreadsheets and data frames write where they have no value. */
const NO_VALUE = new Set("- – — N/A n/a NA #N/A #YOK NULL null NaN nan None".split(" "));

function cellText(value: unknown): string {
  if (typeof value === "number") return String(value);
  if (Array.isArray(value)) return value.map(cellText).join(";");
  if (typeof value !== "string") return "";
  const text = tidyText(value.replace(/[\u00AD\u200B\uFEFF]/g, "").replace(/\s+/g, " "));
  return NO_VALUE.has(text) ? "" : text;
}

const SHOWN_FIELDS: ReadonlySet<Field> = new Set(["name", "district"]);

export function pickFields(
  columns: readonly (Column | undefined)[],
  values: readonly unknown[]
): Fields {
  const fields: Fields = {};
  const ranks: Partial<Record<Field, number>> = {};
  columns.forEach((column, index) => {
    if (!column || column.rank >= (ranks[column.field] ?? Infinity)) return;
    const cell = cellText(values[index]);
    const text = SHOWN_FIELDS.has(column.field) ? withoutContactDetails(cell) : cell;
    if (!text) return;
    fields[column.field] = text;
    ranks[column.field] = column.rank;
  });
  return fields;
}
