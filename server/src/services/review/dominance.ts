import { setImmediate as letOthersRun } from "node:timers/promises";
import { VIEWS } from "@pulse/domain/rules/pulse";
import { APPROVALS } from "@pulse/domain/rules/votes";
import { dominatesScore, pointsGiven } from "@pulse/domain/rules/watch-list";
import { chunked } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Guide } from "../guide/guide";
import type { ScoreRow } from "../guide/scores";
import { readSignals } from "../ranking/signals";
import { SUSPECT_COLUMNS, type Suspect } from "./identities";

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
    .select(SUSPECT_COLUMNS)
    .where("trust", ">", 0)
    .where(
      "key",
      "not in",
      db.selectFrom("watch_checks").select("user_key").where("venue_key", "=", venue)
    )
    .groupBy("key")
    .orderBy((eb) => eb.fn.countAll(), "desc")
    .orderBy((eb) => eb.fn.max("signals.created_at"), "desc")
    .orderBy("key")
    .execute();
}

/** The identity behind a score's largest share, unless it was checked, lost its weight or is gone. */
export async function findDominant(
  db: Queries,
  row: ScoreRow,
  computedAt: number
): Promise<Suspect | undefined> {
  let leader: Suspect | undefined;
  let most = 0;
  for (const backers of chunked(await readBackers(db, row.venue_key), USERS_PER_PAGE)) {
    (await readSignals(db, backers, computedAt)).forEach((user, index) => {
      const { points } = pointsGiven([user], row.venue_key, row.view, computedAt);
      if (points > most) [leader, most] = [backers[index], points];
    });
    await letOthersRun();
    if (most >= row.largest_share) break;
  }
  return dominatesScore(most, row.score) ? leader : undefined;
}
