import type { Generated } from "kysely";

export interface ListTables {
  user_lists: {
    id: string;
    user_key: number;
    title: string;
    share_token: string | null;
    position: number;
    /** A deleted list stays as a marker, so that an older edit cannot bring it back. */
    deleted: Generated<number>;
    updated_at: number;
    /** A hash of each wording that a reviewer took the list down for, with spaces between. */
    taken_down_words: Generated<string>;
  };
  list_items: { list_id: string; venue_key: number; position: number };
  curator_lists: {
    id: string;
    user_key: number;
    city_key: number;
    title: string;
    intro: string;
    status: "draft" | "published";
    published_at: number | null;
    taken_down_words: Generated<string>;
  };
  curator_items: { list_id: string; venue_key: number; position: number };
}
