import { extname } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const PAGE = { config: { access: "public" }, schema: { hide: true } } as const;

/** The build puts a hash of the content into the names under these folders. */
const FINGERPRINTED = /^(_expo|assets)\//;

/** Serves the app's web build. A path without a file ending is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  for (const path of ["/", "/app"]) app.get(path, PAGE, (_, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/app/*", PAGE, (request, reply) => {
    const path = request.params["*"];
    const file = extname(path) ? path : "index.html";
    return reply
      .header(
        "cache-control",
        FINGERPRINTED.test(file) ? "max-age=31536000, immutable" : "no-cache"
      )
      .header("vary", "accept-encoding")
      .sendFile(file);
  });
}
