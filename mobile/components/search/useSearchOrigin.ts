import type { Point } from "@pulse/domain/rules/geo";
import { useState } from "react";
import { usePosition } from "@/data/position";

/** The first position known on this screen. A later one would start its list again in mid-read. */
export function useSearchOrigin(): Point | undefined {
  const position = usePosition() ?? undefined;
  const [origin, setOrigin] = useState(position);
  if (position && !origin) setOrigin(position);
  return origin;
}
