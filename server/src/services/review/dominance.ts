import { setImmediate as letOthersRun } from "node:timers/promises";
import { EVENT_POINTS, shareInView, VIEWS, weighEvents } from "@pulse/domain/rules/pulse";
import { APPROVALS } from "@pulse/domain/rules/votes";
import { dominatesScore } from "@pulse/domain/rules/watch-list";
import { rounded } from "@pulse/domain/rules/weight";
import { chunked } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Guide } from "../guide/guide";
import type { ScoreRow } from "../guide/scores";
import { readSignals } from "../ranking/signals";
import { IDENTITY_COLUMNS, type IdentityRow } from "./identities";

const USERS_PER_PAGE = 50;

/** The ranked scores of which one identity gave over half, the best ranks first. */
export function dominatedScores({ scores }: Guide): ScoreRow[] {
  return VIEWS.flatMap((view) => [...scores[view].values()])
    .filter((row) => row.rank !== null && dominatesScore(row.largest_share, row.score))
    .sort((a, b) => a.rank! - b.rank! || a.venue_key - b.venue_key);
}

/** Whoever gave the venue points, those with the most and the latest such signals first. */
function readBackers(db: Queries, venue: number) {
  const signals = db
    .selectFrom("votes")
    .select(["user_key", "created_at"])
    .where("venue_key", "=", venue)
    .where("kind", "in", APPROVALS)
    .unionAll(
      db.selectFrom("check_ins").select(["user_key", "created_at"]).where("venue_key", "=", venue)
    )
    .unionAll(
      db.selectFrom("duels").select(["user_key", "created_at"]).where("winner_key", "=", venue)
    );
  return db
    .selectFrom(signals.as("signals"))
    .innerJoin("profiles", "profiles.key", "signals.user_key")
    .select(["key", "email_linked_at", ...IDENTITY_COLUMNS])
    .where("trust", ">", 0)
    .groupBy("key")
    .orderBy((eb) => eb.fn.countAll(), "desc")
    .orderBy((eb) => eb.fn.max("signals.created_at"), "desc")
    .orderBy("key")
    .execute();
}

/** The identity behind a score's largest share, unless it has since lost its weight or is gone. */
export async function findDominant(
  db: Queries,
  row: ScoreRow,
  computedAt: number
): Promise<IdentityRow | undefined> {
  let leader: IdentityRow | undefined;
  let most = 0;
  for (const backers of chunked(await readBackers(db, row.venue_key), USERS_PER_PAGE)) {
    (await readSignals(db, backers, computedAt)).forEach((user, index) => {
      let points = 0;
      weighEvents(user, computedAt, (venue, kind, weight, at) => {
        if (venue !== row.venue_key || at > computedAt) return;
        points += EVENT_POINTS[kind] * weight * shareInView(row.view, computedAt - at);
      });
      if (rounded(points) > most) [leader, most] = [backers[index], rounded(points)];
    });
    await letOthersRun();
    if (most >= row.largest_share) break;
  }
  return dominatesScore(most, row.score) ? leader : undefined;
}
