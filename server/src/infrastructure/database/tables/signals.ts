import type { Dealt } from "@pulse/domain/rules/deck-counts";
import type { VoteKind } from "@pulse/domain/rules/votes";
import type { Standing } from "@pulse/domain/rules/weight";
import type { Generated } from "kysely";

export interface SignalTables {
  /** A `Ballot`: the row stays, with a null `kind`, when its vote is withdrawn. */
  votes: {
    user_key: number;
    venue_key: number;
    kind: VoteKind | null;
    standing: Standing;
    dealt: Dealt;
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
  /** Who gave a venue a signal from one network in the last day, and when they last did. */
  address_marks: { address_hash: string; venue_key: number; user_key: number; created_at: number };
  /** In force until released, for as long as the user `canBeHeld`. A release is for good. */
  holds: {
    user_key: number;
    venue_key: number;
    released: Generated<number>;
    created_at: Generated<number>;
  };
  /** Identities that a reviewer has looked at, which no longer put this venue on the watch list. */
  watch_checks: { user_key: number; venue_key: number };
}
