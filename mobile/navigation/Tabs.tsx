import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { CategoriesScreen } from "@/screens/CategoriesScreen";
import { CuratorsScreen } from "@/screens/CuratorsScreen";
import { DiscoverScreen } from "@/screens/DiscoverScreen";
import { ProfileScreen } from "@/screens/ProfileScreen";
import { SavedScreen } from "@/screens/SavedScreen";
import { Top10Screen } from "@/screens/Top10Screen";
import { guardScreen } from "./guardScreen";
import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Top10" component={Top10Screen} />
      <Tab.Screen name="Curators" component={CuratorsScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
      <Tab.Screen
        name="Categories"
        component={CategoriesScreen}
        initialParams={{ from: "Discover" }}
      />
    </Tab.Navigator>
  );
}
