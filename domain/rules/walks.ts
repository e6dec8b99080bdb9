import { distanceMetres, type Point } from "./geo";

export interface Walk {
  /** "straight" when no router could say where the streets go. */
  kind: "walking" | "straight";
  points: Point[];
  distance_m: number;
}

export function straightWalk(stops: readonly Point[]): Walk {
  const points = stops.map(({ lat, lng }) => ({ lat, lng }));
  const legs = points.slice(1).map((point, index) => distanceMetres(points[index]!, point));
  const distance_m = Math.round(legs.reduce((sum, leg) => sum + leg, 0));
  return { kind: "straight", points, distance_m };
}
