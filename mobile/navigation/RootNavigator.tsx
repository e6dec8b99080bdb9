import { SCREENS } from "@pulse/domain/rules/screens";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useRef, useState } from "react";
import { sendScreenView } from "@/api/events";
import { useResumeCode } from "@/components/account/useResumeCode";
import { useAreaUpkeep } from "@/components/city/useArea";
import { useCity } from "@/components/city/useCity";
import { useApp } from "@/data/hooks";
import { useLiveCategories } from "@/data/reads/categories";
import { newId } from "@/platform/ids";
import { BrowseScreen } from "@/screens/BrowseScreen";
import { CuratorListScreen } from "@/screens/CuratorListScreen";
import { HowPulseWorksScreen } from "@/screens/HowPulseWorksScreen";
import { MyCuratorListsScreen } from "@/screens/MyCuratorListsScreen";
import { MyPicksScreen } from "@/screens/MyPicksScreen";
import { PlacesYouKnowScreen } from "@/screens/PlacesYouKnowScreen";
import { SharedListScreen } from "@/screens/SharedListScreen";
import { Top10LinkScreen } from "@/screens/Top10LinkScreen";
import { VenueScreen } from "@/screens/VenueScreen";
import { useTheme } from "@/theme/useTheme";
import { gateScreen } from "./CityGate";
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

function CityUpkeep() {
  useLiveCategories();
  useAreaUpkeep();
  return null;
}

/** A phone keeps the link that started the app, which would open again after a sign-out. */
const laterLinking = { ...linking, getInitialURL: () => null };

export function RootNavigator({ isFirstUser }: { isFirstUser: boolean }) {
  const { scheme, colors } = useTheme();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  useResumeCode();
  const city = useCity();
  const { nobody } = useApp();
  // New at each start of the app, and never stored.
  const [sessionId] = useState(newId);
  const reportedKey = useRef<string>(undefined);

  const reportCurrentScreen = () => {
    const route = navigationRef.getCurrentRoute();
    const screen = SCREENS.find((name) => name === route?.name);
    if (!route || !screen || route.key === reportedKey.current) return;
    reportedKey.current = route.key;
    // Only the route's name is sent, since its parameters name venues and lists.
    void sendScreenView(nobody, { screen, session_id: sessionId });
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={isFirstUser ? linking : laterLinking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
      onReady={reportCurrentScreen}
      onStateChange={reportCurrentScreen}
    >
      {city && <CityUpkeep />}
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={gateScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Venue" component={VenueScreen} />
        <Stack.Screen name="Top10Link" component={Top10LinkScreen} />
        <Stack.Screen name="Browse" component={BrowseScreen} />
        <Stack.Screen name="PlacesYouKnow" component={PlacesYouKnowScreen} />
        <Stack.Screen name="MyPicks" component={MyPicksScreen} />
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
