import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { Queries } from "../database";

/** Gives every venue in a list its bookmark. It casts no vote, so no score changes. */
export async function bookmarkListedVenues(db: Queries): Promise<void> {
  const { rows } = await sql<{ user_key: number; venue_key: number; at: number }>`
    select lists.user_key, items.venue_key, max(lists.updated_at) as at
    from list_items as items
    join user_lists as lists on lists.id = items.list_id
    left join votes on votes.user_key = lists.user_key and votes.venue_key = items.venue_key
    where votes.saved_at is null
    group by lists.user_key, items.venue_key`.execute(db);
  for (const { user_key, venue_key, at } of rows) {
    await sql`
      insert into votes
        (user_key, venue_key, id, standing, dealt, weight, points, created_at, acted_at, saved_at)
      values (${user_key}, ${venue_key}, ${randomUUID()}, 0, 0, 0, 0, ${at}, ${at}, ${at})
      on conflict (user_key, venue_key) do update set saved_at = ${at}`.execute(db);
  }
}
