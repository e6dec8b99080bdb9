import { VIEWS, type View } from "@pulse/domain/rules/pulse";
import { openingView } from "@pulse/domain/rules/ranking";
import { fetchTop10 } from "@/api/top10";
import { useRead } from "./useRead";

const useView = (city: string, category: string, view: View) =>
  useRead(["top10", city, category, view], (api) => fetchTop10(api, { city, category, view }), {
    isLive: true,
    enabled: city !== "" && category !== "",
  });

/**
 * Both views load together, so that switching is instant and works offline. A link can put anything
 * in `chosenView`.
 */
export function useTop10(city = "", category = "", chosenView?: string) {
  const reads = {
    trend: useView(city, category, "trend"),
    all_time: useView(city, category, "all_time"),
  };
  const counts = (reads.all_time.data ?? reads.trend.data)?.ranked_counts;
  const view = VIEWS.find((one) => one === chosenView) ?? (counts ? openingView(counts) : "trend");
  const refetch = () => Promise.all(VIEWS.map((one) => reads[one].refetch()));
  return { view, read: reads[view], refetch };
}
