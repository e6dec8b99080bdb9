import type { Done } from "@pulse/domain/schemas/common";
import type { ListChange, ListsAnswer, ShareAnswer, SharedList } from "@pulse/domain/schemas/lists";
import { publicGet, request, type Result } from "./client";

export function fetchLists(): Promise<Result<ListsAnswer>> {
  return request("GET", "/lists");
}

export function putLists(lists: ListChange[]): Promise<Result<ListsAnswer>> {
  return request("PUT", "/lists", { body: { lists } });
}

export function postShare(listId: string): Promise<Result<ShareAnswer>> {
  return request("POST", `/lists/${listId}/share`);
}

export function deleteShare(listId: string): Promise<Result<Done>> {
  return request("DELETE", `/lists/${listId}/share`);
}

export function fetchSharedList(token: string): Promise<Result<SharedList>> {
  return publicGet(`/shared/${encodeURIComponent(token)}`);
}
