import type { SearchAnswer } from "@pulse/domain/schemas/venues";
import { useEffect, useState } from "react";
import { searchVenues } from "@/api/venues";

const TYPING_PAUSE = 200;

interface Found extends SearchAnswer {
  query: string;
  hasFailed: boolean;
}

const NOTHING: Found = { query: "", venues: [], next_cursor: null, hasFailed: false };

/** The last results stay while the next ones load, and a late answer to an old query is dropped. */
export function useVenueSearch(city: string, query: string) {
  const [found, setFound] = useState(NOTHING);
  const [wanted, setWanted] = useState<{ of: Found } | null>(null);
  const isCurrent = found.query === query;
  const continued = isCurrent && wanted?.of === found ? found : null;
  const isLoading = !isCurrent || continued !== null;

  useEffect(() => {
    if (!isLoading) return;
    let isStale = false;
    const load = async () => {
      if (!query) return setFound(NOTHING);
      const before = continued ?? NOTHING;
      const result = await searchVenues({
        city,
        q: query,
        cursor: before.next_cursor ?? undefined,
      });
      if (isStale) return;
      if (!result.ok) return setFound({ ...before, query, hasFailed: true });
      const venues = [...before.venues, ...result.data.venues];
      setFound({ query, venues, next_cursor: result.data.next_cursor, hasFailed: false });
    };
    const timer = setTimeout(load, continued ? 0 : TYPING_PAUSE);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [city, query, continued, isLoading]);

  return {
    venues: found.venues,
    hasMore: isCurrent && found.next_cursor !== null,
    hasFailed: isCurrent && found.hasFailed,
    isLoading,
    /** Fetches the next page, or the one that failed. */
    loadMore: () => setWanted({ of: found }),
  };
}
