import type { Point } from "@pulse/domain/rules/geo";
import { SECOND } from "@pulse/domain/rules/time";
import { Latitude, Longitude } from "@pulse/domain/schemas/common";
import { z } from "zod";

/** Half of the app's own timeout, so that straight lines still reach it in time. */
const TIMEOUT = 5 * SECOND;

/** Left unlimited, a stop beyond the router's map is moved to its nearest street, however far. */
const METRES_TO_A_STREET = 300;

const Route = z.object({
  distance: z.number().min(0),
  geometry: z.object({ coordinates: z.array(z.tuple([Longitude, Latitude], z.number())).min(2) }),
});
const Answer = z.object({ code: z.literal("Ok"), routes: z.tuple([Route], z.unknown()) });

/** `failure` is fit for a log: the errors behind it may quote the URL, and so the stops. */
export type RouterResult = { points: Point[]; metres: number } | { failure: string };

/** Asks an OSRM-compatible server, which writes its coordinates as longitude, latitude. */
export async function askRouter(baseUrl: string, stops: readonly Point[]): Promise<RouterResult> {
  const path = stops.map(({ lat, lng }) => `${lng.toFixed(6)},${lat.toFixed(6)}`).join(";");
  const radiuses = stops.map(() => METRES_TO_A_STREET).join(";");
  const url = `${baseUrl}/route/v1/foot/${path}?overview=full&geometries=geojson&radiuses=${radiuses}`;
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT), redirect: "manual" });
    if (!response.ok) {
      await response.body?.cancel();
      return { failure: `HTTP ${response.status}` };
    }
    const answer = Answer.safeParse(await response.json());
    if (!answer.success) return { failure: "no route in the answer" };
    const [{ distance, geometry }] = answer.data.routes;
    return { points: geometry.coordinates.map(([lng, lat]) => ({ lat, lng })), metres: distance };
  } catch (error) {
    const { name, cause } = error as Error & { cause?: { code?: string } };
    return { failure: cause?.code ?? name };
  }
}
