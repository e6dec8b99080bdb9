import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { renameSync } from "node:fs";
import { request } from "node:http";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { startWorld, times } from "../support";
import { runPulse, servePulse, startPulse } from "../support/cli";
import { emptyDatabase, POSTGRES_URL } from "../support/databases";
import { clientAt } from "../support/http";

const PATIENTLY = { timeout: 60_000, interval: 20 };

async function served(venueCount) {
  const world = await startWorld();
  const [{ token }, venues] = [await world.visitor(), await world.addVenues(venueCount)];
  const server = await servePulse(world.env);
  return { world, venues, server, me: clientAt(server.origin, token), kept: world.as(token) };
}

test("every answered vote survives kill -9", async () => {
  const { venues, server, me, kept } = await served(280);
  const answered = [];
  await times(8, async () => {
    while (venues.length > 0) {
      const { body } = await me.vote(venues.pop()).catch(() => ({}));
      if (body && answered.push(body.vote.venue_id) === 100) server.child.kill("SIGKILL");
    }
  });
  await server.ended;
  const { votes, profile } = await kept.export();
  expect(answered.length).toBeLessThan(280);
  expect(votes.map((vote) => vote.venue_id)).toEqual(expect.arrayContaining(answered));
  expect(profile.points).toBe(votes.length);
});

test("SIGTERM lets a request that is under way finish, and the server ends cleanly", async () => {
  const { venues, server, me, kept } = await served(1);
  const headers = {
    authorization: `Bearer ${me.token}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const upload = request(`${server.origin}/votes`, { method: "PUT", headers });
  await once(upload, "continue");
  server.child.kill("SIGTERM");
  await vi.waitFor(() => expect(me.get("/health")).rejects.toThrow(), PATIENTLY);
  upload.end(JSON.stringify({ venue_id: venues[0].id, kind: "like" }));

  const [response] = await once(upload, "response");
  expect([response.resume().statusCode, (await server.ended).status]).toEqual([200, 0]);
  expect((await kept.export()).votes).toHaveLength(1);
});

test("a recompute killed while it holds the lock harms nothing and blocks nobody", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(6000);
  const people = await times(20, () => world.linked());
  await times(6000, (n) => people[n % 20].vote(venues[n]));
  const doomed = startPulse(["recompute"], world.env);
  const anyScore = world.db.read.selectFrom("pulse_scores").select("score").limit(1);
  await vi.waitUntil(() => anyScore.executeTakeFirst(), { ...PATIENTLY, interval: 1 });
  doomed.child.kill("SIGKILL");

  expect((await runPulse(["recompute"], world.env)).stdout).toBe("Recomputed.\n");
  const [{ generation }] = await world.rows("meta");
  const scores = await world.rows("pulse_scores");
  expect(scores.filter((score) => score.generation === generation)).toHaveLength(12000);
});

test("two servers that start together on an empty database migrate it once", async () => {
  const { env, remove } = await emptyDatabase();
  onTestFinished(remove);
  const servers = await times(2, () => servePulse(env));
  const [one, other] = await times(2, (n) => clientAt(servers[n].origin).get("/cities"));
  expect(one.body.cities).toHaveLength(5);
  expect(other.body).toEqual(one.body);
});

/** Each fault starts at once and gives the way to end it. */
async function fillDisk({ world, server }) {
  if (!POSTGRES_URL) {
    const limit = (size) =>
      execFileSync("prlimit", [`--pid=${server.child.pid}`, `--fsize=${size}:`]);
    limit(1);
    return () => limit("unlimited");
  }
  // The error that PostgreSQL gives for a full disk, since the tests' own server must not fill.
  await sql`
    create function fail() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger disk_full before insert on actions execute function fail()`.execute(
    world.db.read
  );
  return () => sql`drop trigger disk_full on actions`.execute(world.db.read);
}

test.skipIf(process.platform !== "linux")(
  "a full disk gives 503, and the server recovers",
  async () => {
    const setting = await served(1);
    const { me, venues } = setting;
    const action = { action_id: randomUUID() };
    const makeRoom = await fillDisk(setting);
    const refused = await me.vote(venues[0], "save", action);
    expect([refused.status, refused.body.reason]).toEqual([503, "unavailable"]);
    expect((await me.me()).points).toBe(0);
    await makeRoom();
    expect((await me.vote(venues[0], "save", action)).body.profile.points).toBe(2);
  }
);

/** A way to the database that can be cut: a relay for PostgreSQL, the file's place for SQLite. */
async function severable({ PULSE_DATA_DIR, DATABASE_URL }) {
  if (!DATABASE_URL) {
    const [file, away] = ["pulse.db", "away.db"].map((name) => join(PULSE_DATA_DIR, name));
    return { env: {}, cut: () => renameSync(file, away), mend: () => renameSync(away, file) };
  }
  const url = new URL(DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) sockets.add(socket.on("error", () => {}));
    near.pipe(far).pipe(near);
  });
  const mend = (port = Number(url.port)) => once(relay.listen(port, "127.0.0.1"), "listening");
  const cut = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  await mend(0);
  onTestFinished(cut);
  url.host = `127.0.0.1:${relay.address().port}`;
  return { env: { DATABASE_URL: url.href }, cut, mend };
}

test("a lost database gives 503, and the server recovers when it is back", async () => {
  const world = await startWorld();
  const way = await severable(world.env);
  const [me, venue] = [
    await (await startWorld({ beside: world, env: way.env })).visitor(),
    await world.addVenue(),
  ];
  way.cut();
  expect((await me.vote(venue)).status).toBe(503);
  expect((await me.get("/health")).status).toBe(503);
  await way.mend();
  expect((await me.vote(venue)).body.profile.points).toBe(1);
  expect((await me.get("/health")).status).toBe(200);
});
