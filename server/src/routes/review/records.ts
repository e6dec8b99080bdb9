import { CityQuery } from "@pulse/domain/schemas/common";
import {
  ActivityPage,
  PageQuery,
  ScreenCounts,
  ScreenCountsQuery,
} from "@pulse/domain/schemas/review";
import { Overview } from "@pulse/domain/schemas/review-overview";
import { connectionOf } from "../../services/fraud/connection";
import { listActivity } from "../../services/review/activity";
import { countScreens, readOverview } from "../../services/review/overview";
import { reading, type ReviewRoutes } from "./route";

export const recordRoutes: ReviewRoutes = (api) => {
  api.get(
    "/overview",
    reading({
      summary:
        "A city's people, votes and ranks, what waits for a reviewer, and the server's state",
      querystring: CityQuery,
      response: { 200: Overview },
    }),
    (request) => {
      const { review, query } = request;
      return readOverview(review, query.city, connectionOf(request, review.settings));
    }
  );

  api.get(
    "/screen-counts",
    reading({
      summary: "How often each screen was viewed",
      querystring: ScreenCountsQuery,
      response: { 200: ScreenCounts },
    }),
    ({ review, query }) => countScreens(review, query.days)
  );

  api.get(
    "/activity",
    reading({
      summary: "What reviewers have changed, newest first",
      querystring: PageQuery,
      response: { 200: ActivityPage },
    }),
    ({ review, query }) => listActivity(review, query)
  );
};
