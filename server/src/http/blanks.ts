import type { FastifyInstance } from "fastify";

/** Scripts send `cursor=` on a first page, and one content type with every request, body or none. */
export function ignoreBlanks(app: FastifyInstance): void {
  app.addHook("onRequest", (request, _reply, done) => {
    const { headers } = request.raw;
    const hasBody = headers["transfer-encoding"] || Number(headers["content-length"]) > 0;
    if (!hasBody && headers["content-type"]) delete headers["content-type"];

    const query = request.query as Record<string, unknown>;
    for (const name in query) if (query[name] === "") delete query[name];
    done();
  });
}
