import type { Done } from "@pulse/domain/schemas/common";
import type {
  CuratorListAnswer,
  CuratorListRequest,
  CuratorListsAnswer,
} from "@pulse/domain/schemas/curators";
import type { Client } from "./client";

export const fetchCuratorLists = (api: Client, city: string) =>
  api.getOpenly<CuratorListsAnswer>("/curator-lists", { city });

export const fetchCuratorList = (api: Client, id: string) =>
  api.getOpenly<CuratorListAnswer>(`/curator-lists/${encodeURIComponent(id)}`);

export const fetchMyCuratorLists = (api: Client) =>
  api.get<CuratorListsAnswer>("/me/curator-lists");

export const putCuratorList = (api: Client, id: string, body: CuratorListRequest) =>
  api.put<CuratorListAnswer>(`/curator-lists/${id}`, body);

export const unpublishCuratorList = (api: Client, id: string) =>
  api.post<CuratorListAnswer>(`/curator-lists/${id}/unpublish`);

export const deleteCuratorList = (api: Client, id: string) =>
  api.delete<Done>(`/curator-lists/${id}`);
