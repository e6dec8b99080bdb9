import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useRef } from "react";
import { CuratorListScreen } from "@/screens/CuratorListScreen";
import { HowPulseWorksScreen } from "@/screens/HowPulseWorksScreen";
import { MyCuratorListsScreen } from "@/screens/MyCuratorListsScreen";
import { SearchScreen } from "@/screens/SearchScreen";
import { SharedListScreen } from "@/screens/SharedListScreen";
import { VenueScreen } from "@/screens/VenueScreen";
import { reportScreen } from "@/services/analytics";
import { useTheme } from "@/theme/useTheme";
import { guardScreen } from "./guardScreen";
import {
  CuratorEditorScreen,
  EmailScreen,
  ListScreen,
  SavedMapScreen,
  SuggestScreen,
} from "./lazyScreens";
import { linking } from "./linking";
import { navigationRef } from "./navigationRef";
import type { StackParams } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const { scheme, colors } = useTheme();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const reportedKey = useRef<string>(undefined);

  const reportCurrentScreen = () => {
    const route = navigationRef.getCurrentRoute();
    if (!route || route.key === reportedKey.current) return;
    reportedKey.current = route.key;
    reportScreen(route.name);
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
      onReady={reportCurrentScreen}
      onStateChange={reportCurrentScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Venue" component={VenueScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="HowPulseWorks" component={HowPulseWorksScreen} />
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="SavedMap" component={SavedMapScreen} />
        <Stack.Screen name="SharedList" component={SharedListScreen} />
        <Stack.Screen name="CuratorList" component={CuratorListScreen} />
        <Stack.Screen name="MyCuratorLists" component={MyCuratorListsScreen} />
        <Stack.Screen name="CuratorEditor" component={CuratorEditorScreen} />
        <Stack.Screen name="Suggest" component={SuggestScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
