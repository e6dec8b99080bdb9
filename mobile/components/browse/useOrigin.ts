import { roundedPosition } from "@pulse/domain/rules/area";
import { distanceMetres } from "@pulse/domain/rules/geo";
import { useState } from "react";
import { usePosition } from "@/data/position";
import type { Position } from "@/platform/location";

/** A position that drifts by less must not start a list again in mid-read. */
const MOVED_M = 200;

/** Where a list measures from. It is rounded as the server gets it, so distances come in order. */
export function useOrigin(): Position | undefined {
  const position = usePosition();
  const [origin, setOrigin] = useState<Position>();
  if (position && (!origin || distanceMetres(origin, position) > MOVED_M))
    setOrigin({ ...position, ...roundedPosition(position) });
  return origin;
}
