import type { Venue } from "@pulse/domain/schemas/venues";
import { useNavigation } from "@react-navigation/native";
import { create } from "zustand";

/** Not a route parameter, because those end up in the browser's address bar. */
const useLastOpened = create<{ venue: Venue | null }>(() => ({ venue: null }));

/** Opens a venue's screen, which starts from what the card or row already knew. */
export function useOpenVenue(): (venue: Venue) => void {
  const navigation = useNavigation();
  return (venue) => {
    useLastOpened.setState({ venue });
    navigation.navigate("Venue", { id: venue.id });
  };
}

export function useOpenedVenue(id: string): Venue | null {
  return useLastOpened(({ venue }) => (venue?.id === id ? venue : null));
}
