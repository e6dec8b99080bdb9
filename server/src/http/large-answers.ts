import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { FastifyInstance, FastifyReply, onSendHookHandler } from "fastify";
import { LRUCache } from "lru-cache";
import Negotiator from "negotiator";
import { UnreadAnswers } from "./unread-answers";

/** A smaller answer, such as a vote's, fits a packet or two and goes out as it is. */
const LARGE = 2048;
const MEGABYTE = 2 ** 20;
const UNREAD_BUDGET = 64 * MEGABYTE;

const compress = (text: string | Buffer): Promise<Buffer> => promisify(gzip)(text, { level: 4 });

function wantsGzip(reply: FastifyReply): boolean {
  const isText = /json|text/.test(`${reply.getHeader("content-type")}`);
  if (!isText || reply.hasHeader("content-encoding")) return false;
  reply.header("vary", [reply.getHeader("vary") ?? [], "accept-encoding"].flat().join(", "));
  return new Negotiator(reply.request).encoding(["gzip", "identity"]) === "gzip";
}

/** Compresses them for clients that accept it, and bounds the memory of those that go unread. */
export function sendLargeAnswers(app: FastifyInstance): void {
  const unread = new UnreadAnswers(UNREAD_BUDGET);
  // Many people ask for the same Top 10, and compressing it costs more than all the rest.
  const sharedTexts = new LRUCache<string, Promise<Buffer>>({
    maxSize: 8 * MEGABYTE,
    sizeCalculation: (_, text) => text.length,
    memoMethod: compress,
  });

  const send: onSendHookHandler = (request, reply, payload, done) => {
    const isWhole = typeof payload === "string" || Buffer.isBuffer(payload);
    if (!isWhole || payload.length < LARGE) return done();
    const hand = (body: string | Buffer) => {
      unread.add(reply, body.length);
      done(null, body);
    };
    if (!wantsGzip(reply)) return hand(payload);
    const isShared = !request.maybeCaller && typeof payload === "string";
    (isShared ? sharedTexts.memo(payload) : compress(payload)).then((body) => {
      reply.header("content-encoding", "gzip");
      hand(body);
    }, done);
  };
  // On each route, so that it runs after every other hook.
  app.addHook("onRoute", (route) => {
    route.onSend = [route.onSend ?? [], send].flat();
  });
}
