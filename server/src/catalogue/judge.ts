import { cityFinder, locate } from "@pulse/domain/rules/cities";
import { parsePoint } from "@pulse/domain/rules/coordinates";
import type { Credit } from "@pulse/domain/rules/credits";
import { MAX_PHOTOS_PER_VENUE, TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { foldName } from "@pulse/domain/rules/names";
import type { NamedPoint } from "@pulse/domain/rules/namesakes";
import type { CityRow } from "../services/guide/catalogue";
import { DistrictName } from "./districts/boundaries";
import type { FindDistrict } from "./districts/finder";
import type { CategoryPlacer, PlacingCategory, Refused } from "./placing/categories";
import { closure, nameBeforePause } from "./rows/closure";
import { coordinateTexts, isRoute } from "./rows/coordinates";
import { readDetails, readText, type ReadDetails } from "./rows/details";
import type { Fields, SourceRow } from "./rows/fields";
import { parsePhotoUrls } from "./rows/photos";
import { creditOf, mapOf, sourceIdOf } from "./rows/source-ids";
import { quoted } from "./quoting";
import { type Skip, type SkipKind } from "./skips";

export interface JudgeSetup {
  cities: readonly CityRow[];
  placer: CategoryPlacer;
  /** For rows that name no city. */
  defaultCity?: CityRow;
  findDistrict: FindDistrict;
  hasBoundaries: boolean;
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
  /** Told by simplified outlines alone, which at a border know less than the first import did. */
  isDistrictRough: boolean;
  photoUrls: string[];
  sourceId: string | undefined;
  credit: Credit | undefined;
}

const VenueName = readText(TEXT_LENGTHS.venueName);
const SourceId = readText({ min: 1, max: 200 });
/** By Overture's own reckoning, a place below this more likely does not exist. */
const LEAST_CONFIDENCE = 0.5;

/** In a sheet typed by hand, "type" is the category. In an export it is the kind of object. */
export function statedCategory({ category, type, amenity, shop, id }: Fields): string | undefined {
  const isExport = amenity || shop || mapOf(sourceIdOf({ id, type }));
  return category ?? (isExport ? undefined : type);
}

function valueProblem({ name = "", district, sourceId }: Fields): string | undefined {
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
  const { cities, placer, defaultCity, findDistrict, now } = setup;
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
    const credit = creditOf(fields);
    const confidence = Number(fields.confidence?.replace(",", "."));
    if (credit === "from_overture" && confidence < LEAST_CONFIDENCE && !fields.category) {
      return skip(
        "doubtful",
        `unlikely to exist: its confidence is under ${LEAST_CONFIDENCE}; ${IF_WRONG}`
      );
    }
    if (isRoute(fields)) return skip("location", "a route, not a place");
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

    const fromOsm = credit === "from_osm";
    const named = fields.city ? findCity(fields.city) : undefined;
    // Mappers put anything in a city tag, so there the coordinates have the last word.
    if (fields.city && !named && !fromOsm) {
      return skip("location", `unknown city ${quoted(fields.city)}`);
    }
    const located = locate(point, named ?? defaultCity, cities);
    if ("problem" in located) return skip("location", located.problem);

    const name = nameBeforePause(fields.name);
    const placed = placer.place({ ...fields, name, category: statedCategory(fields) });
    if (typeof placed === "string") return skip(placed, placingReason(placed, fields));

    const district = findDistrict(located.city, point, fields.district ?? "");
    const { details, leftOut } = readDetails(fields, district);
    // Mappers also use the branch tag for what a place sells.
    if (fromOsm && details.branch && placer.isCategoryWord(details.branch)) details.branch = null;

    return {
      source,
      name,
      lat: point.lat,
      lng: point.lng,
      city: located.city,
      category: placed?.category,
      isGuess: placed?.isGuess ?? false,
      district,
      isDistrictRough: !setup.hasBoundaries && !fields.district,
      details,
      leftOut,
      photoUrls,
      sourceId: sourceIdOf(fields),
      credit,
    };
  };
}
