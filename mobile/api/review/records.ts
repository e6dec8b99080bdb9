import type { Activity, Page, PageQuery, ScreenCounts } from "@pulse/domain/schemas/review";
import type { Overview } from "@pulse/domain/schemas/review-overview";
import type { Client } from "../client";

export const recordCalls = (client: Client) => ({
  overview: (city: string) => client.get<Overview>("/review/overview", { city }),
  screenCounts: () => client.get<ScreenCounts>("/review/screen-counts"),
  activity: (query: Partial<PageQuery>) => client.get<Page<Activity>>("/review/activity", query),
});
