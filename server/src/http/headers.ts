import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { DATABASE_HEADER } from "@pulse/domain/schemas/headers";
import type { FastifyInstance } from "fastify";
import type { Context } from "../services/context";
import { Refusal } from "../services/refusal";

export async function addHeaders(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(helmet, {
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
  // Any origin may call: tokens travel in a header, so a foreign page has nothing to ride on.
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
