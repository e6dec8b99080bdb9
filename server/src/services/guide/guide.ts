import type { View } from "@pulse/domain/rules/pulse";
import type { Ranks } from "@pulse/domain/rules/ranking";
import type { Venue } from "@pulse/domain/schemas/venues";
import { perBoard, type Board, type StoredVenue, type Catalogue } from "./catalogue";
import { rankedRow, type Scores } from "./scores";

/** What every reader sees alike: the catalogue, with one computation's ranking. */
export class Guide {
  readonly catalogue: Catalogue;
  readonly scores: Scores;

  constructor(catalogue: Catalogue, scores: Scores) {
    this.catalogue = catalogue;
    this.scores = scores;
  }

  /** Ranks by venue key, best first. A venue hidden or moved since the computation leaves no gap. */
  ranking(board: Board, view: View): Map<number, number> {
    return this.rankings(board)[view];
  }

  ranksOf(venue: StoredVenue): Ranks {
    const { trend, all_time } = this.rankings(this.catalogue.boardOf(venue));
    return { trend: trend.get(venue.key) ?? null, all_time: all_time.get(venue.key) ?? null };
  }

  /** A venue as the API gives it. */
  present(venue: StoredVenue): Venue {
    const counted = this.scores.all_time.get(venue.key);
    return {
      id: venue.id,
      name: venue.name,
      city: this.catalogue.cityAt(venue.city_key).slug,
      category: this.catalogue.categoryAt(venue.category_key).slug,
      district: venue.district,
      address: venue.address,
      neighbourhood: venue.neighbourhood,
      near_neighbourhood: venue.near_neighbourhood,
      branch: venue.branch,
      opening_hours: venue.opening_hours,
      website: venue.website,
      tags: venue.tags,
      lat: venue.lat,
      lng: venue.lng,
      photo_urls: venue.photo_urls,
      ranks: this.ranksOf(venue),
      likes: counted?.likes ?? 0,
      skips: counted?.skips ?? 0,
      status: venue.status,
      from_osm: venue.from_osm === 1,
      from_overture: venue.from_overture === 1,
      from_foursquare: venue.from_foursquare === 1,
    };
  }

  /** In the order given, hidden ones too. */
  presentAll(keys: readonly number[]): Venue[] {
    return keys.flatMap((key) => {
      const venue = this.catalogue.venueAt(key);
      return venue ? [this.present(venue)] : [];
    });
  }

  private readonly rankings = perBoard((board) => {
    const rankingIn = (view: View) => {
      const rows = [...board.venues.values()]
        .map((venue) => rankedRow(this.scores, view, venue))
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
