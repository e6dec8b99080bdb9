import { Migrator, type Migration } from "kysely";
import type { Database, Engine, Queries } from "./database";
import { extendAccounts } from "./migrations/accounts";
import { addDeckTables } from "./migrations/deck";
import { createFirstRelease } from "./migrations/first-release";
import { reviseDeck } from "./migrations/guesses";
import { widenHolds } from "./migrations/holds";
import { reviseAccounts } from "./migrations/mailboxes";
import { addMoreCategories } from "./migrations/more-categories";
import { addReports } from "./migrations/reports";
import { bookmarkListedVenues } from "./migrations/saved-lists";
import { reviseScores } from "./migrations/skips";
import { rememberTakeDowns } from "./migrations/take-downs";
import { addVenueDetails } from "./migrations/venue-details";
import { addVenueSources } from "./migrations/venue-sources";
import { dateHoldsAndBlocks } from "./migrations/verdicts";

export const MIGRATION_TABLE = "kysely_migration";

/** In order. A released migration is never edited: a change is a new entry. */
const MIGRATIONS: Record<string, (db: Queries, engine: Engine) => Promise<void>> = {
  "0001-first-release": createFirstRelease,
  "0002-saved-lists": bookmarkListedVenues,
  "0003-venue-details": addVenueDetails,
  "0004-more-categories": addMoreCategories,
  "0005-deck": addDeckTables,
  "0006-holds": widenHolds,
  "0007-reports": addReports,
  "0008-accounts": extendAccounts,
  "0009-guesses": reviseDeck,
  "0010-venue-sources": addVenueSources,
  "0011-mailboxes": reviseAccounts,
  "0012-take-downs": rememberTakeDowns,
  "0013-verdicts": dateHoldsAndBlocks,
  "0014-skips": reviseScores,
};

async function appliedMigrations(db: Queries): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === MIGRATION_TABLE)) return [];
  const rows = await db
    .withTables<{ [MIGRATION_TABLE]: { name: string } }>()
    .selectFrom(MIGRATION_TABLE)
    .select("name")
    .execute();
  return rows.map((row) => row.name);
}

export async function migrate(db: Database): Promise<void> {
  const applied = await appliedMigrations(db.read);
  const unknown = applied.find((name) => !(name in MIGRATIONS));
  if (unknown) {
    throw new Error(
      `This database comes from a newer release (migration ${unknown}). Upgrade Pulse to open it.`
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return;

  const migrations = Object.entries(MIGRATIONS).map(([name, up]): [string, Migration] => [
    name,
    { up: (tx) => up(tx, db.engine) },
  ]);
  const migrator = new Migrator({
    db: db.writer,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  });
  const { error } = await db.exclusively("migrate", () => migrator.migrateToLatest());
  if (error) throw error;
}
