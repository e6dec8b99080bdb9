import { DeckQuery, MyPassesAnswer, PassRequest } from "@pulse/domain/schemas/deck";
import { OffersAnswer, OffersQuery } from "@pulse/domain/schemas/duels";
import { ProfileAnswer } from "@pulse/domain/schemas/profile";
import { SearchAnswer } from "@pulse/domain/schemas/venues";
import { UndoQuery, VenueParams } from "@pulse/domain/schemas/votes";
import { dealCards } from "../services/deck/deck";
import { offerDuels } from "../services/deck/duel-offers";
import { listMyPasses, recordPasses, undoPass } from "../services/deck/passes";
import type { Routes } from "./api";

export const deckRoutes: Routes = (api, ctx) => {
  api.get(
    "/venues",
    {
      config: { access: "identity" },
      schema: {
        summary: "Cards that I have not voted on or passed; with order=known, rows that I may know",
        querystring: DeckQuery,
        response: { 200: SearchAnswer.partial({ next_cursor: true }) },
      },
    },
    ({ caller, query }) => dealCards(ctx, caller, query)
  );

  api.get(
    "/passes",
    {
      config: { access: "identity" },
      schema: {
        summary: "My passes that are still in force",
        response: { 200: MyPassesAnswer },
      },
    },
    ({ caller }) => listMyPasses(ctx, caller)
  );

  api.put(
    "/passes",
    {
      config: { access: "identity" },
      schema: {
        summary: "Say that I have not been to these venues",
        body: PassRequest,
        response: { 200: ProfileAnswer },
      },
    },
    ({ caller, body, network }) => recordPasses(ctx, caller, body, network)
  );

  api.delete(
    "/passes/:venue_id",
    {
      config: { access: "identity" },
      schema: {
        summary: "Undo a pass",
        params: VenueParams,
        querystring: UndoQuery,
        response: { 200: ProfileAnswer },
      },
    },
    ({ caller, params, query }) => undoPass(ctx, caller, params.venue_id, query)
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
