import type { Point } from "@pulse/domain/rules/geo";
import { ROUTE_STOPS } from "@pulse/domain/rules/limits";
import type { View } from "@pulse/domain/rules/pulse";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Client } from "@/api/client";
import { fetchCuratorList, fetchCuratorLists, fetchMyCuratorLists } from "@/api/curators";
import { fetchCategories } from "@/api/directory";
import { fetchSharedList } from "@/api/lists";
import { dataOf, type RequestFailed, type Result } from "@/api/result";
import { fetchSuggestions } from "@/api/suggestions";
import { fetchTop10 } from "@/api/top10";
import { fetchVenue, searchVenues } from "@/api/venues";
import { fetchWalk } from "@/api/walks";
import { RETRY_INTERVAL } from "./app";
import { usePreferences, useUser } from "./hooks";

const TYPING_PAUSE = 200;

/** Its `data` is null for what the server has declared gone, which the device remembers too. */
export type Read<T> = UseQueryResult<T | null, RequestFailed>;

interface Options {
  /** Wiped with the identity, since the answer tells something about the user. */
  isPrivate?: boolean;
  /** Read again every 30 seconds while it is on screen. A failed read always is. */
  isLive?: boolean;
  enabled?: boolean;
}

type Load<T> = (api: Client) => Promise<Result<T>>;

function useCopy<T>(name: unknown[], load: Load<T>, options: Options): Read<T> {
  const { api, prefixes } = useUser();
  return useQuery({
    queryKey: [options.isPrivate ? prefixes.identity : prefixes.public, ...name],
    async queryFn() {
      const result = await load(api);
      return !result.ok && result.failure.kind === "refused" ? null : dataOf(result);
    },
    enabled: options.enabled,
    refetchInterval: ({ state }) => (options.isLive || state.error ? RETRY_INTERVAL : false),
  });
}

/** The stored copy shows at once, and is refreshed behind it whenever its screen gains focus. */
const useRead = <T>(name: unknown[], load: Load<T>, { enabled = true, ...options }: Options = {}) =>
  useCopy(name, load, { ...options, enabled: useIsFocused() && enabled });

const useChosenCity = () => usePreferences(({ city }) => city ?? "");

function useCategoriesQuery() {
  const city = useChosenCity();
  return [["categories", city] as unknown[], (api: Client) => fetchCategories(api, city)] as const;
}

export const useCategories = () => useRead(...useCategoriesQuery());

/** Every screen names categories, and a link may open any of them first. */
export const useLiveCategories = () => useCopy(...useCategoriesQuery(), { isLive: true }).data;

/** The chosen city's categories as last read, the empty ones included. It asks for nothing. */
export const useKnownCategories = () =>
  useCopy(...useCategoriesQuery(), { enabled: false }).data?.categories;

export const useTop10 = (city: string, category = "", view: View) =>
  useRead(["top10", city, category, view], (api) => fetchTop10(api, { city, category, view }), {
    isLive: true,
    enabled: category !== "",
  });

export const useVenue = (id: string) =>
  useRead(["venue", id], (api) => fetchVenue(api, id), { isPrivate: true, isLive: true });

export const useSharedList = (token: string) =>
  useRead(["shared", token], (api) => fetchSharedList(api, token), { isPrivate: true });

export function useCuratorLists() {
  const city = useChosenCity();
  return useRead(["curator-lists", city], (api) => fetchCuratorLists(api, city));
}

export const useCuratorList = (id: string, enabled: boolean) =>
  useRead(["curator-list", id], (api) => fetchCuratorList(api, id), { enabled });

export const useMyCuratorLists = () =>
  useRead(["my-curator-lists"], fetchMyCuratorLists, { isPrivate: true });

export const useMySuggestions = () =>
  useRead(["suggestions"], fetchSuggestions, { isPrivate: true });

// What people search for and where they walk is never stored: these keys name no owner.

export function useVenueSearch(city: string, q: string) {
  const { api } = useUser();
  return useInfiniteQuery({
    queryKey: ["search", city, q],
    async queryFn({ pageParam: cursor, signal }) {
      if (!cursor) await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE));
      if (signal.aborted) throw new Error("The user has typed on.");
      return dataOf(await searchVenues(api, { city, q, cursor }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.venues),
    enabled: q !== "",
    gcTime: 0,
  });
}

export function useWalk(stops: readonly Point[]) {
  const { api } = useUser();
  return useQuery({
    queryKey: ["walk", stops.map(({ lat, lng }) => [lat, lng])],
    queryFn: () => fetchWalk(api, stops).then(dataOf),
    enabled: stops.length >= ROUTE_STOPS.min,
    gcTime: 0,
  });
}
