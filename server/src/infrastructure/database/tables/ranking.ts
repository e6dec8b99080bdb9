import type { View } from "@pulse/domain/rules/pulse";

export interface RankingTables {
  /** Only for venues with a signal in the view. */
  pulse_scores: {
    generation: number;
    venue_key: number;
    view: View;
    city_key: number;
    category_key: number;
    score: number;
    rank: number | null;
    prev_rank: number | null;
    distinct_voters: number;
    /** How many of each count in this view. */
    likes: number;
    skips: number;
    saves: number;
    /** `VenueScore.parts` as JSON. */
    parts: string;
    entered_at: number;
    moved_by: number;
    moved_at: number;
  };
}
