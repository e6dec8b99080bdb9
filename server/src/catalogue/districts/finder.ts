import type { Point } from "@pulse/domain/rules/geo";
import { bestSpellings, foldName } from "@pulse/domain/rules/names";
import type { Queries } from "../../infrastructure/database/database";
import type { CityRow } from "../../services/guide/catalogue";
import {
  DistrictFinder,
  districtsInUse,
  readOutlines,
  type DistrictShapes,
} from "../../services/guide/district-finder";
import type { SourceRow } from "../rows/fields";

export type FindDistrict = (city: CityRow, point: Point, typed: string) => string;

/** By the boundaries given with the file, or else by the outlines that each city has. */
export async function districtFinder(
  db: Queries,
  cities: readonly CityRow[],
  rows: readonly SourceRow[],
  boundaries?: DistrictShapes
): Promise<FindDistrict> {
  const inFile = bestSpellings(rows.flatMap(({ fields }) => fields.district ?? []));
  const finders = new Map<CityRow, DistrictFinder>();
  for (const city of cities) {
    const shapes = boundaries ?? (await readOutlines(db, city.key));
    finders.set(city, new DistrictFinder(shapes, await districtsInUse(db, city.key)));
  }
  return (city, point, typed) =>
    finders.get(city)!.districtOf(point, typed && inFile.get(foldName(typed))!);
}
