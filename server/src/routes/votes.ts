import { ProfileAnswer } from "@pulse/domain/schemas/profile";
import {
  MyVotesAnswer,
  UndoQuery,
  VenueParams,
  VoteAnswer,
  VoteRequest,
} from "@pulse/domain/schemas/votes";
import { listMyVotes, recordVote, undoSwipe } from "../services/voting/votes";
import type { Routes } from "./api";

export const votesRoutes: Routes = (api, ctx) => {
  api.get(
    "/votes",
    {
      config: { access: "identity" },
      schema: {
        summary: "My votes on listed venues",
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
};
