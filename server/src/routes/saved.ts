import { Queued } from "@pulse/domain/schemas/common";
import { ProfileAnswer } from "@pulse/domain/schemas/profile";
import { VenuesAnswer } from "@pulse/domain/schemas/venues";
import { VenueParams } from "@pulse/domain/schemas/votes";
import { listSaved, unsave } from "../services/lists/saved";
import type { Routes } from "./api";

export const savedRoutes: Routes = (api, ctx) => {
  api.get(
    "/saved",
    {
      config: { access: "identity" },
      schema: {
        summary: "My saved venues, newest first",
        response: { 200: VenuesAnswer },
      },
    },
    ({ caller }) => listSaved(ctx, caller)
  );

  api.delete(
    "/saved/:venue_id",
    {
      config: { access: "identity" },
      schema: {
        summary: "Remove a bookmark",
        params: VenueParams,
        querystring: Queued,
        response: { 200: VenuesAnswer.extend(ProfileAnswer.shape) },
      },
    },
    ({ caller, params, query }) => unsave(ctx, caller, params.venue_id, query)
  );
};
