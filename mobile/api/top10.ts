import type { Top10Answer, Top10Query } from "@pulse/domain/schemas/top10";
import type { Client } from "./client";

export const fetchTop10 = (api: Client, query: Top10Query) =>
  api.getOpenly<Top10Answer>("/top10", query);
