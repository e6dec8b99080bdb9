import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import pg from "pg";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { inChunks } from "../../src/infrastructure/collections";
import { lockUser } from "../../src/services/accounts/users";
import { outcome, profileRow } from "../accounts/support";
import { startWorld, times } from "../support";
import { POSTGRES_URL } from "../support/databases";

/** A way to the database that can be made to hang: a relay for PostgreSQL, a lock for SQLite. */
async function stoppable({ PULSE_DATA_DIR, DATABASE_URL }) {
  if (!DATABASE_URL) {
    const file = new Sqlite(join(PULSE_DATA_DIR, "pulse.db"));
    onTestFinished(() => file.close());
    return { env: {}, stop: () => file.exec("begin immediate"), go: () => file.exec("rollback") };
  }
  const url = new URL(DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const towardsDatabase = new Set();
  let isStopped = false;
  const relay = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) socket.on("error", () => {});
    near.pipe(far).pipe(near);
    towardsDatabase.add(far);
    if (isStopped) far.cork();
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  const set = (stopped) => {
    isStopped = stopped;
    for (const socket of towardsDatabase) socket[stopped ? "cork" : "uncork"]();
  };
  return { env: { DATABASE_URL: url.href }, stop: () => set(true), go: () => set(false) };
}

test("while the database hangs, each request gets 503 by its own deadline", async () => {
  const world = await startWorld();
  const way = await stoppable(world.env);
  const server = await startWorld({ beside: world, env: { ...way.env, ANSWER_SECONDS: "1" } });
  const venue = await world.addVenue();
  const people = (await times(30, () => world.visitor())).map(({ token }) => server.as(token));

  way.stop();
  // Waits that added up, one behind the other, would outlast this test.
  const answers = await times(300, (n) => {
    const person = people[n % 30];
    return [() => person.vote(venue), () => person.checkIn(venue), () => person.get("/health")][
      Math.floor(n / 100)
    ]();
  });
  way.go();
  expect(new Set(answers.map(outcome))).toEqual(new Set(["503 unavailable"]));
  await vi.waitFor(async () => expect((await people[0].vote(venue)).status).toBe(200), 60_000);
});

describe.runIf(POSTGRES_URL)("on PostgreSQL", () => {
  test("a user whose row is held waits alone, however often they retry", async () => {
    const world = await startWorld();
    const [stuck, other, venue] = [
      await world.visitor(),
      await world.visitor(),
      await world.addVenue(),
    ];
    const holder = new pg.Client(world.env.DATABASE_URL).on("error", () => {});
    await holder.connect();
    await holder.query(`begin; select from profiles where user_id = '${stuck.id}' for update`);

    let answered = 0;
    const retries = times(40, (n) =>
      (n % 2 ? stuck.vote(venue) : stuck.delete(`/votes/${venue.id}`)).finally(() => answered++)
    );
    for (const kind of ["like", "skip", "save"]) {
      expect((await other.vote(venue, kind)).status).toBe(200);
      expect((await other.get("/venues", { city: "izmir" })).status).toBe(200);
    }
    expect([(await other.checkIn(venue)).status, answered]).toEqual([200, 0]);
    await holder.end();
    expect(new Set((await retries).map(outcome))).toEqual(new Set(["200 ok"]));
  });

  test("a server that freezes in a transaction loses its locks, and its write", async () => {
    const world = await startWorld();
    const healthy = await startWorld({ beside: world });
    const [user, venue] = [await world.visitor(), await world.addVenue()];
    const { key } = await profileRow(world, user);
    const frozen = world.db.write(async (tx) => {
      await lockUser(tx, key);
      await sql`update profiles set points = 1000`.execute(tx);
      expect((await healthy.as(user.token).vote(venue)).status).toBe(200);
    });
    await expect(frozen).rejects.toThrow("unavailable");
    expect((await user.me()).points).toBe(1);
  });

  test("named locks exclude each other, in any number", async () => {
    const { db } = await startWorld();
    const names = Array.from({ length: 40_000 }, (_, n) => `name ${n}`);
    await db.write(async (tx) => {
      await db.lock(tx, names);
      await db.lock(tx, [names[0]]);
      await expect(db.writeUnlessLocked((other) => db.lock(other, [names[7]]))).rejects.toThrow();
      await db.writeUnlessLocked((other) => db.lock(other, ["another name"]));
    });
    await db.writeUnlessLocked((tx) => db.lock(tx, [names[7]]));
  });

  test("ten guests each sync lists of 2,000 venues at once", async () => {
    const world = await startWorld();
    const ids = (await world.addVenues(2000)).map(({ id }) => id);
    const answers = await times(10, async (n) => {
      const guest = await world.visitor({ from: `203.0.113.${n}` });
      const lists = [...inChunks(ids, 200)].map((venue_ids, position) => ({
        id: randomUUID(),
        title: "All",
        position,
        venue_ids,
        updated_at: "2027-03-01T09:00:00Z",
      }));
      return guest.put("/lists", { lists });
    });
    expect(answers.map(({ status }) => status)).toEqual(Array(10).fill(200));
  });
});
