import type { View } from "@pulse/domain/rules/pulse";
import { fetchTop10 } from "@/api/top10";
import { useRead } from "./useRead";

export const useTop10 = (city: string, category = "", view: View) =>
  useRead(["top10", city, category, view], (api) => fetchTop10(api, { city, category, view }), {
    isLive: true,
    enabled: category !== "",
  });
