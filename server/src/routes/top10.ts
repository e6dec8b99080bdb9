import { Top10Answer, Top10Query } from "@pulse/domain/schemas/top10";
import { top10Json } from "../services/ranking/top10";
import type { Routes } from "./api";

export const top10Routes: Routes = (api, ctx) => {
  api.get(
    "/top10",
    {
      config: { access: "public" },
      schema: {
        summary: "The Top 10 of a city and category",
        querystring: Top10Query,
        response: { 200: Top10Answer },
      },
    },
    async ({ query, origin }, reply) =>
      reply
        .type("application/json; charset=utf-8")
        .send((await top10Json(ctx, query, origin)) as never)
  );
};
