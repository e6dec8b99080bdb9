import { IdParams } from "@pulse/domain/schemas/common";
import { ReportPage } from "@pulse/domain/schemas/reports";
import { PageQuery } from "@pulse/domain/schemas/review";
import { dismissReports, listReports, takeDownList } from "../../services/review/reports";
import { done, DONE, reading, writing, type ReviewRoutes } from "./route";

const BY_ID = { params: IdParams, response: DONE };

export const reportQueueRoutes: ReviewRoutes = (api) => {
  api.get(
    "/reports",
    reading({
      summary: "Open reports by venue or list, the most reported first",
      querystring: PageQuery,
      response: { 200: ReportPage },
    }),
    ({ review, query }) => listReports(review, query)
  );

  api.post(
    "/reports/:id/dismiss",
    writing("dismiss_reports", {
      summary: "Close this report and the earlier ones of its venue or list, changing nothing",
      ...BY_ID,
    }),
    ({ review, params }) => dismissReports(review, params.id).then(done)
  );

  api.post(
    "/reports/:id/take-down",
    writing("take_down_list", {
      summary: "End the reported list's share link, or unpublish it, until its words change",
      ...BY_ID,
    }),
    ({ review, params }) => takeDownList(review, params.id).then(done)
  );
};
