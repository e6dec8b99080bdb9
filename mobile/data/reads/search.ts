import { roundedPosition, type Area } from "@pulse/domain/rules/area";
import { foldName } from "@pulse/domain/rules/names";
import type { SearchAnswer, Venue } from "@pulse/domain/schemas/venues";
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { dataOf } from "@/api/result";
import { fetchDeck, searchVenues, type Search } from "@/api/venues";
import { useUser } from "../hooks";

export type VenuePages = UseInfiniteQueryResult<Venue[]>;

type Pages = InfiniteData<SearchAnswer, string | undefined>;

const TYPING_PAUSE = 150;

/** Their keys name no owner, so what people look for is never stored. */
const PAGES = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: SearchAnswer) => page.next_cursor,
  // Other people's votes can move a venue from one page to the next.
  select: ({ pages }: Pages): Venue[] => [
    ...new Map(pages.flatMap(({ venues }) => venues.map((one) => [one.id, one] as const))).values(),
  ],
  gcTime: 0,
};

/** What stays of the last letter's results until the next one's come, so that nothing flickers. */
function stillMatching({ pages }: Pages, q: string): Pages {
  const venues = pages[0]!.venues.filter(({ name }) => foldName(name).includes(foldName(q)));
  return { pages: [{ venues, next_cursor: null }], pageParams: [undefined] };
}

/** Null asks for nothing. */
export function useVenueSearch(wanted: Search | null, area?: Area): VenuePages {
  const { api } = useUser();
  const { q = "", near, ...rest } = wanted ?? { city: "" };
  const query = { ...rest, q: q || undefined, near: near && roundedPosition(near) };
  return useInfiniteQuery({
    ...PAGES,
    queryKey: ["search", q, query, area] as const,
    async queryFn({ pageParam: cursor, signal }) {
      if (q && !cursor) await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE));
      if (signal.aborted) throw new Error("The user has typed on.");
      return dataOf(await searchVenues(api.impatient(), { ...query, cursor }, area));
    },
    placeholderData(shown, last) {
      const lastQ = last?.queryKey[1];
      return shown && q && lastQ && lastQ !== q ? stillMatching(shown, q) : undefined;
    },
    enabled: wanted !== null,
  });
}

/** The venues that the user has not answered, those that they are likeliest to know first. */
export function useKnownVenues(
  wanted: { city: string; category?: string; limit: number },
  area?: Area
): VenuePages {
  const { api, id } = useUser();
  return useInfiniteQuery({
    ...PAGES,
    queryKey: ["known", id, wanted, area],
    queryFn: async ({ pageParam: cursor }) =>
      dataOf(await fetchDeck(api.impatient(), { ...wanted, order: "known", cursor }, area)),
    // Reading them again would take away the rows that have just been voted on.
    staleTime: ({ state }) => (state.data ? "static" : 0),
  });
}
