import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

/** Set by `npm run test:postgres`. Every test then gets a database of its own on that server. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty database, and the way to remove it. */
export async function emptyDatabase({ embedded = !POSTGRES_URL } = {}) {
  const folder = mkdtempSync(join(tmpdir(), "pulse-test-"));
  const name = `pulse_${randomUUID().replaceAll("-", "")}`;
  const env = { PULSE_DATA_DIR: folder, DATABASE_URL: "" };
  if (!embedded) {
    await administer(`create database ${name}`);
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
