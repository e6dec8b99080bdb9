import { isImpossibleTrip, leastSpeedKmh } from "@pulse/domain/rules/check-in";
import { distanceMetres } from "@pulse/domain/rules/geo";
import { calendarDay, DAY, isoTime, SECOND } from "@pulse/domain/rules/time";
import type { Evidence } from "@pulse/domain/schemas/review-fraud";
import type { Queries } from "../../infrastructure/database/database";
import type { FlagReason } from "../../infrastructure/database/tables/people";
import type { Guide } from "../guide/guide";

interface StoredFlag {
  user_key: number;
  install_id: string | null;
  reason: FlagReason;
  occasion: string;
  raised_at: number;
}

const VENUES_NAMED = 3;
const IDENTITIES_READ = 100;
/** A merge can have put the other side's check-ins between the two that were too far apart. */
const CHECK_INS_SEARCHED = 20;

async function daysSwipes(db: Queries, flag: StoredFlag): Promise<Evidence> {
  // A merge renames the occasion when both sides were flagged for the same day.
  const day = /^\d+$/.test(flag.occasion) ? Number(flag.occasion) : calendarDay(flag.raised_at);
  const allowance = await db
    .selectFrom("allowances")
    .select("swipes")
    .where((eb) => eb.and({ user_key: flag.user_key, day }))
    .executeTakeFirst();
  const date = isoTime(day * DAY).slice(0, 10);
  return { reason: "swipe_limit", day: date, swipes: allowance?.swipes ?? null };
}

async function installsVotes(db: Queries, guide: Guide, install: string): Promise<Evidence> {
  const flagged = db
    .selectFrom("profiles")
    .innerJoin("fraud_flags", "fraud_flags.user_key", "profiles.key")
    .where("install_id", "=", install)
    .where("reason", "=", "install_crowd");
  const { identity_count } = await flagged
    .select((eb) => eb.fn.count<number>("key").distinct().as("identity_count"))
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom("votes")
    .select((eb) => ["venue_key", eb.fn.countAll<number>().as("voters")])
    .where("user_key", "in", flagged.select("key").orderBy("key", "desc").limit(IDENTITIES_READ))
    .where("kind", "is not", null)
    .groupBy("venue_key")
    .orderBy("voters", "desc")
    .orderBy("venue_key")
    .limit(VENUES_NAMED)
    .execute();
  const venues = rows.map(({ venue_key, voters }) => ({
    venue: guide.present(guide.catalogue.venueAt(venue_key)!),
    identity_count: voters,
  }));
  return { reason: "install_crowd", identity_count, venues };
}

async function trip(db: Queries, guide: Guide, flag: StoredFlag): Promise<Evidence | null> {
  const rows = await db
    .selectFrom("check_ins")
    .select(["id", "venue_key", "created_at as at"])
    .where("user_key", "=", flag.user_key)
    .where("created_at", "<=", flag.raised_at)
    .orderBy("created_at", "desc")
    .limit(CHECK_INS_SEARCHED)
    .execute();
  const visits = rows.map((row) => ({ ...row, venue: guide.catalogue.venueAt(row.venue_key)! }));
  const to = visits.find(({ id }) => id === flag.occasion);
  if (!to) return null;
  const earlier = visits.filter((visit) => visit !== to);
  // Where a venue's position has been corrected since, the trip is shown as it looks now.
  const from = earlier.find((visit) => isImpossibleTrip(visit, to)) ?? earlier[0];
  if (!from) return null;
  const speed = leastSpeedKmh(from, to);
  return {
    reason: "impossible_speed",
    from: guide.present(from.venue),
    to: guide.present(to.venue),
    distance_m: Math.round(distanceMetres(from.venue, to.venue)),
    seconds: (to.at - from.at) / SECOND,
    speed_kmh: Number.isFinite(speed) ? Math.round(speed) : null,
  };
}

/** Gives a function that tells what lies behind a flag. It reads each install's crowd only once. */
export function evidenceReader(db: Queries, guide: Guide) {
  const crowds = new Map<string, Evidence>();
  return async (flag: StoredFlag): Promise<Evidence | null> => {
    if (flag.reason === "swipe_limit") return daysSwipes(db, flag);
    if (flag.reason === "impossible_speed") return trip(db, guide, flag);
    const install = flag.install_id;
    if (install === null) return null;
    if (!crowds.has(install)) crowds.set(install, await installsVotes(db, guide, install));
    return crowds.get(install)!;
  };
}
