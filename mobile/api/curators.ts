import type {
  CuratorListAnswer,
  CuratorListRequest,
  CuratorListsAnswer,
} from "@pulse/domain/schemas/curators";
import { publicGet, request, type Result } from "./client";

export function fetchCuratorLists(city: string): Promise<Result<CuratorListsAnswer>> {
  return publicGet("/curator-lists", { city });
}

export function fetchCuratorList(id: string): Promise<Result<CuratorListAnswer>> {
  return publicGet(`/curator-lists/${encodeURIComponent(id)}`);
}

export function fetchMyCuratorLists(): Promise<Result<CuratorListsAnswer>> {
  return request("GET", "/me/curator-lists");
}

export function putCuratorList(
  id: string,
  body: CuratorListRequest
): Promise<Result<CuratorListAnswer>> {
  return request("PUT", `/curator-lists/${id}`, { body });
}
