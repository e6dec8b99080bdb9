import { fetchCuratorLists, fetchMyCuratorLists } from "@/api/curators";
import { useCachedResource } from "@/hooks/useCachedResource";
import { usePreferences } from "@/stores/preferences";

/** The published lists of the chosen city. */
export function useCuratorLists() {
  const city = usePreferences((preferences) => preferences.city);
  return useCachedResource(city && `curator-lists/${city}`, () => fetchCuratorLists(city ?? ""));
}

export function useMyCuratorLists() {
  return useCachedResource("my-curator-lists", fetchMyCuratorLists, "identity");
}
