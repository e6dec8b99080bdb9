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
  };
  curator_items: { list_id: string; venue_key: number; position: number };
}
