import cors from "@fastify/cors";
import { DATABASE_HEADER } from "@pulse/domain/schemas/headers";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import { ZodType } from "zod";
import type { Context } from "../services/context";
import { Refusal } from "../services/refusal";

/** For pages, files and photos. */
const guardDocument = helmet({
  contentSecurityPolicy: {
    directives: {
      // Imported photos and the crash-report server may be at any HTTPS address.
      imgSrc: ["'self'", "https:", "data:", "blob:"],
      connectSrc: ["'self'", "https:"],
      // It would break plain HTTP on a local network, where phones try the app.
      upgradeInsecureRequests: null,
    },
  },
  crossOriginResourcePolicy: { policy: "cross-origin" },
});

/** JSON needs only to be kept from running, which takes far fewer bytes on each answer. */
const DATA_GUARDS = {
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "strict-transport-security": "max-age=31536000; includeSubDomains",
  "x-content-type-options": "nosniff",
};

export async function addHeaders(app: FastifyInstance, ctx: Context): Promise<void> {
  app.addHook("onRequest", (request, reply, done) => {
    const answers = request.routeOptions.schema?.response as { 200?: unknown } | undefined;
    if (!(answers?.[200] instanceof ZodType))
      return guardDocument(request.raw, reply.raw, () => done());
    reply.headers(DATA_GUARDS);
    done();
  });
  // Any origin may call, but never with cookies, so a foreign page has nothing to ride on.
  await app.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["date", "retry-after", DATABASE_HEADER],
    maxAge: 7200,
  });

  app.addHook("onRequest", (request, reply, done) => {
    reply.headers({
      date: new Date(ctx.clock.now()).toUTCString(),
      "cache-control": "no-store",
      [DATABASE_HEADER]: ctx.databaseId,
    });
    const expected = request.headers[DATABASE_HEADER] ?? ctx.databaseId;
    if (expected === ctx.databaseId) return done();
    done(new Refusal(409, "other_database", "This server now holds another database."));
  });
}
