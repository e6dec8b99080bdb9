import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { openDatabase } from "../../src/infrastructure/database/open";
import { readSettings } from "../../src/infrastructure/settings";

/** Set by `npm run test:postgres`. Every test then gets a database of its own on that server. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

type Env = Record<"PULSE_DATA_DIR" | "DATABASE_URL", string>;
interface Made {
  env: Env;
  remove: () => Promise<void>;
}

/** The settings of an empty database or of a copy of `like`, and the way to remove it. */
export async function emptyDatabase({ embedded = !POSTGRES_URL } = {}, like?: Env): Promise<Made> {
  const folder = mkdtempSync(join(tmpdir(), "pulse-test-"));
  const name = `pulse_${randomUUID().replaceAll("-", "")}`;
  const env = { PULSE_DATA_DIR: folder, DATABASE_URL: "" };
  if (like) cpSync(like.PULSE_DATA_DIR, folder, { recursive: true });
  if (!embedded) {
    const template = like ? `template ${new URL(like.DATABASE_URL).pathname.slice(1)}` : "";
    await administer(`create database ${name} ${template}`);
    env.DATABASE_URL = Object.assign(new URL(POSTGRES_URL!), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      if (!embedded) await administer(`drop database ${name} with (force)`);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Migrating takes longer than most tests do, so it is done once, and they get copies. */
export async function makeTemplate(): Promise<Made["remove"]> {
  const { env, remove } = await emptyDatabase();
  await (await openDatabase(readSettings(env), false)).close();
  process.env.TEST_TEMPLATE = JSON.stringify(env);
  return remove;
}

export const migratedDatabase = (): Promise<Made> =>
  emptyDatabase({}, JSON.parse(process.env.TEST_TEMPLATE ?? "null") as Env);
