import { CategoriesAnswer, CategoriesQuery } from "@pulse/domain/schemas/categories";
import { CitiesAnswer } from "@pulse/domain/schemas/cities";
import { Done } from "@pulse/domain/schemas/common";
import { listCategories, listCities } from "../services/guide/directory";
import { checkHealth } from "../services/operations/health";
import type { Routes } from "./api";

export const directoryRoutes: Routes = (api, ctx) => {
  api.get(
    "/health",
    {
      config: { access: "public" },
      schema: {
        summary: "Whether the server can reach its database",
        response: { 200: Done },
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
};
