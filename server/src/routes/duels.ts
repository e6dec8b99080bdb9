import { DuelRequest, OffersAnswer, OffersQuery } from "@pulse/domain/schemas/duels";
import { ProfileAnswer } from "@pulse/domain/schemas/profile";
import { offerDuels } from "../services/duel-offers";
import { answerDuel } from "../services/duels";
import type { Routes } from "./api";

export const duelsRoutes: Routes = (api, ctx) => {
  api.get(
    "/duels/next",
    {
      config: { access: "identity" },
      schema: {
        summary: "My open duel offers",
        querystring: OffersQuery,
        response: { 200: OffersAnswer },
      },
    },
    ({ caller, query }) => offerDuels(ctx, caller, query)
  );

  api.post(
    "/duels",
    {
      config: { access: "identity" },
      schema: {
        summary: "Pick the winner of an offered duel, or pass",
        body: DuelRequest,
        response: { 200: ProfileAnswer },
      },
    },
    ({ caller, body }) => answerDuel(ctx, caller, body)
  );
};
