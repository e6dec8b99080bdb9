import { DuelRequest } from "@pulse/domain/schemas/duels";
import { ProfileAnswer } from "@pulse/domain/schemas/profile";
import { answerDuel } from "../services/voting/duels";
import type { Routes } from "./api";

export const duelsRoutes: Routes = (api, ctx) => {
  api.post(
    "/duels",
    {
      config: { access: "identity" },
      schema: {
        summary: "Pick the winner of an offered duel, or neither",
        body: DuelRequest,
        response: { 200: ProfileAnswer },
      },
    },
    ({ caller, body, network }) => answerDuel(ctx, caller, body, network)
  );
};
