/** The only names under which screen views are counted, so that no free text can be sent as one. */
export const SCREENS = [
  "Discover",
  "Top10",
  "Curators",
  "Saved",
  "Profile",
  "Categories",
  "Venue",
  "Search",
  "PlacesYouKnow",
  "AllVenues",
  "MyPicks",
  "HowPulseWorks",
  "List",
  "SavedMap",
  "SharedList",
  "Top10Link",
  "CuratorList",
  "MyCuratorLists",
  "CuratorEditor",
  "Suggest",
  "Email",
] as const;

export type ScreenName = (typeof SCREENS)[number];
