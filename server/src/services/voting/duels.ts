import { randomUUID } from "node:crypto";
import { DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { allowanceDay } from "@pulse/domain/rules/time";
import { signalWeight, Standing } from "@pulse/domain/rules/weight";
import type { DuelRequest } from "@pulse/domain/schemas/duels";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { Queries } from "../../infrastructure/database/database";
import type { Network } from "../../infrastructure/network";
import { actedAt, performOnce } from "./actions";
import { readAllowance, storeAllowances } from "./allowances";
import { awardBadges } from "./badges";
import type { Context } from "../context";
import { closeOffer } from "../deck/stored-offers";
import { holdAddressCrowds } from "../fraud/address-crowds";
import { readHolds } from "../fraud/holds";
import { Refusal } from "../refusal";
import type { Caller } from "../accounts/sessions";
import { addPoints, presentProfile, type User } from "../accounts/users";

const unknownOffer = () =>
  new Refusal(404, "unknown_offer", "This duel was not offered to you, or is no longer open.");

async function recordDuel(
  tx: Queries,
  user: User,
  duel: { winner_key: number; loser_key: number; created_at: number },
  now: number
): Promise<void> {
  const allowance = await readAllowance(tx, user.key, allowanceDay(duel.created_at, now));
  if (++allowance.duels > DUELS_PER_DAY) {
    throw new Refusal(422, "duel_limit", `A day has ${DUELS_PER_DAY} duels, and they are used up.`);
  }
  await storeAllowances(tx, "duels", [allowance]);
  const standing = Standing.counted;
  const heldAt = (await readHolds(tx, [user], now)).get(user.key);
  const isHeld = heldAt?.has(duel.winner_key) || heldAt?.has(duel.loser_key);
  const weight = signalWeight(user, standing, isHeld);
  await tx
    .insertInto("duels")
    .values({ ...duel, id: randomUUID(), user_key: user.key, standing, weight })
    .execute();
  await addPoints(tx, user, USER_POINTS.duel);
  const counts = await tx
    .selectFrom("duels")
    .select((eb) => eb.fn.countAll<number>().as("duels"))
    .where("user_key", "=", user.key)
    .executeTakeFirstOrThrow();
  await awardBadges(tx, user, counts, now);
}

export async function answerDuel(
  ctx: Context,
  caller: Caller,
  request: DuelRequest,
  network: Network
): Promise<ProfileAnswer> {
  const { catalogue } = await ctx.guide.current();
  const action = { kind: "duel", actionId: request.action_id } as const;
  return performOnce(ctx, caller, action, async (tx, user, now) => {
    const offer = await closeOffer(tx, user.key, request.offer_id, now);
    if (!offer) throw unknownOffer();

    if (request.winner_id !== null) {
      const [left, right] = [catalogue.venueAt(offer.left_key), catalogue.venueAt(offer.right_key)];
      if (!catalogue.isListed(left) || !catalogue.isListed(right)) throw unknownOffer();
      const winnerKey = catalogue.findVenue(request.winner_id)?.key;
      const [winner, loser] = left.key === winnerKey ? [left, right] : [right, left];
      if (winner.key !== winnerKey) {
        throw new Refusal(
          400,
          "invalid_request",
          "winner_id is neither of the two venues offered."
        );
      }
      await holdAddressCrowds(
        ctx,
        tx,
        [left, right].map((venue) => ({ user, venue, network })),
        now
      );
      const created_at = actedAt(request.acted_at, user, now);
      await recordDuel(tx, user, { winner_key: winner.key, loser_key: loser.key, created_at }, now);
    }
    return { profile: presentProfile(user) };
  });
}
