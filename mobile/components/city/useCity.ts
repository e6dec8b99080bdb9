import type { City } from "@pulse/domain/schemas/cities";
import { useCatalogue } from "@/stores/catalogue";
import { usePreferences } from "@/stores/preferences";

/** The chosen city, as long as it is live. */
export function useCity(): City | undefined {
  const slug = usePreferences(({ city }) => city);
  return useCatalogue(({ cities }) => cities.find((c) => c.slug === slug && c.status === "live"));
}
