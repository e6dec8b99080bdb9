import { randomUUID } from "node:crypto";
import { DATABASE_HEADER } from "@pulse/domain/schemas/headers";
import { CATEGORIES, CITIES, someVenues } from "../fixtures";
import { accountRoutes } from "./accounts";
import { catalogueRoutes } from "./catalogue";
import { listRoutes } from "./lists";
import { passRoutes } from "./passes";
import { profileOf, Refused } from "./state";
import { votingRoutes } from "./voting";

export { open, profileOf, Refused } from "./state";

function findRoute(routes, method, path) {
  const called = `${method} ${path}`;
  if (routes[called]) return { handler: routes[called], params: {} };
  for (const [pattern, handler] of Object.entries(routes)) {
    const match = new RegExp(`^${pattern.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(called);
    if (match) return { handler, params: match.groups };
  }
  throw new Refused(404, "not_found");
}

function answer(server, { method, path, query = {}, body, headers = {} }) {
  const named = headers[DATABASE_HEADER];
  if (named && named !== server.databaseId) throw new Refused(409, "other_database");
  const { handler, params } = findRoute(server.routes, method, path);
  const { user } = server;
  const isKnown = Boolean(user?.token) && headers.Authorization === `Bearer ${user.token}`;
  if (!isKnown && !handler.isOpen) throw new Refused(401, "unauthorized");

  const actionId = body?.action_id ?? query.action_id;
  const first = user?.answers.get(actionId);
  if (first?.profile?.is_anonymous && user.email) return { ...first, profile: profileOf(user) };
  if (first) return first;
  const reply = handler({ server, user: isKnown ? user : null, params, query, body, headers });
  if (actionId) user.answers.set(actionId, reply);
  return reply;
}

/**
 * The server, in memory, for one user. It reads requests with the real schemas and applies the real
 * rules, but computes no ranking: a venue has the ranks that a test gives it. A test may change any
 * field, and add or replace `routes`.
 */
export function createStandIn({ venues = someVenues(12), ...fields } = {}) {
  const server = {
    databaseId: randomUUID(),
    isSample: false,
    cities: CITIES,
    categories: CATEGORIES,
    venues,
    curatorLists: [],
    user: null,
    now: () => Date.now(),
    routes: { ...accountRoutes, ...catalogueRoutes, ...votingRoutes, ...passRoutes, ...listRoutes },
    /** Every request that arrived, in order. */
    requests: [],
    fate: () => "delivered",
    ...fields,

    handle(request) {
      server.requests.push(request);
      const date = new Date(server.now()).toUTCString();
      const headers = { date, [DATABASE_HEADER]: server.databaseId };
      try {
        return { status: 200, headers, body: JSON.parse(JSON.stringify(answer(server, request))) };
      } catch (error) {
        const isInvalid = error.name === "ZodError";
        if (!isInvalid && !(error instanceof Refused)) throw error;
        const { status, body } = isInvalid ? new Refused(400, "invalid_request") : error;
        return { status, headers, body };
      }
    },
  };
  return server;
}
