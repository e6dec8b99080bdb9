import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { StackParams } from "./routes";

export const linking: LinkingOptions<StackParams> = {
  prefixes: ["pulse://"],
  config: {
    path: Platform.OS === "web" ? "app" : undefined,
    // Puts the tabs under a screen that a link opens, so that Back has somewhere to go.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Discover: "",
          Top10: "top10",
          Curators: "curators",
          Saved: "saved",
          Profile: "profile",
          Categories: "categories",
        },
      },
      Venue: "venue/:id",
      Search: "search",
      PlacesYouKnow: "places-you-know",
      AllVenues: "all/:category",
      MyPicks: "my-picks",
      HowPulseWorks: "how-pulse-works",
      List: "list/:id",
      SavedMap: "map",
      SharedList: "shared/:token",
      CuratorList: "curator-list/:id",
      MyCuratorLists: "my-curator-lists",
      CuratorEditor: "curator-editor",
      Suggest: "suggest",
      Email: "email/:mode",
    },
  },
};
