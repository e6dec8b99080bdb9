import { fetchPicks } from "@/api/votes";
import { useRead } from "./useRead";

export const usePicks = (city: string) =>
  useRead(["picks", city], (api) => fetchPicks(api, city), { isPrivate: true });
