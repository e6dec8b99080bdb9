import { stat } from "node:fs/promises";
import { cityFinder } from "@pulse/domain/rules/cities";
import type { Outline } from "@pulse/domain/schemas/districts";
import type { Context } from "../services/context";
import { presentCategory } from "../services/guide/directory";
import type { CategoryRow, CityRow } from "../services/guide/catalogue";
import { changeCatalogue } from "../services/guide/catalogue-changes";
import { readBoundaries, type Boundaries } from "./districts/boundaries";
import { simplified } from "./districts/outlines";
import { storeOutlines } from "./districts/store";
import { ImportError } from "./import-error";
import { rowJudge } from "./judge";
import { fillNearNeighbourhoods } from "./near-neighbourhoods";
import { planImport, type Plan } from "./plan";
import { readVenueFile } from "./readers/venue-file";
import { writeSkipped } from "./skipped-file";
import { quoted } from "./skips";
import { hideClosed, storedVenues, writeSteps } from "./store";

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

export interface ImportResult extends Plan {
  /** Retired ones too, in display order. */
  categories: CategoryRow[];
  outlines: CityOutlines[];
}

interface CityOutlines {
  city: CityRow;
  byDistrict: Map<string, Outline>;
}

function outlinesOf(cities: readonly CityRow[], boundaries?: Boundaries): CityOutlines[] {
  return cities.flatMap((city) => {
    const shapes = boundaries?.around(city);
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
  const cities = await db.read.selectFrom("cities").selectAll().orderBy("key").execute();
  const defaultCity = city === undefined ? undefined : cityNamed(city, cities);
  const { rows, usesSemicolons } = await readVenueFile(path, options.sheet);
  const boundaries = districts === undefined ? undefined : await readBoundaries(districts);

  return db.exclusively("import", async () => {
    const categories = await db.read
      .selectFrom("categories")
      .selectAll()
      .orderBy("sort")
      .orderBy("key")
      .execute();
    const inUse = categories
      .filter(({ retired }) => !retired)
      .map((row) => ({ ...presentCategory(row), key: row.key }));
    const judge = rowJudge({
      cities,
      categories: inUse,
      defaultCity,
      boundaries,
      now: clock.now(),
    });
    const plan = planImport(rows.map(judge), await storedVenues(db.read).orderBy("key").execute());
    const filled = cities.filter(
      (one) => one === defaultCity || plan.steps.some(({ candidate }) => candidate.city === one)
    );
    const outlines = outlinesOf(filled, boundaries);

    if (skipped)
      await writeSkipped(skipped, plan.skips, { usesSemicolons, city: defaultCity?.slug });
    options.onPlanned?.(rows.length);
    if (!options.dryRun) {
      await writeSteps(db, clock, plan.steps, options.onWritten);
      await hideClosed(db, plan.closings);
      for (const { key } of filled) await fillNearNeighbourhoods(db, key);
      for (const one of outlines) {
        await changeCatalogue(db, (tx) => storeOutlines(tx, one.city.key, one.byDistrict));
      }
    }
    return { ...plan, categories, outlines };
  });
}
