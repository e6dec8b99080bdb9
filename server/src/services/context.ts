import type { Clock } from "../infrastructure/clock";
import type { Database } from "../infrastructure/database/database";
import type { Log } from "../infrastructure/log";
import type { Settings } from "../infrastructure/settings";
import { GuideCache } from "./guide/guide-cache";

export interface Surroundings {
  db: Database;
  clock: Clock;
  settings: Settings;
  log: Log;
  isSample: boolean;
}

/** What every service is given. */
export interface Context extends Surroundings {
  databaseId: string;
  /** The key of every keyed hash; the same on all servers of one database. */
  secret: string;
  guide: GuideCache;
}

export async function createContext(surroundings: Surroundings): Promise<Context> {
  const { db, log } = surroundings;
  const meta = await db.read.selectFrom("meta").selectAll().executeTakeFirstOrThrow();
  return {
    ...surroundings,
    databaseId: meta.database_id,
    secret: meta.secret,
    guide: new GuideCache(db, log),
  };
}

/** State that a service keeps between calls, made once for each context. */
export function perContext<T>(create: (ctx: Context) => T): (ctx: Context) => T {
  const made = new WeakMap<Context, T>();
  return (ctx) => {
    if (!made.has(ctx)) made.set(ctx, create(ctx));
    return made.get(ctx)!;
  };
}
