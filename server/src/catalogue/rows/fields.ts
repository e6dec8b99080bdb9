import { foldName, tidyText } from "@pulse/domain/rules/names";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS } from "../limits";
import { withoutContactDetails } from "./contact-details";

const LIFECYCLE = "disused abandoned was closed demolished destroyed razed removed".split(" ");

/**
 * The only columns and tags that are read, so contact details cannot get in.
 * Where a file has several for one field, the first of this list that is filled in wins.
 */
const HEADINGS = {
  name: "name, ad, adı, isim, mekan adı, mekan ismi, mekan, işletme adı, venue name, venue, name:tr, name:en, brand, business name, place name, title, başlık",
  city: "city, şehir, şehri, il, kent",
  category: "category, kategori, kategorisi, tür, türü, mekan türü",
  district: "district, ilçe, ilçesi, semt",
  lat: "lat, latitude, enlem, y, point_y, ycoord",
  lng: "lng, lon, long, longitude, boylam, x, point_x, xcoord",
  position:
    "coordinates, koordinat, koordinatlar, lat lng, lat lon, enlem boylam, konum, wkt, wkt_geom, geometry, geom, the_geom, google_maps_url, url",
  photos: "photo_urls, photo_url, photos, photo, fotoğraflar, fotoğraf, foto",
  sourceId: "source_id, kaynak id",
  foursquareId: "fsq_place_id, fsq_id",
  /** It only shows that the row is another map's. Some maps number anew, so it names no venue. */
  foreignId: "place_id, google_place_id",
  id: "osm_id, id",
  type: "osm_type, element_type, element, type",
  amenity: "amenity, tourism, leisure, highway, office, craft",
  shop: "shop",
  cuisine: "cuisine, mutfak",
  /** Overture's or Foursquare's categories, which reading turns into the three tags above. */
  labels: "fsq_category_labels, overture_category",
  address: "address, adres, adresi, açık adres, street address, full address, addr:full",
  street: "addr:street, street, sokak, cadde, cadde sokak",
  houseNumber: "addr:housenumber, house number, kapı no, bina no",
  neighbourhood:
    "neighbourhood, neighborhood, mahalle, mahallesi, addr:neighbourhood, addr:quarter, addr:suburb",
  branch: "branch, şube, şubesi, şube adı",
  hours: "opening_hours, hours, çalışma saatleri, çalışma saati, açılış saatleri, saatler",
  website: "website, web sitesi, internet sitesi, web adresi, web, site, contact:website",
  tags: "tags, etiketler, özellikler",
  seating: "outdoor_seating",
  wifi: "internet_access, wifi",
  takeaway: "takeaway, paket servis",
  wheelchair: "wheelchair",
  vegan: "diet:vegan, vegan",
  vegetarian: "diet:vegetarian, vegetarian, vejetaryen",
  music: "live_music, canlı müzik",
  /** What the place was, under one of OpenStreetMap's lifecycle prefixes. */
  formerly: ["amenity", "shop"]
    .flatMap((key) => LIFECYCLE.map((stage) => `${stage}:${key}`))
    .join(),
  closed: "disused, abandoned, closed, kapandı",
  status: "status, business_status, operating_status, durum",
  endDate: "end_date",
  closedOn: "date_closed",
  confidence: "confidence",
  access: "access",
  service: "fast_food, aeroway",
  /** Why an earlier import left the row out, in the file that `--skipped` wrote. */
  leftOutAs: "reason",
} as const;

export type Field = keyof typeof HEADINGS;
export type Fields = Partial<Record<Field, string>>;

/** One row of a sheet or one feature of a map, before any judgement. */
export interface SourceRow {
  /** As a spreadsheet numbers it; for a map, the feature's place in the file, from 1. */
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

export const firstHeading = (field: Field): string => HEADINGS[field].split(",")[0]!;

const LONGEST_HEADING = 200;

/** Ignores case, diacritics, a remark in brackets, and the prefix that flattening tools add. */
export function columnFor(heading: string): Column | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const bare = heading.replace(/^(tags|properties)[./_]/i, "").replace(/\([^()]*\)\s*$/, "");
  return COLUMNS.get(foldName(bare));
}

/** What people, spreadsheets and data frames write where they have no value. */
const NO_VALUE = new Set("- – — N/A n/a NA #N/A #YOK NULL null NaN nan None".split(" "));

function written(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "";
  return ["string", "number", "boolean"].includes(typeof value) ? String(value) : "";
}

export function checkCellLength(cell: string, row: number): void {
  if (cell.length <= IMPORT_LIMITS.cellLength) return;
  throw new ImportError(
    `row ${row} has a value longer than the limit of ${IMPORT_LIMITS.cellLength} characters`
  );
}

/** Far more than a venue stores of any but these fields, so the rest is not worth judging. */
const READ_LENGTH = 1000;
const LONG_FIELDS: ReadonlySet<Field> = new Set(["position", "photos"]);

function cellText(value: unknown, field: Field, row: number): string {
  const whole = Array.isArray(value) ? value.flat().map(written).join(";") : written(value);
  checkCellLength(whole, row);
  const cell = LONG_FIELDS.has(field) ? whole : whole.trim().slice(0, READ_LENGTH);
  const text = tidyText(cell.replace(/[\u00AD\u200B\uFEFF]/g, "").replace(/\s+/g, " "));
  return NO_VALUE.has(text) ? "" : text;
}

const SHOWN_FIELDS: ReadonlySet<Field> = new Set([
  "name",
  "district",
  "address",
  "street",
  "neighbourhood",
  "branch",
]);

export function readRow(
  row: number,
  columns: readonly (Column | undefined)[],
  values: readonly unknown[]
): SourceRow {
  const fields: Fields = {};
  const ranks: Partial<Record<Field, number>> = {};
  columns.forEach((column, index) => {
    if (!column || column.rank >= (ranks[column.field] ?? Infinity)) return;
    const cell = cellText(values[index], column.field, row);
    const text = SHOWN_FIELDS.has(column.field) ? withoutContactDetails(cell) : cell;
    if (!text) return;
    fields[column.field] = text;
    ranks[column.field] = column.rank;
  });
  return { row, fields };
}
