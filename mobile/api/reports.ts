import type { ReportAnswer, ReportRequest } from "@pulse/domain/schemas/reports";
import type { Client } from "./client";

export const sendReport = (api: Client, body: ReportRequest) =>
  api.post<ReportAnswer>("/reports", body);
