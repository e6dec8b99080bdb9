import KDBush from "kdbush";
import { distanceMetres, METRES_PER_DEGREE, type Point } from "@pulse/domain/rules/geo";
import { groupBy } from "../infrastructure/collections";
import type { Database } from "../infrastructure/database/database";
import { given } from "../infrastructure/database/values";
import { writeVenuesInBatches } from "./batches";

/** About a quarter of an hour on foot, past which nobody would say "near". */
const NEAR_M = 1000;
/** Holds that circle anywhere up to 60° north. */
const NEAR_DEGREES = (2 * NEAR_M) / METRES_PER_DEGREE;
/** A search widens by these steps, so that in a crowded centre it ends after a few venues. */
const WIDENING = [1 / 64, 1 / 16, 1 / 4, 1];

interface Located extends Point {
  neighbourhood: string | null;
}
type Change = { key: number; near_neighbourhood: string | null };

/** Gives the function that finds the neighbourhood of the nearest of these venues that has one. */
function neighbourhoodFinder(venues: readonly Located[]): (point: Point) => string | null {
  const known = venues.filter(({ neighbourhood }) => neighbourhood);
  const index = new KDBush(known.length);
  for (const { lng, lat } of known) index.add(lng, lat);
  index.finish();

  return (point) => {
    for (const share of WIDENING) {
      const [nearest] = index
        .within(point.lng, point.lat, NEAR_DEGREES * share)
        .map((at) => ({ at, metres: distanceMetres(point, known[at]!) }))
        .filter(({ metres }) => metres <= NEAR_M * share)
        .sort((a, b) => a.metres - b.metres || a.at - b.at);
      if (nearest) return known[nearest.at]!.neighbourhood;
    }
    return null;
  };
}

/** Tells a city's venues without a neighbourhood which one of their district they are near. */
export async function fillNearNeighbourhoods(db: Database, cityKey: number): Promise<void> {
  const venues = await db.read
    .selectFrom("venues")
    .select(["key", "district", "lat", "lng", "neighbourhood", "near_neighbourhood"])
    .where("city_key", "=", cityKey)
    .orderBy("key")
    .execute();
  const changes = [...groupBy(venues, ({ district }) => district).values()].flatMap((together) => {
    const find = neighbourhoodFinder(together);
    return together.flatMap((venue): Change[] => {
      const near_neighbourhood = venue.neighbourhood ? null : find(venue);
      return near_neighbourhood === venue.near_neighbourhood
        ? []
        : [{ key: venue.key, near_neighbourhood }];
    });
  });

  await writeVenuesInBatches(db, changes, async (tx, rows, revision) => {
    await tx
      .updateTable("venues")
      .from(given<Change>({ key: "bigint", near_neighbourhood: "text" }, rows))
      .set((eb) => ({ near_neighbourhood: eb.ref("given.near_neighbourhood"), revision }))
      .whereRef("venues.key", "=", "given.key")
      .execute();
  });
}
