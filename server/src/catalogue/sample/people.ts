import { Dealt } from "@pulse/domain/rules/deck-counts";
import type { VoteKind } from "@pulse/domain/rules/votes";
import { networkOf } from "../../infrastructure/network";
import type { Caller } from "../../services/accounts/sessions";
import { createUser, type User } from "../../services/accounts/users";
import type { Context } from "../../services/context";
import { storeDeals } from "../../services/deck/deals";
import { offerDuels } from "../../services/deck/duel-offers";
import { applyPasses } from "../../services/deck/passes";
import type { CityRow, StoredVenue } from "../../services/guide/catalogue";
import { checkIn } from "../../services/voting/check-ins";
import { answerDuel } from "../../services/voting/duels";
import { applySwipes } from "../../services/voting/swipes";
import type { Dice } from "./dice";
import { SAMPLE_INSTALL } from "./redate";

const KNOWN_VENUES = 28;
const PASSES = 16;
/** How many times likelier a person is to know a venue in their own district. */
const HOME_ADVANTAGE = 2;
const SHARE_WHO = { link: 0.35, duel: 0.4, checkIn: 0.25 };
const DUELS_PER_VISIT = 2;
const HERE = networkOf("127.0.0.1");

export interface Town {
  city: CityRow;
  /** How good each venue is, by id; 0 is average. */
  quality: Map<string, number>;
  venues: StoredVenue[];
}

export function callerOf({ key, role, created_at }: User): Caller {
  return { key, role, tokenHash: "", signedInAt: created_at };
}

function judge(dice: Dice, quality: number): VoteKind {
  if (dice.roll() > 1 / (1 + Math.exp(-1 - 0.7 * quality))) return "skip";
  return dice.roll() < 0.15 ? "save" : "like";
}

/** The town's venues, those that one person is likeliest to know first. */
function byAcquaintance(dice: Dice, { venues, quality }: Town): StoredVenue[] {
  const home = dice.pick(venues).district;
  const chanceOf = ({ id, district }: StoredVenue) =>
    Math.exp(0.2 * quality.get(id)!) * (district === home ? HOME_ADVANTAGE : 1);
  return venues
    .map((venue) => ({ venue, lot: dice.roll() ** (1 / chanceOf(venue)) }))
    .sort((a, b) => b.lot - a.lot)
    .map(({ venue }) => venue);
}

async function playDuels(ctx: Context, dice: Dice, town: Town, caller: Caller): Promise<void> {
  const { offers } = await offerDuels(ctx, caller, { city: town.city.slug });
  for (const { id, left, right } of offers.slice(0, DUELS_PER_VISIT)) {
    const lead = town.quality.get(left.id)! - town.quality.get(right.id)! + dice.spread();
    await answerDuel(ctx, caller, { offer_id: id, winner_id: (lead > 0 ? left : right).id }, HERE);
  }
}

/** One invented person's evening with the app, through the same services as a real one's. */
export async function inventVisit(
  ctx: Context,
  dice: Dice,
  town: Town,
  number: number
): Promise<void> {
  const now = ctx.clock.now();
  const shown = byAcquaintance(dice, town).slice(0, KNOWN_VENUES + PASSES);
  const cards = shown.map(({ key }) => ({ venue_key: key, dealt: Dealt.withoutArea }));
  const passed = shown.slice(KNOWN_VENUES).map(({ key }) => key);
  const votes = shown
    .slice(0, KNOWN_VENUES)
    .map((venue) => ({ venue, kind: judge(dice, town.quality.get(venue.id)!) }));
  const is_anonymous = Number(dice.roll() > SHARE_WHO.link);

  const caller = await ctx.db.write(async (tx) => {
    const install_id = `${SAMPLE_INSTALL}${number}`;
    const user = await createUser(tx, { is_anonymous, install_id, created_at: now });
    await storeDeals(tx, [{ userKey: user.key, cards, after: [] }], now);
    const made = { user, actionId: undefined, actedAt: now, network: HERE };
    const swipes = votes.map((vote) => ({ ...vote, ...made }));
    await applySwipes(ctx, tx, swipes, now);
    await applyPasses(ctx, tx, { ...made, venues: passed }, now);
    return callerOf(user);
  });

  if (dice.roll() < SHARE_WHO.duel) await playDuels(ctx, dice, town, caller);
  const favourite = votes.find(({ kind }) => kind === "save")?.venue;
  if (favourite && dice.roll() < SHARE_WHO.checkIn) {
    const { id, lat, lng } = favourite;
    await checkIn(ctx, caller, { venue_id: id, lat, lng, accuracy_m: 20 }, HERE);
  }
}
