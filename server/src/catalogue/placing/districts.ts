import whichPolygon from "which-polygon";
import { z } from "zod";
import type { Point } from "@pulse/domain/rules/geo";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { foldName } from "@pulse/domain/rules/names";
import { text } from "@pulse/domain/schemas/common";
import { ImportError } from "../import-error";
import { naming, readUtf8 } from "../readers/bytes";
import { readFeatures, type Feature } from "../readers/geojson";

export type DistrictFinder = (point: Point) => string | undefined;

export const DistrictName = text(TEXT_LENGTHS.district);

const Rings = z.array(z.array(z.array(z.number()).min(2)).min(3)).min(1);
const Boundary = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: Rings }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(Rings) }),
]);

/** Folded, best first: municipal data, OpenStreetMap, geoBoundaries, GADM, HDX and Nominatim. */
const NAME_KEYS = "ilce ilceadi district name nametr ad adi shapename name2 adm2tr displayname";
/** OpenStreetMap's admin_level for an ilçe. */
const DISTRICT_LEVEL = "6";
/** About 200 m. Boundaries follow the shore, which leaves piers and boats just outside. */
const SHORE_DEGREES = 0.002;

function nameOf({ properties }: Feature): string | undefined {
  const byKey = new Map(Object.entries(properties).map(([key, value]) => [foldName(key), value]));
  const name = NAME_KEYS.split(" ")
    .map((key) => byKey.get(key))
    .find((value): value is string => typeof value === "string" && value !== "");
  return DistrictName.safeParse(name?.split(",")[0]).data;
}

function districtFinder(features: readonly Feature[]): DistrictFinder {
  const areas = features.filter(({ geometry }) => String(geometry.type).endsWith("Polygon"));
  const atLevel = areas.filter((area) => String(area.properties.admin_level) === DISTRICT_LEVEL);
  const boundaries = (atLevel.length > 0 ? atLevel : areas).map((area) => {
    const name = nameOf(area);
    const geometry = Boundary.safeParse(area.geometry).data;
    if (!name || !geometry) {
      const fault = name ? "a broken polygon" : "no usable name property";
      throw new ImportError(`feature ${features.indexOf(area) + 1} has ${fault}`);
    }
    return { type: "Feature" as const, properties: { name }, geometry };
  });
  if (boundaries.length === 0) throw new ImportError("the file holds no boundary polygons");

  const query = whichPolygon({ type: "FeatureCollection", features: boundaries });
  return ({ lat, lng }) => {
    const inside = query([lng, lat]);
    if (inside) return inside.name;
    const margin = SHORE_DEGREES;
    const near = query.bbox([lng - margin, lat - margin, lng + margin, lat + margin]);
    return new Set(near.map(({ name }) => name)).size === 1 ? near[0]?.name : undefined;
  };
}

export function readDistricts(path: string): Promise<DistrictFinder> {
  return naming(path, async () => {
    const features: Feature[] = [];
    await readFeatures(readUtf8(path), (feature) => features.push(feature));
    return districtFinder(features);
  });
}
