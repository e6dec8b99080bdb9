import { useVotedCounts } from "@/data/hooks";
import { useKnownCategories } from "@/data/reads/categories";

/** How many of a city's venues the user has yet to vote on, by category slug. */
export function useCardsLeft(city: string): Record<string, number> {
  const voted = useVotedCounts(city);
  return Object.fromEntries(
    (useKnownCategories() ?? []).map(({ slug, venue_count }) => [
      slug,
      Math.max(0, venue_count - (voted[slug] ?? 0)),
    ])
  );
}
