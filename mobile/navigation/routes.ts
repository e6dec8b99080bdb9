import type { View } from "@pulse/domain/rules/pulse";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CategoryTab } from "@/data/device";

/** Where a route's `from` leads. A link can put anything there. */
export function categoryTab(params?: { from?: string }): CategoryTab {
  return params?.from === "Top10" ? "Top10" : "Discover";
}

export type TabParams = {
  Discover: undefined;
  Top10: { view?: View } | undefined;
  Curators: undefined;
  Saved: undefined;
  Profile: undefined;
  /** Has no button of its own: it shows in the place of the tab that it came from. */
  Categories: { from: CategoryTab };
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Open it through `useOpenVenue`, so that it shows at once. */
  Venue: { id: Venue["id"] };
  /** Only links lead here. */
  Top10Link: { city?: string; category?: string; view?: View };
  /** `search` opens with the keyboard up and the user's area, and `near` around their position. */
  Browse: { category?: string; search?: boolean; near?: boolean } | undefined;
  /** Without a city, the chosen one. */
  PlacesYouKnow: { city?: string; category?: string } | undefined;
  MyPicks: undefined;
  HowPulseWorks: undefined;
  /** The id "all" is All saved. */
  List: { id: string };
  SavedMap: { listId?: string } | undefined;
  /** With `report`, from the list's web page, it opens on the report sheet. */
  SharedList: { token: string; report?: string };
  CuratorList: { id: string };
  MyCuratorLists: undefined;
  CuratorEditor: { id?: string } | undefined;
  Suggest: { name?: string } | undefined;
  Email: { mode: "link" | "sign_in" | "delete" };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
