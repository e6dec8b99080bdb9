import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import { connect } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { gunzipSync } from "node:zlib";
import { expect, onTestFinished, test, vi } from "vitest";
import { buildApp } from "../../src/http/app";
import { startWorld, times } from "../support";
import { servePulse } from "../support/cli";
import { clientOf } from "../support/client";
import { clientAt } from "../support/http";

const MEGABYTE = 2 ** 20;

/** Sends `text`, and never reads. */
async function deafClient(origin, text = "") {
  const socket = connect(new URL(origin).port, "127.0.0.1").on("error", () => {});
  onTestFinished(() => socket.destroy());
  await once(socket.pause(), "connect");
  socket.write(text);
  return socket;
}

const asking = (path, token) =>
  `GET ${path} HTTP/1.1\r\nhost: pulse\r\nauthorization: Bearer ${token}\r\n\r\n`;

/** The real HTTP layer around one route of the test's own. */
async function appWith(world, handler) {
  const app = await buildApp(world.ctx);
  app.get("/mine", { config: { access: "optional" } }, handler);
  onTestFinished(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  return app;
}

test.each([
  ["on many connections", 20, 1],
  ["down one connection", 1, 20],
])("who asks for large answers %s and reads none is cut off, alone", async (_, sockets, each) => {
  const world = await startWorld();
  const [greedy, slow] = [await world.visitor(), await world.visitor()];
  const [answer, asked] = [Buffer.alloc(16 * MEGABYTE), []];
  const app = await appWith(world, async (request) => (asked.push(request.raw.socket), answer));
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });

  const headers = { authorization: `Bearer ${slow.token}` };
  const unhurried = await fetch(`${origin}/mine`, { headers });
  await times(sockets, () => deafClient(origin, asking("/mine", greedy.token).repeat(each)));
  await vi.waitFor(() => {
    expect(asked.length).toBeGreaterThan(Math.max(sockets, 4));
    expect(asked.filter((socket) => !socket.destroyed).length).toBeLessThanOrEqual(4);
  }, 60_000);
  expect((await unhurried.arrayBuffer()).byteLength).toBe(answer.length);
});

test("a client's requests to a route wait for its own, and for nobody else's", async () => {
  const world = await startWorld();
  const [eager, other] = [await world.visitor(), await world.visitor()];
  const [gate, started] = [new EventEmitter().setMaxListeners(0), []];
  const opened = once(gate, "open");
  const app = await appWith(world, async ({ query }) => {
    if (query.who) await (started.push(query.who), opened);
    return "done";
  });
  const [user, stranger] = [clientOf(app, eager), clientOf(app, { from: "203.0.113.7" })];
  const waiting = Promise.all([
    times(30, () => user.get("/mine", { who: "user" })),
    times(30, () => stranger.get("/mine", { who: "network" })),
  ]);
  await vi.waitUntil(() => started.length >= 17, 60_000);
  expect((await clientOf(app, other).get("/mine")).body).toBe("done");
  expect((await user.get("/me")).status).toBe(200);
  expect(started.toSorted()).toEqual([...Array(16).fill("network"), "user"]);
  gate.emit("open");
  expect((await waiting).flat().filter(({ status }) => status !== 200)).toEqual([]);
});

test("large answers go compressed to clients that accept it, and small ones never", async () => {
  const world = await startWorld();
  const me = await world.visitor();
  await world.addVenues(20);
  const get = (url, encoding) =>
    world.app.inject({
      url,
      headers: { authorization: `Bearer ${me.token}`, "accept-encoding": encoding },
    });
  for (const url of ["/venues/search?city=izmir", "/venues?city=izmir"]) {
    const { headers, rawPayload } = await get(url, "br, gzip");
    expect(headers).toMatchObject({ "content-encoding": "gzip", vary: "accept-encoding" });
    expect(JSON.parse(gunzipSync(rawPayload)).venues).toHaveLength(20);
    for (const encoding of ["", "identity", "gzip;q=0"]) {
      expect((await get(url, encoding)).json().venues).toHaveLength(20);
    }
  }
  expect((await get("/me", "gzip")).json().user_id).toBe(me.id);
});

test("a slow upload is not taken for a slow server", async () => {
  const world = await startWorld({ env: { ANSWER_SECONDS: "1" } });
  const head = "PUT /lists HTTP/1.1\r\nhost: pulse\r\ncontent-type: application/json\r\n";
  const { token } = await world.linked();
  const socket = await deafClient(
    await world.listen(),
    `${head}authorization: Bearer ${token}\r\ncontent-length: 2\r\n\r\n{`
  );
  await sleep(1500);
  socket.write("}");
  expect(`${await once(socket.resume(), "data")}`).toMatch(/^HTTP\/1.1 400/);
});

test("SIGTERM ends a server whose clients are silent or stop in mid-request", async () => {
  const { env } = await startWorld();
  const server = await servePulse({ ...env, ANSWER_SECONDS: "1" });
  await deafClient(server.origin);
  await deafClient(
    server.origin,
    "POST /events HTTP/1.1\r\nhost: pulse\r\ncontent-length: 9\r\ncontent-type: application/json\r\n\r\n{"
  );
  await clientAt(server.origin).get("/cities");
  server.child.kill("SIGTERM");
  expect((await server.ended).status).toBe(0);
});

test("a user's walks wait for a slow router side by side", async () => {
  const asked = [];
  const router = createServer(
    (_, answer) => asked.push(answer) === 3 && asked.map((one) => one.end())
  );
  await once(router.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => router.close());
  const env = { ROUTER_URL: `http://127.0.0.1:${router.address().port}`, ANSWER_SECONDS: "9" };
  const me = await (await startWorld({ env })).visitor();
  const walks = await times(3, (n) => me.get("/route", { stops: `38.4,27.1;38.41,27.1${n}` }));
  expect(walks.map(({ status }) => status)).toEqual([200, 200, 200]);
});
