import { randomUUID } from "node:crypto";
import type { Clock } from "../infrastructure/clock";
import { insertRows } from "../infrastructure/database/bulk";
import type { Database, Queries } from "../infrastructure/database/database";
import { given } from "../infrastructure/database/values";
import { askForRecompute } from "../services/ranking/recompute";
import { writeVenuesInBatches } from "./batches";
import { mayHide, type Closing } from "./closings";
import { ImportError } from "./import-error";
import { succeededKeys, type Step } from "./plan";
import { asVenue, IMPORTED_COLUMNS, revised, type StoredVenue } from "./revise";
import { vacate } from "./successors";

const VENUES_PER_READ = 2000;

const storedVenues = (db: Queries) =>
  db.selectFrom("venues").select(["key", "status", "merged_into", ...IMPORTED_COLUMNS]);

/** In pages, and copied, since V8 keeps the driver's rows of so many columns in several times the space. */
export async function readAllVenues(db: Queries): Promise<StoredVenue[]> {
  const venues: StoredVenue[] = [];
  for (;;) {
    const later = storedVenues(db).where("key", ">", venues.at(-1)?.key ?? 0);
    const page = await later.orderBy("key").limit(VENUES_PER_READ).execute();
    if (page.length === 0) return venues;
    for (const row of page) venues.push({ ...row });
  }
}

async function add(tx: Queries, steps: Step[], revision: number, now: number): Promise<void> {
  if (steps.length === 0) return;
  const rows = steps.map(({ candidate, categoryKey }) => ({
    id: randomUUID(),
    revision,
    created_at: now,
    ...asVenue(candidate, categoryKey),
  }));
  await insertRows(tx, "venues", rows);
}

/** The plan is older than this transaction, and a retired category's venues are in no deck. */
async function refuseRetired(tx: Queries, steps: readonly Step[]): Promise<void> {
  const retired = await tx
    .selectFrom("categories")
    .select(["key", "slug"])
    .where("retired", "=", 1)
    .execute();
  const needed = retired.find(({ key }) => steps.some((step) => step.categoryKey === key));
  if (needed)
    throw new ImportError(
      `the category ${needed.slug} was retired during the import; run it again`
    );
}

type Update = Omit<StoredVenue, "status" | "merged_into">;

const COLUMN_TYPES = {
  key: "bigint",
  city_key: "bigint",
  category_key: "bigint",
  name: "text",
  district: "text",
  lat: "double precision",
  lng: "double precision",
  photo_urls: "text",
  address: "text",
  neighbourhood: "text",
  branch: "text",
  opening_hours: "text",
  website: "text",
  tags: "text",
  source_id: "text",
  source_name: "text",
  from_osm: "bigint",
  from_overture: "bigint",
  from_foursquare: "bigint",
  edited: "text",
} as const satisfies Record<keyof Update, string>;

/** Reads the venues again, since a reviewer may have edited one after the plan was made. */
async function update(tx: Queries, steps: Step[], revision: number): Promise<void> {
  if (steps.length === 0) return;
  await vacate(tx, succeededKeys(steps.map(({ match }) => match)));
  const byKey = new Map(steps.map((step) => [step.match!.venue.key, step]));
  const venues = await storedVenues(tx)
    .where("key", "in", [...byKey.keys()])
    .execute();
  const rows = venues.flatMap((venue) => {
    const { match, candidate } = byKey.get(venue.key)!;
    return revised({ venue, kind: match!.kind }, candidate) ?? [];
  });
  if (rows.length === 0) return;
  await tx
    .updateTable("venues")
    .from(given<Update>(COLUMN_TYPES, rows))
    .set((eb) => ({
      ...Object.fromEntries(IMPORTED_COLUMNS.map((name) => [name, eb.ref(`given.${name}`)])),
      revision,
    }))
    .whereRef("venues.key", "=", "given.key")
    .execute();
}

export async function writeSteps(
  db: Database,
  clock: Clock,
  steps: readonly Step[],
  onProgress?: (done: number, total: number) => void
): Promise<void> {
  const changes = steps.filter(({ outcome }) => outcome !== "unchanged");
  const write = async (tx: Queries, batch: Step[], revision: number): Promise<void> => {
    await refuseRetired(tx, batch);
    const having = (wanted: Step["outcome"]) => batch.filter(({ outcome }) => outcome === wanted);
    await add(tx, having("added"), revision, clock.now());
    await update(tx, having("updated"), revision);
    if (batch.some((step) => step.formerCategoryKey !== undefined)) await askForRecompute(tx);
  };
  await writeVenuesInBatches(db, changes, write, onProgress);
}

export async function hideClosed(db: Database, closings: readonly Closing[]): Promise<void> {
  await writeVenuesInBatches(db, closings, async (tx, batch, revision) => {
    const planned = batch.map(({ venue }) => venue.key);
    const venues = await storedVenues(tx).where("key", "in", planned).execute();
    const keys = venues.filter(mayHide).map(({ key }) => key);
    if (keys.length === 0) return;
    await tx
      .updateTable("venues")
      .set({ status: "hidden", revision })
      .where("key", "in", keys)
      .execute();
  });
}
