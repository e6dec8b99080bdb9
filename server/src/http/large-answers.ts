import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { FastifyInstance, FastifyReply, onSendHookHandler } from "fastify";
import Negotiator from "negotiator";
import { remembered } from "../infrastructure/remembered";
import { UnreadAnswers } from "./unread-answers";

/** A smaller answer, such as a vote's, fits a packet or two and goes out as it is. */
const LARGE = 2048;
const UNREAD_BUDGET = 64 * 2 ** 20;

const compress = (body: string | Buffer): Promise<Buffer> => promisify(gzip)(body, { level: 4 });

/** A route that keeps its answer as a buffer, as Top 10 does, has it compressed only once. */
const compressedBuffers = new WeakMap<Buffer, Promise<Buffer>>();

function compressed(body: string | Buffer): Promise<Buffer> {
  if (typeof body === "string") return compress(body);
  if (!compressedBuffers.has(body)) compressedBuffers.set(body, compress(body));
  return compressedBuffers.get(body)!;
}

const acceptsGzip = remembered((accepted) => {
  const negotiator = new Negotiator({ headers: { "accept-encoding": accepted } });
  return negotiator.encoding(["gzip", "identity"]) === "gzip";
});

function wantsGzip(reply: FastifyReply): boolean {
  const isText = /json|text/.test(`${reply.getHeader("content-type")}`);
  if (!isText || reply.hasHeader("content-encoding")) return false;
  const vary = reply.getHeader("vary");
  reply.header("vary", vary ? `${vary}, accept-encoding` : "accept-encoding");
  return acceptsGzip(reply.request.headers["accept-encoding"] ?? "");
}

/** Compresses them for clients that accept it, and bounds the memory of those that go unread. */
export function sendLargeAnswers(app: FastifyInstance): void {
  const unread = new UnreadAnswers(UNREAD_BUDGET);
  const send: onSendHookHandler = (_request, reply, payload, done) => {
    const isWhole = typeof payload === "string" || Buffer.isBuffer(payload);
    if (!isWhole || payload.length < LARGE) return done();
    const hand = (body: string | Buffer) => {
      unread.add(reply, body.length);
      done(null, body);
    };
    if (!wantsGzip(reply)) return hand(payload);
    compressed(payload).then((body) => {
      reply.header("content-encoding", "gzip");
      hand(body);
    }, done);
  };
  // On each route, so that it runs after every other hook.
  app.addHook("onRoute", (route) => {
    route.onSend = [route.onSend ?? [], send].flat();
  });
}
