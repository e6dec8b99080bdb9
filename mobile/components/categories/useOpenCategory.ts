import { useNavigation } from "@react-navigation/native";
import { useDevice, usePreferences } from "@/data/hooks";
import type { CategoryTab } from "@/data/device";

/** Remembers a category for the chosen city, and shows it in one of the tabs. */
export function useOpenCategory(): (slug: string, tab: CategoryTab) => void {
  const navigation = useNavigation();
  const city = usePreferences((preferences) => preferences.city);
  const { setCategory } = useDevice();
  return (slug, tab) => {
    if (city) setCategory(city, slug, tab);
    navigation.navigate("Tabs", { screen: tab, merge: true }, { pop: true });
  };
}
