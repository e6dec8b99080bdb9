import { ReportAnswer, ReportRequest } from "@pulse/domain/schemas/reports";
import { sendReport } from "../services/review/reporting";
import type { Routes } from "./api";

export const reportRoutes: Routes = (api, ctx) => {
  api.post(
    "/reports",
    {
      config: { access: "identity" },
      schema: {
        summary: "Report a venue, a shared list or a curator list to the reviewers",
        body: ReportRequest,
        response: { 200: ReportAnswer },
      },
    },
    ({ caller, body }) => sendReport(ctx, caller, body)
  );
};
