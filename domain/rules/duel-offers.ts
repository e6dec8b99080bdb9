import { OFFERS_AHEAD, OFFERS_PER_VENUE, pickPairs, SWIPES_PER_DUEL, type Pair } from "./duels";
import { opinionOf, type BallotState } from "./votes";

/** How well a user can judge a venue. `known` is skipped or checked in at. */
export const Familiarity = { stranger: 0, seen: 1, saved: 2, known: 3, liked: 4 } as const;
export type Familiarity = (typeof Familiarity)[keyof typeof Familiarity];

/** What a user's vote alone tells. */
export function familiarityOf(ballot: BallotState | undefined): Familiarity {
  if (!ballot?.vote) return Familiarity.stranger;
  const opinion = opinionOf(ballot);
  if (!opinion) return Familiarity.saved;
  return opinion.kind === "like" ? Familiarity.liked : Familiarity.known;
}

interface Venue {
  key: number;
  category_key: number;
}

/** One user, in one city or category. No venue here has been passed. */
export interface OfferRequest {
  /** The venues that the user has met, the latest first. */
  met: readonly (Venue & { familiarity: Familiarity })[];
  /** Every venue, read only as far as needed. */
  all: () => Iterable<Venue>;
  /** The cards that were dealt and not yet answered, in order. */
  inHand: readonly Venue[];
  /** The offers that can still be answered here. */
  open: readonly Pair[];
  /** See `PairingRequest`. */
  offered: readonly Pair[];
  spares: number;
}

/** Each pair is either one of `open` itself, or new. */
export interface OfferPlan {
  offers: Pair[];
  spares: Pair[];
}

/** A pair that may yet be bettered leaves each of its venues room for one more. */
const LEAVING_ROOM = OFFERS_PER_VENUE - 1;

function* chain<T>(...lists: Iterable<T>[]): Generator<T> {
  for (const list of lists) yield* list;
}

export function planOffers(request: OfferRequest): OfferPlan {
  const { met, all, inHand } = request;
  const open = [...request.open];
  const offered = [...request.offered];
  const add = (venues: Iterable<Venue>, count: number, perVenue?: number) => {
    const pairs = count > 0 ? pickPairs({ venues, offered, count, perVenue }) : [];
    open.push(...pairs);
    offered.push(...pairs);
  };
  const familiarities = new Map(met.map(({ key, familiarity }) => [key, familiarity]));
  const levelOf = (key: number) => familiarities.get(key) ?? Familiarity.stranger;
  const lesserKnown = (pair: Pair) => Math.min(...pair.map(levelOf));
  const lacking = (level: Familiarity) =>
    OFFERS_AHEAD - open.filter((pair) => lesserKnown(pair) >= level).length;
  const bestKnownFirst = [...met].sort((a, b) => b.familiarity - a.familiarity);
  const atLeast = (level: Familiarity) => bestKnownFirst.filter((one) => one.familiarity >= level);

  const { liked, known, saved, stranger } = Familiarity;
  add(atLeast(liked), lacking(liked));
  add(atLeast(known), lacking(known), LEAVING_ROOM);
  // Reversed, so that a liked venue is the last to give up its room.
  add(atLeast(known).reverse(), lacking(known));
  add(bestKnownFirst, lacking(stranger), LEAVING_ROOM);
  add(chain(bestKnownFirst, all()), lacking(stranger), LEAVING_ROOM);
  add(chain(bestKnownFirst, all()), lacking(stranger));

  // A device picks its duel before the last vote reaches the server, so spares look ahead.
  const positions = new Map(inHand.map(({ key }, position) => [key, position]));
  const mayBeVotedOn = (pair: Pair) =>
    pair.every((key) => positions.has(key) || levelOf(key) >= saved);
  if (request.spares > 0) {
    if (lacking(saved) === OFFERS_AHEAD) add(atLeast(saved), 1);
    // Any sooner, a card that is then passed would have used up the voted venue's room.
    const lastVotes = atLeast(saved).slice(0, SWIPES_PER_DUEL - 1);
    for (const voted of lastVotes.length === SWIPES_PER_DUEL - 1 ? lastVotes : []) {
      const next = inHand.find((card) => card.category_key === voted.category_key);
      if (next) add([voted, next], 1, LEAVING_ROOM);
    }
    add(inHand, OFFERS_AHEAD + request.spares - open.filter(mayBeVotedOn).length, LEAVING_ROOM);
  }

  const lastCard = (pair: Pair) => Math.max(...pair.map((key) => positions.get(key) ?? -1));
  open.sort(
    (a, b) =>
      lesserKnown(b) - lesserKnown(a) || lastCard(a) - lastCard(b) || a[0] - b[0] || a[1] - b[1]
  );
  return {
    offers: open.slice(0, OFFERS_AHEAD),
    spares: open.slice(OFFERS_AHEAD).filter(mayBeVotedOn).slice(0, request.spares),
  };
}
