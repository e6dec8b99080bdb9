import { Queued } from "@pulse/domain/schemas/common";
import { ProfileAnswer } from "@pulse/domain/schemas/profile";
import {
  MyVotesAnswer,
  PicksAnswer,
  PicksQuery,
  UndoQuery,
  VenueParams,
  VoteAnswer,
  VoteRequest,
} from "@pulse/domain/schemas/votes";
import { listMyVotes, listPicks } from "../services/voting/my-votes";
import { recordVote, undoSwipe, withdraw } from "../services/voting/votes";
import type { Routes } from "./api";

export const votesRoutes: Routes = (api, ctx) => {
  api.get(
    "/votes",
    {
      config: { access: "identity" },
      schema: {
        summary: "My votes on listed venues, and how much of today's allowance is used",
        response: { 200: MyVotesAnswer },
      },
    },
    ({ caller }) => listMyVotes(ctx, caller)
  );

  api.put(
    "/votes",
    {
      config: { access: "identity" },
      schema: {
        summary: "Like, skip or save a venue",
        body: VoteRequest,
        response: { 200: VoteAnswer },
      },
    },
    ({ caller, body, network }) => recordVote(ctx, caller, body, network)
  );

  api.delete(
    "/votes/:venue_id",
    {
      config: { access: "identity" },
      schema: {
        summary: "Undo a swipe",
        params: VenueParams,
        querystring: UndoQuery,
        response: { 200: ProfileAnswer },
      },
    },
    ({ caller, params, query }) => undoSwipe(ctx, caller, params.venue_id, query)
  );

  api.get(
    "/picks",
    {
      config: { access: "identity" },
      schema: {
        summary: "The venues I like, duel winners first",
        querystring: PicksQuery,
        response: { 200: PicksAnswer },
      },
    },
    ({ caller, query }) => listPicks(ctx, caller, query)
  );

  api.delete(
    "/picks/:venue_id",
    {
      config: { access: "identity" },
      schema: {
        summary: "Withdraw my like or skip, and keep a save and the points",
        params: VenueParams,
        querystring: Queued,
        response: { 200: ProfileAnswer },
      },
    },
    ({ caller, params, query }) => withdraw(ctx, caller, params.venue_id, query)
  );
};
