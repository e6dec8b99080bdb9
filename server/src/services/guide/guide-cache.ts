import { setImmediate as letOthersRun, setTimeout as sleep } from "node:timers/promises";
import type { CompiledQuery } from "kysely";
import { batched } from "../../infrastructure/batching";
import type { Database, Queries } from "../../infrastructure/database/database";
import type { Log } from "../../infrastructure/log";
import { Guide } from "./guide";
import { Catalogue, readDirectory } from "./catalogue";
import { NO_SCORES, readScores } from "./scores";

const VENUES_PER_PAGE = 500;

/** The ranking of more venues than this loads behind the requests, which meanwhile see the old one. */
const VENUES_WORTH_WAITING_FOR = 5000;

/** But no request sees a ranking that may have been replaced for longer than this. */
const LONGEST_STALE = 1500;

/**
 * Keeps the guide in memory and asks the database, once for all requests that wait, whether it has
 * changed. So a command or another server needs no way to tell this one.
 */
export class GuideCache {
  private readonly db: Database;
  private readonly log: Log;
  private readonly versions: CompiledQuery<{ catalogue_revision: number; generation: number }>;
  private catalogue = new Catalogue();
  private guide = new Guide(this.catalogue, NO_SCORES);
  private revision = -1;
  private editions = 0;
  private loadingScores: Promise<void> | undefined;
  /** When the ranking held was last known to be the latest, on a steady clock. */
  private freshAt = -Infinity;

  constructor(db: Database, log: Log) {
    this.db = db;
    this.log = log;
    this.versions = db.read
      .selectFrom("meta")
      .select(["catalogue_revision", "generation"])
      .compile();
  }

  /** Call before a transaction, not inside one. */
  current(): Promise<Guide> {
    return this.check(true);
  }

  /** Like `current`, but waits for a new ranking however long it takes to load. */
  async settled(): Promise<Guide> {
    await this.loadingScores;
    await this.current();
    await this.loadingScores;
    return this.guide;
  }

  /** Waits for a ranking that is loading behind the requests, before the database is closed. */
  async loaded(): Promise<void> {
    await this.loadingScores;
  }

  private readonly check = batched(async (callers: readonly true[]) => {
    const askedAt = performance.now();
    const { rows } = await this.db.read.executeQuery(this.versions);
    const { catalogue_revision, generation } = rows[0]!;
    if (catalogue_revision < this.revision) this.forget();
    if (catalogue_revision !== this.revision)
      await this.loadCatalogue(this.db.read, catalogue_revision);
    if (generation === this.guide.scores.generation) this.freshAt = askedAt;
    else await this.catchUpWith(generation);
    return callers.map(() => this.guide);
  });

  private get mayServeOldScores(): boolean {
    return (
      this.catalogue.size > VENUES_WORTH_WAITING_FOR &&
      performance.now() - this.freshAt < LONGEST_STALE
    );
  }

  private async catchUpWith(generation: number): Promise<void> {
    // A load that is under way may be of an earlier generation.
    if (!this.mayServeOldScores) await this.loadingScores;
    if (generation === this.guide.scores.generation) return;
    this.loadingScores ??= this.loadScores().finally(() => (this.loadingScores = undefined));
    if (!this.mayServeOldScores) await this.loadingScores;
  }

  /** The database has gone back in time: a restored backup, or a standby that took over. */
  private forget(): void {
    this.catalogue = new Catalogue();
    this.guide = new Guide(this.catalogue, NO_SCORES);
    this.revision = -1;
  }

  private async loadScores(): Promise<void> {
    const startedAt = performance.now();
    const rest = () => (this.mayServeOldScores ? sleep(1) : letOthersRun());
    try {
      const scores = await this.db.snapshot((tx) => readScores(tx, rest));
      this.guide = new Guide(this.catalogue, scores);
      this.freshAt = startedAt;
    } catch (err) {
      this.log.error({ err }, "could not load the new ranking");
    }
  }

  /** Rows written after `revision` wait for the next check, which also reads their city and category. */
  private async loadCatalogue(db: Queries, revision: number): Promise<void> {
    const catalogue = Object.assign(this.catalogue, await readDirectory(db));
    let after = { revision: this.revision + 1, key: 0 };
    for (;;) {
      const page = await db
        .selectFrom("venues")
        .selectAll()
        .where((eb) => eb(eb.refTuple("revision", "key"), ">", eb.tuple(after.revision, after.key)))
        .where("revision", "<=", revision)
        .orderBy("revision")
        .orderBy("key")
        .limit(VENUES_PER_PAGE)
        .execute();
      for (const row of page) catalogue.put(row);
      if (page.length < VENUES_PER_PAGE) break;
      after = page.at(-1)!;
      await letOthersRun();
    }
    this.revision = revision;
    catalogue.edition = ++this.editions;
  }
}
