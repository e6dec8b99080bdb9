import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { createReviewContext } from "../../services/review/review-context";
import type { Routes } from "../api";
import { curatorRoutes } from "./curators";
import { categoryRoutes, cityRoutes } from "./directory";
import { fraudRoutes } from "./fraud";
import { recordRoutes } from "./records";
import { reportQueueRoutes } from "./reports";
import { suggestionRoutes } from "./suggestions";
import { uploadRoutes, venueRoutes } from "./venues";

const GROUPS = [
  suggestionRoutes,
  reportQueueRoutes,
  venueRoutes,
  uploadRoutes,
  categoryRoutes,
  cityRoutes,
  curatorRoutes,
  fraudRoutes,
  recordRoutes,
];

export const reviewRoutes: Routes = async (api, ctx) => {
  await api.register(
    async (review) => {
      review.decorateRequest("review");
      review.addHook("preHandler", async (request) => {
        request.review = createReviewContext(
          ctx,
          request.caller.key,
          request.routeOptions.config.action
        );
      });
      // Each group has a scope of its own, so that the upload's body parsers reach no other route.
      for (const addRoutes of GROUPS) {
        await review.register(async (scope) =>
          addRoutes(scope.withTypeProvider<ZodTypeProvider>())
        );
      }
    },
    { prefix: "/review" }
  );
};
