import { stat } from "node:fs/promises";
import { cityFinder } from "@pulse/domain/rules/cities";
import type { Context } from "../services/context";
import { presentCategory } from "../services/guide/directory";
import type { CategoryRow, CityRow } from "../services/guide/catalogue";
import { ImportError } from "./import-error";
import { rowJudge } from "./judge";
import { readDistricts } from "./placing/districts";
import { planImport, type Plan } from "./plan";
import { readVenueFile } from "./readers/venue-file";
import { writeSkipped } from "./skipped-file";
import { quoted } from "./skips";
import { listedVenues, writeSteps } from "./store";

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
  const findDistrict = districts === undefined ? undefined : await readDistricts(districts);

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
    const judged = rows.map(rowJudge({ cities, categories: inUse, defaultCity, findDistrict }));
    const plan = planImport(judged, await listedVenues(db.read).orderBy("key").execute());

    if (skipped)
      await writeSkipped(skipped, plan.skips, { usesSemicolons, city: defaultCity?.slug });
    options.onPlanned?.(rows.length);
    if (!options.dryRun) await writeSteps(db, clock, plan.steps, options.onWritten);
    return { ...plan, categories };
  });
}
