import { SWIPES_PER_DUEL } from "@pulse/domain/rules/duels";
import type { VoteKind } from "@pulse/domain/rules/votes";
import { networkOf } from "../../infrastructure/network";
import { checkIn } from "../../services/voting/check-ins";
import type { Context } from "../../services/context";
import { offerDuels } from "../../services/deck/duel-offers";
import { answerDuel } from "../../services/voting/duels";
import type { CityRow, StoredVenue } from "../../services/guide/catalogue";
import { applySwipes } from "../../services/voting/swipes";
import { createUser } from "../../services/accounts/users";
import type { Dice } from "./dice";
import { SAMPLE_INSTALL } from "./redate";

const SWIPES_PER_VISIT = 10 * SWIPES_PER_DUEL;
const DUELS_PER_VISIT = 2;
const LINKED_SHARE = 0.35;
const CHECK_IN_SHARE = 0.6;
const HERE = networkOf("127.0.0.1");

export interface Town {
  city: CityRow;
  /** How good each venue is, by id; 0 is average. */
  quality: Map<string, number>;
  venues: StoredVenue[];
}

function judge(dice: Dice, quality: number): VoteKind {
  if (dice.roll() > 1 / (1 + Math.exp(-0.8 - quality))) return "skip";
  return dice.roll() < 0.2 ? "save" : "like";
}

/** One invented person's evening with the app, through the same services as a real one's. */
export async function inventVisit(ctx: Context, dice: Dice, town: Town, number: number) {
  const now = ctx.clock.now();
  const cards = dice.draw(town.venues, SWIPES_PER_VISIT);
  const swipes = cards.map((venue) => ({ venue, kind: judge(dice, town.quality.get(venue.id)!) }));
  const is_anonymous = Number(dice.roll() > LINKED_SHARE);

  const caller = await ctx.db.write(async (tx) => {
    const install_id = `${SAMPLE_INSTALL}${number}`;
    const user = await createUser(tx, { is_anonymous, install_id, created_at: now });
    await tx
      .insertInto("deals")
      .values(cards.map(({ key }) => ({ user_key: user.key, venue_key: key, created_at: now })))
      .execute();
    const made = { user, actionId: undefined, actedAt: now, network: HERE };
    await applySwipes(
      ctx,
      tx,
      swipes.map((swipe) => ({ ...swipe, ...made })),
      now
    );
    return { key: user.key, role: user.role, tokenHash: "", signedInAt: now };
  });

  const { offers } = await offerDuels(ctx, caller, { city: town.city.slug });
  const luck = dice.spread();
  // Offers come in the order of their random ids, and the sample must be the same each time.
  offers.sort((a, b) => a.left.lat - b.left.lat);
  for (const { id, left, right } of offers.slice(0, DUELS_PER_VISIT)) {
    const lead = town.quality.get(left.id)! - town.quality.get(right.id)! + luck;
    await answerDuel(ctx, caller, { offer_id: id, winner_id: (lead > 0 ? left : right).id });
  }

  const favourite = swipes.find(({ kind }) => kind === "save")?.venue;
  if (favourite && dice.roll() < CHECK_IN_SHARE) {
    const { id, lat, lng } = favourite;
    await checkIn(ctx, caller, { venue_id: id, lat, lng, accuracy_m: 20 }, HERE);
  }
}
