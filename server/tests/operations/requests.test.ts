import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { addList, suggest } from "../accounts/support";
import { startWorld } from "../support";
import { emptyDatabase } from "../support/databases";

const JSON_BODY = { headers: { "content-type": "application/json" } };

test("a new database has the five cities and eighteen categories, and no venue", async () => {
  const world = await startWorld();
  const { body, headers } = await world.nobody.get("/cities");
  expect(body.cities.map(({ slug }) => slug).join()).toBe("istanbul,ankara,izmir,alacati,bodrum");
  expect(body).toMatchObject({ is_sample: false, database_id: headers["pulse-database"] });
  const { categories } = (await world.nobody.get("/categories")).body;
  expect(categories.map((category) => category.venue_count)).toEqual(Array(18).fill(0));
  expect(await world.top10()).toMatchObject({ computed_at: null, entries: [], contenders: [] });
});

test("no table has a column for payment or promotion", async () => {
  const world = await startWorld();
  const tables = await world.db.read.introspection.getTables();
  const columns = tables.flatMap((table) => table.columns.map(({ name }) => name));
  expect(columns).toContain("weight");
  expect(columns.filter((name) => /paid|pay|price|sponsor|promot|boost/.test(name))).toEqual([]);
});

test("bad requests get a 4xx with a stable reason, and change nothing", async () => {
  const world = await startWorld();
  const [me, venue] = [await world.visitor(), await world.addVenue()];
  const top = { city: "izmir", category: "cafe", view: "trend" };
  const elsewhere = { headers: { "pulse-database": randomUUID() } };
  const cases = [
    [world.nobody.put("/votes", "{broken", JSON_BODY), 401, "unauthorized"],
    [world.as("revoked").get("/me"), 401, "unauthorized"],
    [me.put("/votes", "{broken", JSON_BODY), 400, "invalid_request"],
    [me.put("/votes", "[".repeat(30_000) + "]".repeat(30_000), JSON_BODY), 400, "invalid_request"],
    [me.put("/votes"), 400, "invalid_request"],
    [me.vote(venue, "love"), 400, "invalid_request"],
    [me.vote(venue, "like", { acted_at: "yesterday" }), 400, "invalid_request"],
    [me.vote(venue, "like", { padding: "x".repeat(64 * 1024) }), 413, "too_large"],
    [
      me.put("/votes", "a", { headers: { "content-type": "text/xml" } }),
      415,
      "unsupported_media_type",
    ],
    [me.put("/votes", { venue_id: venue.id, kind: "like" }, elsewhere), 409, "other_database"],
    [me.checkIn(venue, { lat: 91 }), 400, "invalid_request"],
    [me.get("/top10", { ...top, view: "best" }), 400, "invalid_request"],
    [me.get("/top10", { ...top, city: "paris" }), 404, "unknown_city"],
    [me.get("/top10", { ...top, category: "sushi" }), 404, "unknown_category"],
    [me.get("/venues/search", { city: "izmir", q: "a\0" }), 400, "invalid_request"],
    [me.get("/venues/%E0%A4%A"), 400, "invalid_request"],
    [me.get("/nowhere"), 404, "not_found"],
  ];
  for (const [answer, status, reason] of cases) {
    expect(await answer).toMatchObject({ status, body: { reason, message: expect.any(String) } });
  }
  expect((await me.vote(venue, "love")).body.message).toMatch(/^kind: /);
  expect(await world.rows("votes")).toEqual([]);
});

test("a body of countless bad values is refused before each is judged", async () => {
  const me = await (await startWorld()).visitor();
  const refusalOf = async (count) =>
    (await me.put("/passes", { venue_ids: Array(count).fill(0) })).body.message;
  expect(await refusalOf(7998)).toMatch(/^venue_ids/);
  expect(await refusalOf(7999)).toBe("body: must hold at most 8000 values");
});

test("a title of endless accents, or of nothing visible, is refused", async () => {
  const world = await startWorld();
  const me = await world.visitor();
  for (const title of [`a${"\u0301\u0323".repeat(65_000)}`, "\u200B\u3164"]) {
    await addList(world, me, title);
    expect((await suggest(me, title.slice(0, 30_000))).body.field).toBe("name");
  }
  expect(await world.rows("user_lists")).toEqual([]);
});

test.each(["application/json", "application/x-www-form-urlencoded"])(
  "a request without a body may still say %s",
  async (type) => {
    const world = await startWorld();
    const origin = await world.listen();
    const call = async (person, method, path) => {
      const headers = { authorization: `Bearer ${person.token}`, "content-type": type };
      return (await fetch(origin + path, { method, headers })).status;
    };
    const [me, reviewer, venue] = [
      await world.visitor(),
      await world.reviewer(),
      await world.addVenue(),
    ];
    expect(await call(me, "PUT", "/votes")).toBe(400);
    expect(await call(me, "DELETE", `/votes/${venue.id}`)).toBe(200);
    expect(await call(me, "DELETE", "/me")).toBe(200);
    expect(await call(reviewer, "POST", "/review/categories/pide/retire")).toBe(200);
    expect(await call(reviewer, "POST", "/auth/signout")).toBe(200);
  }
);

test("a blank query parameter counts as left out", async () => {
  const world = await startWorld();
  await world.addVenues(2);
  const search = (query) => world.nobody.get("/venues/search", query);
  const blanks = { q: "", category: "", limit: "", cursor: "" };
  expect((await search({ ...blanks, city: "izmir" })).body.venues).toHaveLength(2);
  expect((await search({ ...blanks, city: "" })).body.message).toMatch(/^city: /);
});

test("no value in any field of a write makes the server fail", async () => {
  const world = await startWorld();
  const [me, venue] = [await world.visitor(), await world.addVenue()];
  const sound = { venue_id: venue.id, kind: "like", lat: venue.lat, lng: venue.lng, accuracy_m: 5 };
  const field = fc.constantFrom(...Object.keys(sound), "action_id", "acted_at", "install_id");
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom("\0", "0000-01-01T00:00:00Z", 1e308));
  const route = fc.constantFrom(
    "PUT /votes",
    "POST /checkins",
    "POST /duels",
    "POST /auth/anonymous"
  );
  await fc.assert(
    fc.asyncProperty(route, field, value, async (target, name, given) => {
      const { status } = await me.call(...target.split(" "), { ...sound, [name]: given });
      expect(status).toBeLessThan(500);
    }),
    { seed: 3, numRuns: 300 }
  );
});

test("answers carry security headers and the server's time, and logs no token or URL", async () => {
  const world = await startWorld();
  const me = await world.visitor();
  const { headers } = await me.get("/venues/search", { city: "izmir", q: "secret place" });
  expect(headers).toMatchObject({
    "x-content-type-options": "nosniff",
    "content-security-policy": expect.stringContaining("default-src 'none'"),
    date: new Date(world.clock.now()).toUTCString(),
  });
  expect(JSON.parse(world.logs.at(-1))).toMatchObject({ route: "/venues/search", status: 200 });
  const stored = JSON.stringify([world.logs, await world.rows("sessions")]);
  for (const secret of [me.token, "secret", "127.0.0.1"]) expect(stored).not.toContain(secret);
});

test("the web app is served under /app/, and nothing beside it", async () => {
  const { env, remove } = await emptyDatabase({ embedded: true });
  onTestFinished(remove);
  const webDir = join(env.PULSE_DATA_DIR, "web");
  mkdirSync(webDir);
  writeFileSync(join(webDir, "index.html"), "<p>app</p>");
  writeFileSync(join(env.PULSE_DATA_DIR, "private.txt"), "private");
  const { nobody } = await startWorld({ webDir });
  expect((await nobody.get("/")).headers.location).toBe("/app/");
  const page = await nobody.get("/app/venue/42");
  expect(page.body).toBe("<p>app</p>");
  expect(page.headers["content-security-policy"]).toContain("script-src 'self'");
  for (const path of ["/app/missing.js", "/app/..%2fprivate.txt"]) {
    expect([403, 404]).toContain((await nobody.get(path)).status);
  }
});
