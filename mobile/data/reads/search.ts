import { roundedPosition } from "@pulse/domain/rules/area";
import type { SearchQuery } from "@pulse/domain/schemas/venues";
import { useInfiniteQuery } from "@tanstack/react-query";
import { dataOf } from "@/api/result";
import { searchVenues } from "@/api/venues";
import { useUser } from "../hooks";

const TYPING_PAUSE = 200;

/** Its key names no owner, so what people search for is never stored. Null asks for nothing. */
export function useVenueSearch(wanted: Omit<SearchQuery, "limit" | "cursor"> | null) {
  const { api } = useUser();
  const query = { ...wanted, near: wanted?.near && roundedPosition(wanted.near) };
  return useInfiniteQuery({
    queryKey: ["search", query],
    async queryFn({ pageParam: cursor, signal }) {
      if (query.q && !cursor) await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE));
      if (signal.aborted) throw new Error("The user has typed on.");
      return dataOf(await searchVenues(api, { ...query, cursor }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.venues),
    enabled: wanted !== null,
    gcTime: 0,
  });
}
