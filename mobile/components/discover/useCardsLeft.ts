import { useCategories } from "@/stores/catalogue";
import { useVotedCounts } from "@/stores/votes";

/** How many of a city's venues the user has yet to vote on, by category slug. */
export function useCardsLeft(city: string): Record<string, number> {
  const voted = useVotedCounts(city);
  return Object.fromEntries(
    useCategories(city).map(({ slug, venue_count }) => [
      slug,
      Math.max(0, venue_count - (voted[slug] ?? 0)),
    ])
  );
}
