import { STRAY_ENDING } from "@pulse/domain/rules/links";
import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import { API_URL } from "@/api/address";
import type { StackParams } from "./routes";

/** The path that a link means, with each of its parameters once. */
function mended(link: string): string {
  const [path = "", query] = link
    .split("#")[0]!
    .split("?", 2)
    .map((part) => part.replace(STRAY_ENDING, ""));
  const params = new URLSearchParams(Object.fromEntries(new URLSearchParams(query)));
  // The tab has no city or category of its own: it shows the chosen ones.
  const namesList = params.has("city") || params.has("category");
  const screen = namesList ? path.replace(/\btop10$/, "t") : path;
  return `${screen}?${params}`;
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: API_URL ? ["pulse://", API_URL] : ["pulse://"],
  getStateFromPath: (link, config) => getStateFromPath(mended(link), config),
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
      // The one-letter paths are the server's pages, which a phone opens here.
      Venue: { path: "venue/:id", alias: ["v/:id"] },
      Top10Link: { path: "t/:city/:category?/:view?", alias: ["t"] },
      Browse: { path: "browse", alias: ["search", "all/:category"] },
      PlacesYouKnow: "places-you-know",
      MyPicks: "my-picks",
      HowPulseWorks: "how-pulse-works",
      List: "list/:id",
      SavedMap: "map",
      SharedList: { path: "shared/:token", alias: ["s/:token"] },
      CuratorList: "curator-list/:id",
      MyCuratorLists: "my-curator-lists",
      CuratorEditor: "curator-editor",
      Suggest: "suggest",
      Email: "email/:mode",
    },
  },
};
