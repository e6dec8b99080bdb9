import type { Top10Answer, Top10Query } from "@pulse/domain/schemas/top10";
import { publicGet, type Result } from "./client";

export function fetchTop10(query: Top10Query): Promise<Result<Top10Answer>> {
  return publicGet("/top10", query);
}
