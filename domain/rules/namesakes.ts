import { distanceMetres, type Point } from "./geo";
import { foldName } from "./names";

/** Two venues of one name that lie this close are the same venue, not branches. */
export const SAME_SPOT_M = 25;

export interface NamedPoint extends Point {
  name: string;
}

/** A band of latitude is 111 m wide, more than any distance asked about. */
const BANDS_PER_DEGREE = 1000;

interface Entry<T> {
  point: NamedPoint;
  item: T;
}

/** Finds things of one name near a point, without comparing every branch of a chain. */
export class Namesakes<T> {
  private readonly bands = new Map<string, Entry<T>[]>();

  add(point: NamedPoint, item: T): void {
    const key = `${foldName(point.name)} ${Math.floor(point.lat * BANDS_PER_DEGREE)}`;
    const band = this.bands.get(key);
    if (band) band.push({ point, item });
    else this.bands.set(key, [{ point, item }]);
  }

  within(metres: number, of: NamedPoint): { item: T; distance: number }[] {
    const name = foldName(of.name);
    const band = Math.floor(of.lat * BANDS_PER_DEGREE);
    return [band - 1, band, band + 1]
      .flatMap((at) => this.bands.get(`${name} ${at}`) ?? [])
      .map(({ point, item }) => ({ item, distance: distanceMetres(point, of) }))
      .filter(({ distance }) => distance <= metres);
  }
}
