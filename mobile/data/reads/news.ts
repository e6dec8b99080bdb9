import { RECOMPUTE_INTERVAL } from "@pulse/domain/rules/pulse";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { Placing } from "../deck/news";
import { useUser } from "../hooks";

/** Looks at each visit. Its key names no owner, or it would look again after every swipe. */
export function useNews(city: string): Placing | null {
  const { id, deck } = useUser();
  useQuery({
    queryKey: ["news", id, city],
    queryFn: () => deck.news.look(city),
    staleTime: RECOMPUTE_INTERVAL,
    enabled: useIsFocused(),
  });
  return useStore(deck.news.latest, (news) => (news?.venue.city === city ? news : null));
}
