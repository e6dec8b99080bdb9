import swagger from "@fastify/swagger";
import { Refusal } from "@pulse/domain/schemas/refusals";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Pulse", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema.response as object), "4xx": Refusal };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  app.get(
    "/openapi.json",
    { config: { access: "public" }, schema: { summary: "This document" } },
    async () => app.swagger()
  );
}
