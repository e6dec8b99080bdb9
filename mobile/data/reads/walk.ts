import type { Point } from "@pulse/domain/rules/geo";
import { ROUTE_STOPS } from "@pulse/domain/rules/limits";
import { useQuery } from "@tanstack/react-query";
import { dataOf } from "@/api/result";
import { fetchWalk } from "@/api/walks";
import { useUser } from "../hooks";

/** Its key names no owner, so where people walk is never stored. */
export function useWalk(stops: readonly Point[]) {
  const { api } = useUser();
  return useQuery({
    queryKey: ["walk", stops.map(({ lat, lng }) => [lat, lng])],
    queryFn: () => fetchWalk(api, stops).then(dataOf),
    enabled: stops.length >= ROUTE_STOPS.min,
    gcTime: 0,
  });
}
