import { WalkAnswer, WalkQuery } from "@pulse/domain/schemas/walks";
import { planWalk } from "../services/lists/walks";
import type { Routes } from "./api";

export const walkRoutes: Routes = (api, ctx) => {
  api.get(
    "/route",
    {
      config: { access: "identity" },
      schema: {
        summary: "A walk through the stops in order, or straight lines if no router answers",
        querystring: WalkQuery,
        response: { 200: WalkAnswer },
      },
    },
    ({ query }) => planWalk(ctx, query.stops)
  );
};
