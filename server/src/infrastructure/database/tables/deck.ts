import type { Counts, Dealt } from "@pulse/domain/rules/deck-counts";
import type { Generated } from "kysely";

export interface DeckTables {
  /** Derived from votes and passes after each recompute. */
  deck_counts: Counts & { venue_key: number };
  /** One row, whose number tells servers that the counts have changed. */
  deck_refreshes: { number: number };
  deals: { user_key: number; venue_key: number; dealt: Dealt; created_at: number };
  /** The venues last dealt to a user, oldest first, as JSON. It keeps namesakes apart across hands. */
  recent_cards: { user_key: number; venue_keys: string; created_at: number };
  duel_offers: {
    id: string;
    user_key: number;
    left_key: number;
    right_key: number;
    closed: Generated<number>;
    created_at: number;
    answered_at: number | null;
  };
  passes: {
    user_key: number;
    venue_key: number;
    /** `Dealt.never` also for a pass that came in a crowd, so that it teaches nothing. */
    dealt: Dealt;
    /** An undone pass stays, to shut out older ones that arrive late. */
    undone: number;
    created_at: number;
    action_id: string | null;
  };
  /** How many identities passed a dealt card from one network today. */
  pass_crowds: { day: number; address_hash: string; venue_key: number; identities: number };
}
