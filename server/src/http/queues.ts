import { setImmediate } from "node:timers/promises";
import type { FastifyInstance, preValidationHookHandler } from "fastify";
import pLimit, { type LimitFunction } from "p-limit";
import { PREVIEW_FILE } from "../pages/layout";
import { clientLeft } from "../services/refusal";

declare module "fastify" {
  interface FastifyRequest {
    leaveQueue: (() => void) | undefined;
  }
}

/** How many requests to one route are worked on at once. A carrier puts many people on a network. */
const AT_ONCE = { identity: 1, network: 16 };
/** The server draws one picture at a time, so networks take turns at it. */
const PICTURES_AT_ONCE = 1;

const UNQUEUED = [
  // These get cheaper the more arrive together: they share a transaction, or a ready answer.
  "PUT /votes",
  "GET /top10",
  // It only waits for the router. In a queue those waits would add up, past the time for an answer.
  "GET /route",
];

type Work = () => Promise<unknown>;

/** One queue for each name, which exists only while it is in use. */
function queuesOf(concurrency: number): (name: string, work: Work) => Promise<void> {
  const queues = new Map<string, LimitFunction>();
  return async (name, work) => {
    const queue = queues.get(name) ?? pLimit(concurrency);
    queues.set(name, queue);
    await queue(async () => {
      await work();
      if (queue.pendingCount > 0) await setImmediate();
      if (queue.activeCount + queue.pendingCount === 1) queues.delete(name);
    });
  };
}

function queueForRoute(url: string): preValidationHookHandler {
  const perNetwork = url.endsWith(PREVIEW_FILE) ? PICTURES_AT_ONCE : AT_ONCE.network;
  const [ofIdentity, ofNetwork] = [queuesOf(AT_ONCE.identity), queuesOf(perNetwork)];
  return (request, reply, done) => {
    const handle = async () => {
      if (reply.sent) return;
      if (request.method === "GET" && request.raw.socket.destroyed) return done(clientLeft());
      await new Promise<void>((resolve) => {
        request.leaveQueue = resolve;
        done();
      });
    };
    const inNetwork = () => ofNetwork(request.network.name, handle);
    void (request.maybeCaller ? ofIdentity(`${request.maybeCaller.key}`, inNetwork) : inNetwork());
  };
}

/**
 * A client that sends many requests at once waits for its own, so that it cannot fill the memory,
 * the database's connections or the thread with them.
 */
export function queueByClient(app: FastifyInstance): void {
  app.decorateRequest("leaveQueue");
  app.addHook("onRoute", (route) => {
    if (UNQUEUED.includes(`${route.method} ${route.url}`)) return;
    route.preValidation = [route.preValidation ?? [], queueForRoute(route.url)].flat();
  });
  app.addHook("onSend", (request, _reply, _payload, done) => {
    request.leaveQueue?.();
    done();
  });
}
