/** The only names under which screen views are counted, so that no free text can be sent as one. */
export const SCREENS = [
  "Discover",
  "Top10",
  "Curators",
  "Saved",
  "Profile",
  "Categories",
  "Venue",
  "Browse",
  "PlacesYouKnow",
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

/** With the two that apps of 0.2.0 send for Browse, and that stored counts hold. */
export const COUNTED_SCREENS = [...SCREENS, "Search", "AllVenues"] as const;
export type ScreenName = (typeof COUNTED_SCREENS)[number];
