import type { VoteKind } from "@pulse/domain/rules/votes";
import type { Standing } from "@pulse/domain/rules/weight";

export interface SignalTables {
  /** A `Ballot`: the row stays, with a null `kind`, when its vote is withdrawn. */
  votes: {
    user_key: number;
    venue_key: number;
    kind: VoteKind | null;
    standing: Standing;
    dealt: number;
    weight: number;
    created_at: number;
    acted_at: number;
    points: number;
    /** The bookmark. */
    saved_at: number | null;
    /** A `Vote` as JSON. */
    before_save: string | null;
    /** A `BallotState` as JSON. */
    before_swipe: string | null;
    id: string;
    action_id: string | null;
  };
  duels: {
    id: string;
    user_key: number;
    winner_key: number;
    loser_key: number;
    standing: Standing;
    weight: number;
    created_at: number;
  };
  check_ins: {
    id: string;
    user_key: number;
    venue_key: number;
    lat: number;
    lng: number;
    accuracy_m: number;
    distance_m: number;
    standing: Standing;
    created_at: number;
  };
  /** Which anonymous identities backed a venue from one network in the last day. */
  address_marks: {
    address_hash: string;
    venue_key: number;
    user_key: number;
    held: number;
    created_at: number;
  };
}
