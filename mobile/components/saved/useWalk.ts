import type { Point } from "@pulse/domain/rules/geo";
import { ROUTE_STOPS } from "@pulse/domain/rules/limits";
import { straightWalk, type Walk } from "@pulse/domain/rules/walks";
import { useEffect, useEffectEvent, useState } from "react";
import { fetchWalk } from "@/api/walks";

/** Straight lines show at once, and stay if the server cannot be reached. */
export function useWalk(stops: readonly Point[]): { walk: Walk | null; isLoading: boolean } {
  const straight = stops.length >= ROUTE_STOPS.min ? straightWalk(stops) : null;
  const question = straight && JSON.stringify(straight.points);
  const [answer, setAnswer] = useState<{ to: string; walk: Walk | null } | null>(null);
  const ask = useEffectEvent(() => fetchWalk(stops));

  useEffect(() => {
    if (!question) return;
    let isStale = false;
    void ask().then((result) => {
      if (!isStale) setAnswer({ to: question, walk: result.ok ? result.data : null });
    });
    return () => void (isStale = true);
  }, [question]);

  if (answer && answer.to === question) return { walk: answer.walk ?? straight, isLoading: false };
  return { walk: straight, isLoading: straight !== null };
}
