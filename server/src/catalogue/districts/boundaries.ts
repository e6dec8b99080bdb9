import type { MultiPolygon } from "geojson";
import { z } from "zod";
import { isWithinReach } from "@pulse/domain/rules/cities";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { foldName } from "@pulse/domain/rules/names";
import type { CityRow } from "../../services/guide/catalogue";
import { DistrictFinder, type DistrictShapes } from "../../services/guide/district-finder";
import { ImportError } from "../import-error";
import { naming } from "../readers/bytes";
import { readFeatures } from "../readers/features";
import type { Feature } from "../readers/json-features";
import { asProperName } from "../rows/casing";
import { readText } from "../rows/details";

export const DistrictName = readText(TEXT_LENGTHS.district);

/** Folded, best first: municipal data, OpenStreetMap, geoBoundaries, GADM, HDX and Nominatim. */
const NAME_KEYS = "ilce ilceadi district name nametr ad adi shapename name2 adm2tr displayname";
/** OpenStreetMap's admin_level for an ilçe. */
const DISTRICT_LEVEL = "6";

const Polygons = z.array(z.array(z.array(z.array(z.number()).min(2)).min(3)).min(1));

function nameOf({ properties }: Feature): string | undefined {
  const byKey = new Map(Object.entries(properties).map(([key, value]) => [foldName(key), value]));
  const name = NAME_KEYS.split(" ")
    .map((key) => byKey.get(key))
    .find((value): value is string => typeof value === "string" && value !== "");
  const valid = DistrictName.safeParse(name?.split(",")[0]).data;
  return valid && asProperName(valid);
}

/** By name. A district may come as several features, one for each island. */
function shapesOf(features: readonly Feature[]): Map<string, MultiPolygon> {
  const areas = features.filter(({ geometry }) => String(geometry.type).endsWith("Polygon"));
  const atLevel = areas.filter((area) => String(area.properties.admin_level) === DISTRICT_LEVEL);
  const shapes = new Map<string, MultiPolygon>();
  for (const area of atLevel.length > 0 ? atLevel : areas) {
    const refuse = (fault: string) =>
      new ImportError(`feature ${features.indexOf(area) + 1} ${fault}`);
    const name = nameOf(area);
    const { type, coordinates } = area.geometry;
    const polygons = Polygons.safeParse(type === "Polygon" ? [coordinates] : coordinates).data;
    if (!name) throw refuse("has no usable name property");
    if (!polygons) throw refuse("has a broken polygon");
    if (polygons.flat(2).some(([lng = 0, lat = 0]) => Math.abs(lng) > 180 || Math.abs(lat) > 90)) {
      throw refuse("is not in degrees; export the layer again in EPSG:4326 (WGS 84)");
    }
    const earlier = shapes.get(name)?.coordinates ?? [];
    shapes.set(name, { type: "MultiPolygon", coordinates: [...earlier, ...polygons] });
  }
  if (shapes.size === 0) {
    throw new ImportError("the file holds no boundary polygons; export them as GeoJSON or KML");
  }
  return shapes;
}

/** The districts that a city's venues can lie in, out of a file that may cover the country. */
export function districtsAround(city: CityRow, shapes: DistrictShapes): DistrictShapes {
  const central = new DistrictFinder(shapes).districtAt({
    lat: city.center_lat,
    lng: city.center_lng,
  });
  const reaches = ({ coordinates }: MultiPolygon): boolean =>
    coordinates.flat(2).some(([lng = 0, lat = 0]) => isWithinReach(city, { lat, lng }));
  return new Map([...shapes].filter(([name, shape]) => name === central || reaches(shape)));
}

export function readBoundaries(path: string): Promise<DistrictShapes> {
  return naming(path, async () => {
    const features: Feature[] = [];
    await readFeatures(path, (feature) => features.push(feature));
    return shapesOf(features);
  });
}
