import { MAX_CHECK_INS } from "@pulse/domain/rules/limits";
import { randomUUID } from "node:crypto";
import {
  CHECK_IN,
  checkInRefusal,
  COUNTED_CHECK_INS,
  isExtraCheckIn,
  isImpossibleTrip,
  type CheckInAttempt,
  type CheckInRefusal,
} from "@pulse/domain/rules/check-in";
import { distanceMetres } from "@pulse/domain/rules/geo";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { isoTime } from "@pulse/domain/rules/time";
import { Standing } from "@pulse/domain/rules/weight";
import type { CheckIn, CheckInAnswer, CheckInRequest } from "@pulse/domain/schemas/check-ins";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import type { Network } from "../../infrastructure/network";
import { performOnce } from "./actions";
import { holdAddressCrowds } from "../fraud/address-crowds";
import { awardBadges } from "./badges";
import type { Context } from "../context";
import { replacePasses } from "../deck/stored-passes";
import { raiseFlag } from "../fraud/flags";
import { Refusal } from "../refusal";
import type { Caller } from "../accounts/sessions";
import { addPoints, presentProfile, type User } from "../accounts/users";

function explain(reason: CheckInRefusal, { distanceM, previousAt }: CheckInAttempt): Refusal {
  switch (reason) {
    case "low_accuracy":
      return new Refusal(
        422,
        reason,
        `A check-in needs a real position, accurate to ${CHECK_IN.worstAccuracyM} m.`
      );
    case "too_far":
      return new Refusal(422, reason, `Too far: come within ${CHECK_IN.maxDistanceM} m.`, {
        distance_m: Math.round(distanceM),
      });
    case "too_soon":
      return new Refusal(422, reason, "You checked in here recently. Try again later.", {
        retry_at: isoTime(previousAt! + CHECK_IN.cooldown),
      });
  }
}

export function presentCheckIn(row: Tables["check_ins"], user: User, venueId: string): CheckIn {
  const { id, lat, lng, accuracy_m, distance_m } = row;
  const ids = { id, user_id: user.user_id, venue_id: venueId };
  return { ...ids, lat, lng, accuracy_m, distance_m, created_at: isoTime(row.created_at) };
}

/** The user's latest check-in at a venue, and when the next is possible. */
export async function lastCheckIn(
  db: Queries,
  userKey: number,
  venueKey: number
): Promise<{ created_at: string; next_at: string } | null> {
  const { at } = await db
    .selectFrom("check_ins")
    .select((eb) => eb.fn.max<number | null>("created_at").as("at"))
    .where((eb) => eb.and({ user_key: userKey, venue_key: venueKey }))
    .executeTakeFirstOrThrow();
  return at === null ? null : { created_at: isoTime(at), next_at: isoTime(at + CHECK_IN.cooldown) };
}

async function standingOfNext(
  tx: Queries,
  userKey: number,
  venueKey: number,
  now: number
): Promise<Standing> {
  const counted = await tx
    .selectFrom("check_ins")
    .select("created_at")
    .where((eb) => eb.and({ user_key: userKey, venue_key: venueKey }))
    .where("standing", "in", [Standing.cleared, Standing.counted])
    .orderBy("created_at", "desc")
    .limit(COUNTED_CHECK_INS.most)
    .execute();
  const times = counted.map((row) => row.created_at);
  return isExtraCheckIn(times, now) ? Standing.extra : Standing.counted;
}

async function refuseIfFull(tx: Queries, userKey: number): Promise<void> {
  const { count } = await tx
    .selectFrom("check_ins")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("user_key", "=", userKey)
    .executeTakeFirstOrThrow();
  if (count < MAX_CHECK_INS) return;
  throw new Refusal(422, "check_in_limit", `One person can have up to ${MAX_CHECK_INS} check-ins.`);
}

export async function checkIn(
  ctx: Context,
  caller: Caller,
  request: CheckInRequest,
  network: Network
): Promise<CheckInAnswer> {
  const { catalogue } = await ctx.guide.current();
  const action = { kind: "check-in", actionId: request.action_id } as const;
  return performOnce(ctx, caller, action, async (tx, user, now) => {
    const venue = catalogue.listedVenue(request.venue_id);
    const latest = tx
      .selectFrom("check_ins")
      .innerJoin("venues", "venues.key", "check_ins.venue_key")
      .select(["check_ins.created_at as at", "venues.lat", "venues.lng"])
      .where("user_key", "=", user.key)
      .orderBy("check_ins.created_at", "desc")
      .limit(1);
    const lastHere = await latest.where("venue_key", "=", venue.key).executeTakeFirst();
    const attempt = {
      distanceM: distanceMetres(request, venue),
      accuracyM: request.accuracy_m ?? null,
      isMocked: request.mocked ?? false,
      previousAt: lastHere?.at ?? null,
      now,
    };
    const refusal = checkInRefusal(attempt);
    if (refusal) throw explain(refusal, attempt);
    await refuseIfFull(tx, user.key);

    const last = await latest.executeTakeFirst();
    await replacePasses(tx, [{ user_key: user.key, venue_key: venue.key }]);
    await holdAddressCrowds(ctx, tx, [{ user, venue, network }], now);
    const row = {
      id: randomUUID(),
      user_key: user.key,
      venue_key: venue.key,
      lat: request.lat,
      lng: request.lng,
      accuracy_m: attempt.accuracyM!,
      distance_m: attempt.distanceM,
      standing: await standingOfNext(tx, user.key, venue.key, now),
      created_at: now,
    };
    await tx.insertInto("check_ins").values(row).execute();
    if (last && isImpossibleTrip({ venue: last, at: last.at }, { venue, at: now })) {
      await raiseFlag(tx, user, { reason: "impossible_speed", occasion: row.id, created_at: now });
    }
    await addPoints(tx, user, USER_POINTS.checkin);
    await awardBadges(tx, user, { checkIns: 1 }, now);
    return { checkin: presentCheckIn(row, user, venue.id), profile: presentProfile(user) };
  });
}
