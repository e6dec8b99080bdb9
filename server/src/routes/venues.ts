import { IdParams } from "@pulse/domain/schemas/common";
import {
  ListedQuery,
  SearchAnswer,
  SearchQuery,
  VenueDetail,
  VenuesAnswer,
} from "@pulse/domain/schemas/venues";
import { searchVenues } from "../services/search/search";
import { describeVenue, listedVenues } from "../services/guide/venues";
import type { Routes } from "./api";

export const venuesRoutes: Routes = (api, ctx) => {
  api.get(
    "/venues/search",
    {
      config: { access: "public" },
      schema: {
        summary: "Find a city's venues as people type, or page through them all",
        querystring: SearchQuery,
        response: { 200: SearchAnswer },
      },
    },
    ({ query }) => searchVenues(ctx, query)
  );

  api.get(
    "/venues/listed",
    {
      config: { access: "public" },
      schema: {
        summary: "The present copies of those of up to 100 venues that are still listed",
        querystring: ListedQuery,
        response: { 200: VenuesAnswer },
      },
    },
    ({ query }) => listedVenues(ctx, query.ids)
  );

  api.get(
    "/venues/:id",
    {
      config: { access: "optional" },
      schema: {
        summary: "A venue, why it ranks, my vote and my last check-in",
        params: IdParams,
        response: { 200: VenueDetail },
      },
    },
    ({ maybeCaller, params, origin }) => describeVenue(ctx, maybeCaller, params.id, origin)
  );
};
