import type { Point } from "@pulse/domain/rules/geo";
import { useEffect, useEffectEvent } from "react";
import { regionOf, type Region } from "./framing";

/** Moves the map when pins come or go or the user is first found: a step or a press keeps the zoom. */
export function useFraming(
  pins: readonly Point[],
  user: Point | null | undefined,
  isReady: boolean,
  show: (region: Region) => void
) {
  const subject = JSON.stringify([regionOf(pins), Boolean(user)]);
  const showAll = useEffectEvent(() => show(regionOf(pins, user)));
  useEffect(() => {
    if (isReady) showAll();
  }, [subject, isReady]);
}
