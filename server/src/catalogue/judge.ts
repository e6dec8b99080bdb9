import { cityFinder, locate } from "@pulse/domain/rules/cities";
import { MAX_PHOTOS_PER_VENUE, TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { foldName } from "@pulse/domain/rules/names";
import type { NamedPoint } from "@pulse/domain/rules/namesakes";
import { text } from "@pulse/domain/schemas/common";
import type { CityRow } from "../services/guide/catalogue";
import { DistrictName, type Boundaries } from "./districts/boundaries";
import { CategoryPlacer, type PlacingCategory, type Refused } from "./placing/categories";
import { closure } from "./rows/closure";
import { coordinateTexts, parsePoint } from "./rows/coordinates";
import { readDetails, type ReadDetails } from "./rows/details";
import type { Fields, SourceRow } from "./rows/fields";
import { parsePhotoUrls } from "./rows/photos";
import { isOsmId, sourceIdOf } from "./rows/source-ids";
import { quoted, type Skip, type SkipKind } from "./skips";

export interface JudgeSetup {
  cities: readonly CityRow[];
  /** Those in use: a retired category places nothing. */
  categories: readonly PlacingCategory[];
  /** For rows that name no city. */
  defaultCity?: CityRow;
  boundaries?: Boundaries;
  now: number;
}

/** A row that describes a venue. */
export interface Candidate extends NamedPoint, ReadDetails {
  source: SourceRow;
  city: CityRow;
  /** Without one the row can update a venue that is listed already, but not add one. */
  category: PlacingCategory | undefined;
  /** A guessed category does not move a venue that is listed already. */
  isGuess: boolean;
  district: string;
  photoUrls: string[];
  sourceId: string | undefined;
  fromOsm: boolean;
}

const VenueName = text(TEXT_LENGTHS.venueName);
const SourceId = text({ min: 1, max: 200 });
/** What a decoder leaves for a letter that it could not read. */
const LOST_LETTER = "\uFFFD";

/** In a sheet typed by hand, "type" is the category. In an export it is the kind of object. */
export function statedCategory({ category, type, amenity, shop, id }: Fields): string | undefined {
  const isExport = amenity || shop || isOsmId(sourceIdOf({ id, type }));
  return category ?? (isExport ? undefined : type);
}

function valueProblem({ name = "", district, sourceId }: Fields): string | undefined {
  if (name.includes(LOST_LETTER)) return "the name has lost letters, which show as \uFFFD";
  const checks = [
    ["name", VenueName, name],
    ["district", DistrictName, district],
    ["source_id", SourceId, sourceId],
  ] as const;
  for (const [label, schema, value] of checks) {
    const error = value === undefined ? undefined : schema.safeParse(value).error;
    if (error) return `the ${label} ${error.issues[0]?.message}`;
  }
  return undefined;
}

const IF_WRONG = "if it belongs in the guide, fill in the category";

function placingReason(kind: Refused, fields: Fields): string {
  return {
    not_food: `not a place to eat or drink; ${IF_WRONG}`,
    not_public: `not open to the public; ${IF_WRONG}`,
    no_own_name: "no name of its own, only a word for its category",
    unknown_category: `unknown category ${quoted(statedCategory(fields) ?? "")}`,
  }[kind];
}

/** Gives the function that turns a row into a candidate or says why it is none. */
export function rowJudge(setup: JudgeSetup): (source: SourceRow) => Candidate | Skip {
  const { cities, defaultCity, boundaries, now } = setup;
  const placer = new CategoryPlacer(setup.categories);
  const findCity = cityFinder(cities);

  return (source) => {
    const { fields } = source;
    const skip = (kind: SkipKind, reason: string): Skip => ({ source, kind, reason });

    if (source.misaligned) {
      return skip("invalid", "more cells than the header; put quotes around a value with a comma");
    }
    const closed = closure(fields, now);
    if (closed) return skip("closed", `closed: ${closed}`);
    if (!fields.name || !foldName(fields.name)) return skip("no_name", "no name");
    const problem = valueProblem(fields);
    if (problem) return skip("invalid", problem);
    const photoUrls = parsePhotoUrls(fields.photos);
    if (!photoUrls) {
      return skip("invalid", `photo_urls takes up to ${MAX_PHOTOS_PER_VENUE} http(s) addresses`);
    }

    const written = coordinateTexts(fields);
    if (written.includes("")) return skip("location", "missing coordinates");
    const point = parsePoint(written);
    if (!point) {
      const shown = written.map(quoted).join(" and ");
      return skip("location", `the coordinates ${shown} are not degrees such as 41.0082`);
    }

    const sourceId = sourceIdOf(fields);
    const fromOsm = isOsmId(sourceId) || Boolean(fields.amenity ?? fields.shop);
    const named = fields.city ? findCity(fields.city) : undefined;
    // Mappers put anything in a city tag, so there the coordinates have the last word.
    if (fields.city && !named && !fromOsm) {
      return skip("location", `unknown city ${quoted(fields.city)}`);
    }
    const located = locate(point, named ?? defaultCity, cities);
    if ("problem" in located) return skip("location", located.problem);

    const placed = placer.place({ ...fields, category: statedCategory(fields) });
    if (typeof placed === "string") return skip(placed, placingReason(placed, fields));

    const typed = fields.district ?? "";
    const district = boundaries?.districtAt(point) ?? boundaries?.spelling(typed) ?? typed;
    const { details, leftOut } = readDetails(fields, district);
    // Mappers also use the branch tag for what a place sells.
    if (fromOsm && details.branch && placer.isCategoryWord(details.branch)) details.branch = null;

    return {
      source,
      name: fields.name,
      lat: point.lat,
      lng: point.lng,
      city: located.city,
      category: placed?.category,
      isGuess: placed?.isGuess ?? false,
      district,
      details,
      leftOut,
      photoUrls,
      sourceId,
      fromOsm,
    };
  };
}
