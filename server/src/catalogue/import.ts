import { stat } from "node:fs/promises";
import { cityFinder } from "@pulse/domain/rules/cities";
import type { Outline } from "@pulse/domain/schemas/districts";
import type { Context } from "../services/context";
import { readDirectory, type CategoryRow, type CityRow } from "../services/guide/catalogue";
import { changeCatalogue } from "../services/guide/catalogue-changes";
import type { DistrictShapes } from "../services/guide/district-finder";
import { districtsAround, readBoundaries } from "./districts/boundaries";
import { districtFinder } from "./districts/finder";
import { simplified } from "./districts/outlines";
import { storeOutlines } from "./districts/store";
import { ImportError } from "./import-error";
import { rowJudge } from "./judge";
import { sameBusinessTest } from "./likeness";
import { fillNearNeighbourhoods } from "./near-neighbourhoods";
import { CategoryPlacer } from "./placing/categories";
import { withInheritedWords } from "./placing/heirs";
import { planImport, type Plan } from "./plan";
import { readVenueFile, type VenueFile } from "./readers/venue-file";
import { writeSkipped } from "./skipped-file";
import { quoted } from "./quoting";
import { hideClosed, readAllVenues, writeSteps } from "./store";
import { knownVenues } from "./successors";

export interface ImportOptions {
  city?: string;
  districts?: string;
  sheet?: string;
  /** Where to write the rows that are left out. */
  skipped?: string;
  dryRun?: boolean;
  /** Called once nothing can refuse the file any more. */
  onPlanned?: (rows: number) => void;
  onWritten?: (done: number, total: number) => void;
}

export interface ImportResult extends Plan, Pick<VenueFile, "otherPlaces"> {
  /** Retired ones too, in display order. */
  categories: CategoryRow[];
  outlines: CityOutlines[];
}

interface CityOutlines {
  city: CityRow;
  byDistrict: Map<string, Outline>;
}

function outlinesOf(cities: readonly CityRow[], boundaries?: DistrictShapes): CityOutlines[] {
  return cities.flatMap((city) => {
    const shapes = boundaries && districtsAround(city, boundaries);
    return shapes?.size ? [{ city, byDistrict: simplified(shapes) }] : [];
  });
}

function cityNamed(name: string, cities: readonly CityRow[]): CityRow {
  const city = cityFinder(cities)(name);
  if (city) return city;
  const slugs = cities.map(({ slug }) => slug).join(", ");
  throw new ImportError(`unknown city ${quoted(name)}; the cities are ${slugs}`);
}

async function refuseOverwriting(output: string, inputs: readonly string[]): Promise<void> {
  const [target, ...sources] = await Promise.all(
    [output, ...inputs].map((path) => stat(path).catch(() => undefined))
  );
  if (target && sources.some((source) => source?.dev === target.dev && source.ino === target.ino)) {
    throw new ImportError(`${output} is being imported; give --skipped another file`);
  }
}

/** Adds and updates the venues of a file. Whatever can refuse it does so before the first write. */
export async function importFile(
  { db, clock }: Pick<Context, "db" | "clock">,
  path: string,
  options: ImportOptions = {}
): Promise<ImportResult> {
  const { city, districts, skipped } = options;
  if (skipped) await refuseOverwriting(skipped, [path, districts ?? path]);
  const { cities } = await readDirectory(db.read);
  const defaultCity = city === undefined ? undefined : cityNamed(city, cities);
  const { rows, otherPlaces, usesSemicolons } = await readVenueFile(path, options.sheet);
  const boundaries = districts === undefined ? undefined : await readBoundaries(districts);

  return db.exclusively("import", async () => {
    const { categories } = await readDirectory(db.read);
    const placer = new CategoryPlacer(withInheritedWords(categories));
    const judge = rowJudge({
      cities,
      placer,
      defaultCity,
      findDistrict: await districtFinder(db.read, cities, rows, boundaries),
      hasBoundaries: boundaries !== undefined,
      now: clock.now(),
    });
    const plan = await planImport(rows.map(judge), {
      venues: await readAllVenues(db.read),
      isSameBusiness: sameBusinessTest(placer),
      knownAmong: (keys) => knownVenues(db.read, keys),
    });
    const filled = cities.filter(
      (one) => one === defaultCity || plan.steps.some(({ candidate }) => candidate.city === one)
    );
    const outlines = outlinesOf(filled, boundaries);

    if (skipped)
      await writeSkipped(skipped, plan.skips, { usesSemicolons, city: defaultCity?.slug });
    options.onPlanned?.(rows.length + (otherPlaces?.count ?? 0));
    if (!options.dryRun) {
      await writeSteps(db, clock, plan.steps, options.onWritten);
      await hideClosed(db, plan.closings);
      for (const { key } of filled) await fillNearNeighbourhoods(db, key);
      for (const one of outlines) {
        await changeCatalogue(db, (tx) => storeOutlines(tx, one.city.key, one.byDistrict));
      }
    }
    return { ...plan, categories, outlines, otherPlaces };
  });
}
