import type { Point } from "@pulse/domain/rules/geo";
import { bestSpelling, bestSpellings, foldName } from "@pulse/domain/rules/names";
import type { MultiPolygon } from "geojson";
import whichPolygon from "which-polygon";
import type { Queries } from "../../infrastructure/database/database";

/** About 200 m. Boundaries follow the shore, which leaves piers and boats just outside. */
const SHORE_DEGREES = 0.002;
/** About 30 m, by which a simplified border may be off. */
const BORDER_DEGREES = 0.0003;

export type DistrictShapes = ReadonlyMap<string, MultiPolygon>;

/** Tells a venue's district from its position, or else from what somebody typed. */
export class DistrictFinder {
  private readonly query;
  private readonly outlined;
  private readonly inUse;

  /** `inUse` holds the districts that the city's venues name. */
  constructor(shapes: DistrictShapes, inUse: readonly string[] = []) {
    const features = [...shapes].map(([name, geometry]) => ({
      type: "Feature" as const,
      properties: { name },
      geometry,
    }));
    this.query = whichPolygon({ type: "FeatureCollection", features });
    this.outlined = bestSpellings([...shapes.keys()]);
    this.inUse = bestSpellings(inUse);
  }

  districtAt(point: Point): string | undefined {
    const inside = this.query([point.lng, point.lat]);
    if (inside) return inside.name;
    const near = this.namesWithin(SHORE_DEGREES, point);
    return new Set(near).size === 1 ? near[0] : undefined;
  }

  districtOf(point: Point, typed: string): string {
    const folded = foldName(typed);
    const outlined = this.outlined.get(folded);
    const around = this.districtAt(point);
    if (!around) return outlined ?? bestSpelling([this.inUse.get(folded) ?? typed, typed]);
    if (!outlined || outlined === around) return around;
    return this.namesWithin(BORDER_DEGREES, point).includes(outlined) ? outlined : around;
  }

  private namesWithin(margin: number, { lat, lng }: Point): string[] {
    const near = this.query.bbox([lng - margin, lat - margin, lng + margin, lat + margin]);
    return near.map(({ name }) => name);
  }
}

export async function readOutlines(db: Queries, cityKey: number): Promise<DistrictShapes> {
  const rows = await db
    .selectFrom("district_outlines")
    .select(["name", "outline"])
    .where("city_key", "=", cityKey)
    .execute();
  return new Map(rows.map(({ name, outline }) => [name, JSON.parse(outline)]));
}

/** The commonest first. A venue that is being edited is left out, so that its spelling can be mended. */
export async function districtsInUse(
  db: Queries,
  cityKey: number,
  editedKey = 0
): Promise<string[]> {
  const venues = await db
    .selectFrom("venues")
    .select("district")
    .where("city_key", "=", cityKey)
    .where("key", "!=", editedKey)
    .groupBy("district")
    .orderBy((eb) => eb.fn.countAll(), "desc")
    .execute();
  return venues.map(({ district }) => district);
}
