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
  // Apps of 0.2.0 send these for Browse, and stored counts hold them.
  "Search",
  "AllVenues",
] as const;

export type ScreenName = (typeof SCREENS)[number];
