import { sql } from "kysely";
import type { Queries } from "../database";
import { startsAt } from "./columns";

/** Release 0.1.0 could offer a pair again while it was open. The newest offer stays. */
async function closeTwinOffers(db: Queries): Promise<void> {
  await sql`
    update duel_offers set closed = 1 where id in (
      select id from (
        select id, row_number() over (
          partition by user_key, left_key + right_key, abs(left_key - right_key)
          order by created_at desc, id
        ) as age
        from duel_offers where closed = 0
      ) as offers where age > 1
    )`.execute(db);
}

export async function reviseDeck(db: Queries): Promise<void> {
  await db.schema.alterTable("deck_counts").addColumn("guesses", "integer", startsAt(0)).execute();
  await closeTwinOffers(db);
}
