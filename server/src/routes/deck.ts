import { DeckQuery } from "@pulse/domain/schemas/deck";
import { OffersAnswer, OffersQuery } from "@pulse/domain/schemas/duels";
import { VenuesAnswer } from "@pulse/domain/schemas/venues";
import { dealCards } from "../services/deck/deck";
import { offerDuels } from "../services/deck/duel-offers";
import type { Routes } from "./api";

export const deckRoutes: Routes = (api, ctx) => {
  api.get(
    "/venues",
    {
      config: { access: "identity" },
      schema: {
        summary: "Deal me cards that I have not voted on",
        querystring: DeckQuery,
        response: { 200: VenuesAnswer },
      },
    },
    ({ caller, query }) => dealCards(ctx, caller, query)
  );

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
};
