import type { Done } from "@pulse/domain/schemas/common";
import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type {
  Crowd,
  FlagGroup,
  FlagsQuery,
  Identity,
  Watched,
} from "@pulse/domain/schemas/review-fraud";
import type { Client } from "../client";

export const fraudCalls = (client: Client) => ({
  flags: (query: Partial<FlagsQuery>) => client.get<Page<FlagGroup>>("/review/flag-groups", query),
  judge: ({ id, status }: FlagGroup, verdict: "uphold" | "dismiss") =>
    client.post<Done>(`/review/flag-groups/${id}/${verdict}?status=${status}`),
  watchList: (query: Partial<PageQuery>) => client.get<Page<Watched>>("/review/watch-list", query),
  check: ({ venue, reason }: Watched) =>
    client.post<Done>(`/review/watch-list/${venue.id}/check`, { reason }),
  holds: (query: Partial<PageQuery>) => client.get<Page<Crowd>>("/review/holds", query),
  release: (venueId: string) => client.post<Done>(`/review/venues/${venueId}/release`),
  blocked: (query: Partial<PageQuery>) => client.get<Page<Identity>>("/review/blocks", query),
  block: (user_ids: string[]) => client.post<Done>("/review/blocks", { user_ids }),
  liftBlock: (userId: string) => client.delete<Done>(`/review/blocks/${userId}`),
});
