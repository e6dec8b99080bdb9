import type { Done } from "@pulse/domain/schemas/common";
import type { ReportedSubject } from "@pulse/domain/schemas/reports";
import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type { Client } from "../client";

export const reportCalls = (client: Client) => ({
  list: (query: Partial<PageQuery>) => client.get<Page<ReportedSubject>>("/review/reports", query),
  dismiss: (id: string) => client.post<Done>(`/review/reports/${id}/dismiss`),
  takeDown: (id: string) => client.post<Done>(`/review/reports/${id}/take-down`),
});
