import { useNavigation } from "@react-navigation/native";
import type { BrowseTab } from "@/navigation/routes";
import { setCategory, usePreferences } from "@/stores/preferences";

/** Remembers a category for the chosen city, and shows it in one of the tabs. */
export function useOpenCategory(): (slug: string, tab: BrowseTab) => void {
  const navigation = useNavigation();
  const city = usePreferences((preferences) => preferences.city);
  return (slug, tab) => {
    if (city) setCategory(city, slug);
    navigation.navigate("Tabs", { screen: tab }, { pop: true });
  };
}
