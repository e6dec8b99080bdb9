import type { Activity, Page, PageQuery, ScreenCounts } from "@pulse/domain/schemas/review";
import type { Client } from "../client";

export const recordCalls = (client: Client) => ({
  screenCounts: () => client.get<ScreenCounts>("/review/screen-counts"),
  activity: (query: Partial<PageQuery>) => client.get<Page<Activity>>("/review/activity", query),
});
