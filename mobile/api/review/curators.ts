import type { Done } from "@pulse/domain/schemas/common";
import type {
  Curator,
  CuratorGrant,
  CuratorName,
  Page,
  PageQuery,
} from "@pulse/domain/schemas/review";
import type { Client } from "../client";

export const curatorCalls = (client: Client) => ({
  list: (query: Partial<PageQuery>) => client.get<Page<Curator>>("/review/curators", query),
  add: (grant: CuratorGrant) => client.put<Done>("/review/curators", { ...grant, only_new: true }),
  rename: (userId: string, name: CuratorName) =>
    client.patch<Done>(`/review/curators/${userId}`, name),
  revoke: (userId: string) => client.delete<Done>(`/review/curators/${userId}`),
});
