import type { FastifyInstance } from "fastify";
import { mapInTurns } from "../infrastructure/turns";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The answer is an object whose arrays can come to megabytes. */
    mayBeLarge?: true;
  }
}

const after = (index: number): string => (index > 0 ? "," : "");

async function stringifyInTurns(answer: object): Promise<Buffer> {
  const parts: Buffer[][] = [];
  const add = (text: string) => parts.push([Buffer.from(text)]);
  add("{");
  for (const [index, [name, value]] of Object.entries(answer).entries()) {
    add(`${after(index)}"${name}":`);
    if (Array.isArray(value)) {
      add("[");
      parts.push(
        await mapInTurns(value, (item, at) => Buffer.from(after(at) + JSON.stringify(item)))
      );
      add("]");
    } else {
      add(JSON.stringify(value));
    }
  }
  add("}");
  return Buffer.concat(parts.flat());
}

/** Writes the JSON of routes marked `mayBeLarge` an item at a time, with other requests in between. */
export function writeJsonInTurns(app: FastifyInstance): void {
  app.addHook("onRoute", (route) => {
    if (!route.config?.mayBeLarge) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      const json = await stringifyInTurns((await handler.call(this, request, reply)) as object);
      reply.type("application/json; charset=utf-8");
      return json;
    };
  });
}
