import type { View } from "@pulse/domain/rules/pulse";
import type { Ranks } from "@pulse/domain/rules/ranking";
import type { Venue } from "@pulse/domain/schemas/venues";
import { perBoard, type Board, type Place, type Places } from "./places";
import { rankedRow, type Scores } from "./scores";

/** What every reader sees alike: the catalogue, with one computation's ranking. */
export class Guide {
  readonly places: Places;
  readonly scores: Scores;

  constructor(places: Places, scores: Scores) {
    this.places = places;
    this.scores = scores;
  }

  /** Ranks by venue key, best first. A venue hidden or moved since the computation leaves no gap. */
  ranking(board: Board, view: View): Map<number, number> {
    return this.rankings(board)[view];
  }

  ranksOf(place: Place): Ranks {
    const { trend, all_time } = this.rankings(this.places.boardOf(place));
    return { trend: trend.get(place.key) ?? null, all_time: all_time.get(place.key) ?? null };
  }

  /** A venue as the API gives it. */
  present(place: Place): Venue {
    return {
      id: place.id,
      name: place.name,
      city: this.places.cityAt(place.city_key).slug,
      category: this.places.categoryAt(place.category_key).slug,
      district: place.district,
      lat: place.lat,
      lng: place.lng,
      photo_urls: place.photo_urls,
      ranks: this.ranksOf(place),
      status: place.status,
      from_osm: place.from_osm === 1,
    };
  }

  /** In the order given, hidden ones too. */
  presentAll(keys: readonly number[]): Venue[] {
    return keys.flatMap((key) => {
      const place = this.places.venueAt(key);
      return place ? [this.present(place)] : [];
    });
  }

  private readonly rankings = perBoard((board) => {
    const rankingIn = (view: View) => {
      const rows = [...board.venues.values()]
        .map((place) => rankedRow(this.scores, view, place))
        .filter((row) => row !== undefined)
        .sort((a, b) => a.rank - b.rank);
      return new Map(rows.map((row, index) => [row.venue_key, index + 1]));
    };
    return { trend: rankingIn("trend"), all_time: rankingIn("all_time") };
  });
}

/** Remembers something derived from a board until that board or the ranking changes. */
export function perRankedBoard<T>(
  derive: (guide: Guide, board: Board) => T
): (guide: Guide, board: Board) => T {
  const byGuide = new WeakMap<Guide, (board: Board) => T>();
  return (guide, board) => {
    if (!byGuide.has(guide)) {
      byGuide.set(
        guide,
        perBoard((changed) => derive(guide, changed))
      );
    }
    return byGuide.get(guide)!(board);
  };
}
