import type { ListedCity } from "@pulse/domain/schemas/cities";
import { useCities, usePreferences } from "@/data/hooks";

/** The city named, or else the chosen one, as long as it is live. */
export function useCity(named?: string): ListedCity | undefined {
  const chosen = usePreferences(({ city }) => named ?? city);
  return useCities()?.cities.find(({ slug, status }) => slug === chosen && status === "live");
}
