import type { ListedCity } from "@pulse/domain/schemas/cities";
import { useCities, usePreferences } from "@/data/hooks";

/** The chosen city, as long as it is live. */
export function useCity(): ListedCity | undefined {
  const chosen = usePreferences(({ city }) => city);
  return useCities()?.cities.find(({ slug, status }) => slug === chosen && status === "live");
}
