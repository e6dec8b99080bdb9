import { foldName } from "@pulse/domain/rules/names";
import type { VenueTag } from "@pulse/domain/rules/tags";
import type { Selectable } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { Refusal, unknownVenue } from "../refusal";

export type CityRow = Selectable<Tables["cities"]>;
export type CategoryRow = Selectable<Tables["categories"]>;
export type VenueRow = Selectable<Tables["venues"]>;

export interface StoredVenue extends Omit<VenueRow, "photo_urls" | "tags"> {
  tags: VenueTag[];
  photo_urls: string[];
  foldedName: string;
}

/** The active venues of one city and category: what one Top 10 and one pile of cards are made of. */
export interface Board {
  venues: Map<number, StoredVenue>;
  /** Rises with each change, so that whatever was derived from the board is known to be stale. */
  version: number;
}

export const boardName = (venue: { city_key: number; category_key: number }): string =>
  `${venue.city_key}:${venue.category_key}`;

/** The cities, and the categories in display order, retired ones too. */
export async function readDirectory(
  db: Queries
): Promise<Pick<Catalogue, "cities" | "categories">> {
  const categories = db.selectFrom("categories").selectAll().orderBy("sort").orderBy("key");
  return {
    cities: await db.selectFrom("cities").selectAll().orderBy("key").execute(),
    categories: await categories.execute(),
  };
}

/** The whole catalogue in memory, updated row by row. */
export class Catalogue {
  cities: CityRow[] = [];
  /** Retired ones too; see `openCategories`. */
  categories: CategoryRow[] = [];
  /** Changes after each load, and never returns to an earlier value. */
  edition = 0;
  private readonly byKey = new Map<number, StoredVenue>();
  private readonly byId = new Map<string, StoredVenue>();
  private readonly byCity = new Map<number, Map<number, StoredVenue>>();
  /** By city key, then category key. */
  private readonly boards: Board[][] = [];
  private readonly keysByName = new Map<string, number[]>();

  put(row: VenueRow): void {
    const venue = {
      // Not after the spread, where Node 20 gives each venue a shape of its own, slow to read.
      foldedName: foldName(row.name),
      ...row,
      photo_urls: JSON.parse(row.photo_urls),
      tags: JSON.parse(row.tags),
    };
    const previous = this.byId.get(row.id);
    if (previous) {
      const board = this.boardOf(previous);
      board.venues.delete(previous.key);
      board.version++;
      this.byCity.get(previous.city_key)?.delete(previous.key);
      // A merge changes the key, and a request under way may still hold the old one.
      this.byKey.set(previous.key, venue);
    }
    this.byKey.set(row.key, venue);
    this.byId.set(row.id, venue);
    if (row.merged_into) return;

    const board = this.boardOf(venue);
    if (venue.status === "active") board.venues.set(row.key, venue);
    board.version++;
    this.byCity.set(row.city_key, (this.byCity.get(row.city_key) ?? new Map()).set(row.key, venue));
    if (previous?.foldedName !== venue.foldedName) {
      // A former name keeps its key, and `namesakes` sees through that.
      const keys = this.keysByName.get(venue.foldedName);
      if (keys) keys.push(row.key);
      else this.keysByName.set(venue.foldedName, [row.key]);
    }
  }

  get size(): number {
    return this.byKey.size;
  }

  get openCategories(): CategoryRow[] {
    return this.categories.filter((category) => !category.retired);
  }

  city(slug: string): CityRow {
    const city = this.cities.find((candidate) => candidate.slug === slug);
    if (!city) throw new Refusal(404, "unknown_city", `There is no city "${slug}".`);
    return city;
  }

  liveCity(slug: string): CityRow {
    const city = this.city(slug);
    if (city.status === "live") return city;
    throw new Refusal(422, "city_not_live", `${city.name} is not open yet.`);
  }

  category(slug: string): CategoryRow {
    const category = this.categories.find((one) => one.slug === slug && !one.retired);
    if (!category) throw new Refusal(404, "unknown_category", `There is no category "${slug}".`);
    return category;
  }

  cityAt(key: number): CityRow {
    return this.cities.find((city) => city.key === key)!;
  }

  categoryAt(key: number): CategoryRow {
    return this.categories.find((category) => category.key === key)!;
  }

  /** Hidden ones too. Undefined only for a venue added since this guide was fetched. */
  venueAt(key: number): StoredVenue | undefined {
    return this.byKey.get(key);
  }

  /** Hidden ones too. A merged venue's id gives the venue that stayed. */
  findVenue(id: string): StoredVenue | undefined {
    const venue = this.byId.get(id);
    return venue?.merged_into ? this.byKey.get(venue.merged_into) : venue;
  }

  isListed(venue: StoredVenue | undefined): venue is StoredVenue {
    return venue?.status === "active" && this.cityAt(venue.city_key).status === "live";
  }

  listedVenue(id: string): StoredVenue {
    const venue = this.findVenue(id);
    if (!this.isListed(venue)) throw unknownVenue();
    return venue;
  }

  boardOf(venue: { city_key: number; category_key: number }): Board {
    const inCity = (this.boards[venue.city_key] ??= []);
    return (inCity[venue.category_key] ??= { venues: new Map(), version: 0 });
  }

  /** The boards of a live city: one category's, or all of them. */
  boardsIn(citySlug: string, categorySlug: string | undefined): Board[] {
    const city_key = this.liveCity(citySlug).key;
    const categories = categorySlug ? [this.category(categorySlug)] : this.openCategories;
    return categories.map(({ key }) => this.boardOf({ city_key, category_key: key }));
  }

  /** Hidden ones too, in no order. */
  venuesIn(city: CityRow): StoredVenue[] {
    return [...(this.byCity.get(city.key)?.values() ?? [])];
  }

  /** A city's venues of just this name, hidden ones too, oldest first. */
  namesakes(city: CityRow, name: string): StoredVenue[] {
    const folded = foldName(name);
    return [...new Set(this.keysByName.get(folded))]
      .sort((a, b) => a - b)
      .map((key) => this.byKey.get(key)!)
      .filter((venue) => venue.foldedName === folded && venue.city_key === city.key);
  }
}

/** Remembers something derived from a board until that board changes. */
export function perBoard<T>(derive: (board: Board) => T): (board: Board) => T {
  const derived = new Map<Board, { version: number; value: T }>();
  return (board) => {
    const known = derived.get(board);
    if (known?.version === board.version) return known.value;
    const value = derive(board);
    derived.set(board, { version: board.version, value });
    return value;
  };
}
