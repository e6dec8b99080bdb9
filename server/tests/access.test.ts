import { randomUUID } from "node:crypto";
import { HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { buildApp } from "../src/http/app";
import { startWorld } from "./support";

const SIGNED_IN = ["a visitor", "a linked user", "a curator", "a reviewer"];
const LET_IN = {
  public: ["nobody", "an unknown token", ...SIGNED_IN],
  optional: ["nobody", ...SIGNED_IN],
  identity: SIGNED_IN,
  merging: SIGNED_IN,
  deleting: SIGNED_IN,
  curator: ["a curator"],
  reviewer: ["a reviewer"],
};

const CALLERS = {
  nobody: (world) => world.nobody,
  "an unknown token": (world) => world.as("not-a-token"),
  "a visitor": (world) => world.visitor(),
  "a linked user": (world) => world.linked(),
  "a curator": (world) => world.curator(),
  "a reviewer": (world) => world.reviewer(),
};

const ENDS_THE_SESSION = ["POST /auth/signout", "DELETE /me"];

const NEEDS_A_COOKIE = { "POST /auth/resume": 401 };

/** What operators and installed apps rely on. */
const PROMISED = {
  "GET /health": "public",
  "GET /openapi.json": "public",
  "POST /auth/anonymous": "public",
  "POST /auth/email/start": "public",
  "POST /auth/email/verify": "optional",
  "POST /auth/resume": "public",
  "POST /auth/merge": "merging",
  "POST /auth/signout": "identity",
  "DELETE /me": "deleting",
  "GET /me": "identity",
  "GET /me/export": "identity",
  "GET /cities": "public",
  "GET /categories": "public",
  "GET /districts": "public",
  "GET /venues": "identity",
  "GET /venues/search": "public",
  "GET /venues/{id}": "optional",
  "PUT /votes": "identity",
  "DELETE /votes/{venue_id}": "identity",
  "PUT /passes": "identity",
  "DELETE /passes/{venue_id}": "identity",
  "GET /duels/next": "identity",
  "POST /duels": "identity",
  "POST /checkins": "identity",
  "GET /top10": "public",
  "GET /saved": "identity",
  "DELETE /saved/{venue_id}": "identity",
  "GET /lists": "identity",
  "PUT /lists": "identity",
  "POST /lists/{id}/share": "identity",
  "DELETE /lists/{id}/share": "identity",
  "GET /shared/{token}": "public",
  "GET /curator-lists": "public",
  "PUT /curator-lists/{id}": "curator",
  "POST /suggestions": "identity",
  "POST /reports": "identity",
  "GET /review/reports": "reviewer",
  "GET /privacy": "public",
  "GET /terms": "public",
  "GET /delete-account": "public",
  "GET /route": "identity",
  "POST /events": "public",
  "PUT /review/curators": "reviewer",
};

async function routesOf(world) {
  const { paths } = (await world.nobody.get("/openapi.json")).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      isReview: path.startsWith("/review"),
      access: operation["x-access"],
      call: (client) => client.call(method.toUpperCase(), path.replace(/{\w+}/g, randomUUID())),
    }))
  );
}

/** A request that is let in may still be refused for its empty body or its made-up id. */
const outcomeOf = ({ status }) => ([401, 403].includes(status) || status >= 500 ? status : "in");

test.each(Object.keys(CALLERS))("%s gets in only where a route's rule allows", async (who) => {
  const world = await startWorld();
  const [outcomes, expected] = [{}, {}];
  let caller = await CALLERS[who](world);
  for (const { name, access, call } of await routesOf(world)) {
    expect(Object.keys(LET_IN), name).toContain(access);
    outcomes[name] = outcomeOf(await call(caller));
    if (ENDS_THE_SESSION.includes(name)) caller = await CALLERS[who](world);
    expected[name] = LET_IN[access].includes(who) ? "in" : SIGNED_IN.includes(who) ? 403 : 401;
  }
  expect(outcomes).toEqual({ ...expected, ...NEEDS_A_COOKIE });
});

test("the promised routes have their rules, and /review is for reviewers", async () => {
  const routes = await routesOf(await startWorld());
  const rules = Object.fromEntries(routes.map(({ name, access }) => [name, access]));
  expect(rules).toMatchObject(PROMISED);
  expect(routes.filter(({ isReview, access }) => isReview !== (access === "reviewer"))).toEqual([]);
});

test("a reviewer's sign-in opens /review for 12 hours, and the app for good", async () => {
  const world = await startWorld();
  const reviewer = await world.reviewer();
  const routes = (await routesOf(world)).filter(({ isReview }) => isReview);
  world.clock.advance(12 * HOUR);
  for (const { name, call } of routes) expect(outcomeOf(await call(reviewer)), name).toBe("in");

  world.clock.advance(1);
  for (const { name, call } of routes) {
    const { status, body } = await call(reviewer);
    expect([status, body.reason], name).toEqual([401, "sign_in_again"]);
  }
  expect((await reviewer.get("/me")).status).toBe(200);
});

test("a route without a rule cannot be added", async () => {
  const app = await buildApp((await startWorld()).ctx);
  expect(() => app.get("/forgotten", () => "open")).toThrow("names no access rule");
  await app.close();
});
