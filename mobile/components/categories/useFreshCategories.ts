import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { refreshCategories, useCatalogue } from "@/stores/catalogue";
import { usePreferences } from "@/stores/preferences";

export interface FreshCategories {
  /** "failed" only when the device has no copy either. */
  status: "loading" | "failed" | "ready";
  refresh: () => Promise<void>;
}

/** Fetches the chosen city's categories each time the screen gains focus. */
export function useFreshCategories(): FreshCategories {
  const city = usePreferences((preferences) => preferences.city);
  const isKnown = useCatalogue(({ categories }) => city !== null && city in categories);
  const [failedCity, setFailedCity] = useState<string | null>(null);
  const refresh = useCallback(async () => {
    setFailedCity(null);
    if (!(await refreshCategories(city))) setFailedCity(city);
  }, [city]);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  const missing = failedCity === city ? "failed" : "loading";
  return { status: isKnown ? "ready" : missing, refresh };
}
