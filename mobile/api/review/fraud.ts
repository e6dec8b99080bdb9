import type { Done } from "@pulse/domain/schemas/common";
import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type {
  BlockGroup,
  FlagGroup,
  FlagsQuery,
  HoldsPage,
  WatchCheck,
  Watched,
} from "@pulse/domain/schemas/review-fraud";
import type { Client } from "../client";

export const fraudCalls = (client: Client) => ({
  flags: (query: Partial<FlagsQuery>) => client.get<Page<FlagGroup>>("/review/flag-groups", query),
  judge: ({ id, status, flag_ids }: FlagGroup, verdict: "uphold" | "dismiss") =>
    client.post<Done>(`/review/flag-groups/${id}/${verdict}?status=${status}`, { flag_ids }),
  watchList: (query: Partial<PageQuery>) => client.get<Page<Watched>>("/review/watch-list", query),
  check: (venueId: string, check: WatchCheck) =>
    client.post<Done>(`/review/watch-list/${venueId}/check`, check),
  holds: (query: Partial<PageQuery>) => client.get<HoldsPage>("/review/holds", query),
  release: (venueId: string, user_ids: string[]) =>
    client.post<Done>(`/review/venues/${venueId}/release`, { user_ids }),
  releaseAll: (until: string) => client.post<Done>("/review/holds/release", { until }),
  blocked: (query: Partial<PageQuery>) =>
    client.get<Page<BlockGroup>>("/review/block-groups", query),
  block: (user_ids: string[]) => client.post<Done>("/review/blocks", { user_ids }),
  liftBlocks: (user_ids: string[]) => client.post<Done>("/review/blocks/lift", { user_ids }),
});
