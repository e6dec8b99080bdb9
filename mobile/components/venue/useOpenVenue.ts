import type { View as RankingView } from "@pulse/domain/rules/pulse";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useNavigation } from "@react-navigation/native";
import { create } from "zustand";

interface Opened {
  venue: Venue;
  /** The ranking that it was opened from. */
  view?: RankingView;
}

/** Not route parameters, because those end up in the browser's address bar. */
const useLastOpened = create<Opened | null>(() => null);

/** Opens a venue's screen, which starts from what the card or row already knew. */
export function useOpenVenue(): (venue: Venue, view?: RankingView) => void {
  const navigation = useNavigation();
  return (venue, view) => {
    useLastOpened.setState({ venue, view }, true);
    navigation.navigate("Venue", { id: venue.id });
  };
}

export function useOpened(id: string): Opened | null {
  return useLastOpened((opened) => (opened?.venue.id === id ? opened : null));
}
