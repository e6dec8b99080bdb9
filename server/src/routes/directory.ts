import { CategoriesAnswer, CategoriesQuery } from "@pulse/domain/schemas/categories";
import { CitiesAnswer } from "@pulse/domain/schemas/cities";
import { CityQuery } from "@pulse/domain/schemas/common";
import { DistrictsAnswer } from "@pulse/domain/schemas/districts";
import { HealthAnswer } from "@pulse/domain/schemas/health";
import { listCategories, listCities } from "../services/guide/directory";
import { districtsOf } from "../services/guide/districts";
import { checkHealth } from "../services/operations/health";
import type { Routes } from "./api";

export const directoryRoutes: Routes = (api, ctx) => {
  api.get(
    "/health",
    {
      config: { access: "public" },
      schema: {
        summary: "Whether the server can reach its database, and the time of its ranking",
        response: { 200: HealthAnswer },
      },
    },
    () => checkHealth(ctx)
  );

  api.get(
    "/cities",
    {
      config: { access: "public" },
      schema: {
        summary: "The live and the announced cities",
        response: { 200: CitiesAnswer },
      },
    },
    () => listCities(ctx)
  );

  api.get(
    "/categories",
    {
      config: { access: "public" },
      schema: {
        summary: "The categories, with a city's venue counts and leaders",
        querystring: CategoriesQuery,
        response: { 200: CategoriesAnswer },
      },
    },
    ({ query }) => listCategories(ctx, query.city)
  );

  api.get(
    "/districts",
    {
      config: { access: "public" },
      schema: {
        summary: "A city's districts, with their venue counts and outlines. Honours If-None-Match",
        querystring: CityQuery,
        response: { 200: DistrictsAnswer },
      },
    },
    async ({ query, headers }, reply) => {
      const { catalogue } = await ctx.guide.current();
      const { json, etag } = await districtsOf(ctx, catalogue, query.city);
      reply.headers({ etag, "cache-control": "no-cache" });
      if (headers["if-none-match"]?.includes(etag)) return reply.status(304 as never).send();
      return reply.type("application/json; charset=utf-8").send(json as never);
    }
  );
};
