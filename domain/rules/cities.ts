import { distanceMetres, type Point } from "./geo";
import { foldName } from "./names";

interface CentredCity {
  slug: string;
  name: string;
  status: "live" | "soon";
  center_lat: number;
  center_lng: number;
}

/**
 * In kilometres from the centre. A point within `core` is surely in the city. One within `reach`
 * may be, and is accepted when the row or the command says so.
 */
interface Extent {
  core: number;
  reach: number;
}

const EXTENTS: Record<string, Extent> = {
  istanbul: { core: 50, reach: 90 },
  ankara: { core: 40, reach: 100 },
  izmir: { core: 28, reach: 100 },
  alacati: { core: 4, reach: 15 },
  bodrum: { core: 18, reach: 35 },
};
const USUAL_EXTENT: Extent = { core: 15, reach: 50 };

const kilometresFrom = (city: CentredCity, point: Point): number =>
  distanceMetres({ lat: city.center_lat, lng: city.center_lng }, point) / 1000;

const isWithin = (ring: keyof Extent, city: CentredCity, point: Point): boolean =>
  kilometresFrom(city, point) <= (EXTENTS[city.slug] ?? USUAL_EXTENT)[ring];

export const isWithinReach = (city: CentredCity, point: Point): boolean =>
  isWithin("reach", city, point);

/** Whether a new centre would leave most of the city's venues outside its core, or its reach. */
export function leavesVenuesBehind(
  city: CentredCity,
  moved: CentredCity,
  venues: readonly Point[]
): boolean {
  return (["core", "reach"] as const).some((ring) => {
    const within = (one: CentredCity) =>
      venues.filter((venue) => isWithin(ring, one, venue)).length;
    return within(city) - within(moved) > venues.length / 2;
  });
}

const swap = ({ lat, lng }: Point): Point => ({ lat: lng, lng: lat });

const isInTurkey = ({ lat, lng }: Point): boolean =>
  lat >= 35.5 && lat <= 42.5 && lng >= 25.5 && lng <= 45;

/** For a new city's centre: it lies abroad as written, and in Turkey the other way round. */
export const isSwappedCentre = (centre: Point): boolean =>
  !isInTurkey(centre) && isInTurkey(swap(centre));

/** Looks a city up by slug or name. In "Alaçatı/İzmir" the first city named is meant. */
export function cityFinder<City extends CentredCity>(
  cities: readonly City[]
): (text: string) => City | undefined {
  const byName = new Map(
    cities.flatMap((city) => [city.slug, city.name].map((name) => [foldName(name), city] as const))
  );
  return (text) =>
    [text, ...text.split(/[/,(-]/)].map((part) => byName.get(foldName(part))).find(Boolean);
}

type Located<City> = { city: City } | { problem: string };

const SWAPPED = { problem: "latitude and longitude are swapped" };

/**
 * Checks a point against the city named for it, or finds the only city that it can be in.
 * A city that is only announced takes no ground from another.
 */
export function locate<City extends CentredCity>(
  point: Point,
  named: City | undefined,
  cities: readonly City[]
): Located<City> {
  const swapped = swap(point);
  const around = cities.filter((city) => isWithin("core", city, point));
  const live = around.filter(({ status }) => status === "live");

  if (!named) {
    const [surely, rival] = live.length > 0 ? live : around;
    if (surely && !rival) return { city: surely };
    if (!surely && cities.some((city) => isWithin("core", city, swapped))) return SWAPPED;
    return { problem: "the coordinates do not tell the city; add a city column or --city" };
  }
  if (around.includes(named)) return { city: named };
  if (isWithin("core", named, swapped)) return SWAPPED;
  if (live[0]) {
    return { problem: `the coordinates are outside ${named.name}, in the city of ${live[0].name}` };
  }
  if (isWithin("reach", named, point)) return { city: named };
  if (isWithin("reach", named, swapped)) return SWAPPED;
  const distance = Math.round(kilometresFrom(named, point));
  return {
    problem: `the coordinates are far outside ${named.name}, ${distance} km from its centre`,
  };
}
