import {
  ActivityPage,
  PageQuery,
  ScreenCounts,
  ScreenCountsQuery,
} from "@pulse/domain/schemas/review";
import { listActivity } from "../../services/review/activity";
import { countScreens } from "../../services/review/records";
import { reading, type ReviewRoutes } from "./route";

export const recordRoutes: ReviewRoutes = (api) => {
  api.get(
    "/screen-counts",
    reading({
      summary: "How often each screen was viewed",
      querystring: ScreenCountsQuery,
      response: { 200: ScreenCounts },
    }),
    ({ desk, query }) => countScreens(desk, query.days)
  );

  api.get(
    "/activity",
    reading({
      summary: "What reviewers have changed, newest first",
      querystring: PageQuery,
      response: { 200: ActivityPage },
    }),
    ({ desk, query }) => listActivity(desk, query)
  );
};
