import { MINUTE } from "@pulse/domain/rules/time";
import { useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  locate,
  locateIfAllowed,
  watchPosition,
  type Fix,
  type Position,
} from "@/platform/location";

/** It names no owner, so the position is never stored. */
const POSITION_KEY = ["position"];
const FRESH_FOR = 2 * MINUTE;

/** Where the user is, once location is allowed. It never asks for permission. */
export function usePosition(): Position | null {
  const { data } = useQuery({
    queryKey: POSITION_KEY,
    async queryFn() {
      const fix = await locateIfAllowed();
      return fix.status === "found" ? fix.position : null;
    },
    staleTime: FRESH_FOR,
  });
  return data ?? null;
}

function remember(queries: QueryClient, position: Position): void {
  // A reading that began before permission was given would end by forgetting this one.
  void queries.cancelQueries({ queryKey: POSITION_KEY });
  queries.setQueryData(POSITION_KEY, position);
}

/** For a tap only, since it may ask for permission. What it finds reaches `usePosition`. */
export async function askPosition(queries: QueryClient, { precise = false } = {}): Promise<Fix> {
  const fix = await locate({ precise });
  if (fix.status === "found") remember(queries, fix.position);
  return fix;
}

export function useAskPosition(): () => Promise<Fix> {
  const queries = useQueryClient();
  return () => askPosition(queries);
}

/** Like `usePosition`, and it follows the user for as long as `isShown`. */
export function useFollowedPosition(isShown: boolean): Position | null {
  const queries = useQueryClient();
  const position = usePosition();
  const follows = isShown && position !== null;
  useEffect(() => {
    if (!follows) return;
    // If the watch cannot start, the dot stays where it was.
    const watch = watchPosition((to) => remember(queries, to)).catch(() => null);
    return () => void watch.then((stop) => stop?.());
  }, [follows, queries]);
  return position;
}
