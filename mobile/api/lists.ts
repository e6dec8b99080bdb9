import type { Done } from "@pulse/domain/schemas/common";
import type * as Lists from "@pulse/domain/schemas/lists";
import type { Client } from "./client";

export const fetchLists = (api: Client) => api.get<Lists.ListsAnswer>("/lists");

export const putList = (api: Client, list: Lists.ListChange) =>
  api.put<Lists.ListsAnswer>("/lists", { lists: [list] });

export const patchList = (api: Client, id: string, body: Lists.ListEditRequest) =>
  api.patch<Lists.ListAnswer>(`/lists/${id}`, body);

export const postShare = (api: Client, id: string) =>
  api.post<Lists.ShareAnswer>(`/lists/${id}/share`);

export const deleteShare = (api: Client, id: string) => api.delete<Done>(`/lists/${id}/share`);

export const fetchSharedList = (api: Client, token: string) =>
  api.getOpenly<Lists.SharedList>(`/shared/${encodeURIComponent(token)}`);
