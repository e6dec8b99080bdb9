import type { Generated } from "kysely";

export interface DeckTables {
  deals: { user_key: number; venue_key: number; created_at: number };
  duel_offers: {
    id: string;
    user_key: number;
    left_key: number;
    right_key: number;
    closed: Generated<number>;
    created_at: number;
  };
  passes: { user_key: number; venue_key: number; created_at: number; action_id: string | null };
}
