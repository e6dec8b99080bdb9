import { Familiarity, familiarityOf } from "@pulse/domain/rules/duel-offers";
import { SWIPES_PER_DUEL } from "@pulse/domain/rules/duels";
import { DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import type { DuelOffer } from "@pulse/domain/schemas/duels";
import type { Venue } from "@pulse/domain/schemas/venues";
import { fetchOffers } from "@/api/duels";
import { storedState } from "../storedState";
import type { Core } from "../user/core";
import { usedOn } from "../user/mine";
import { fits, type Filter } from "./hands";

/** Pairs among the cards in hand. Offline, a duel between voted venues can only be one of them. */
const SPARE_OFFERS = 20;
const OFFERS_KEPT = 80;
/** A better pair is sought in the last swipes of a round, when the server knows most of it. */
const OFFERS_LEAD = 3;

export function createDuels({ device, api, folder, mine, outbox, act }: Core) {
  /** The most recently fetched first. */
  const stock = storedState(folder, "offers", { offers: [] as DuelOffer[] });
  /** The swipes since the last duel fell due, and the duel that is waiting for an answer. */
  const round = storedState(folder, "round", { swipes: 0, due: null as DuelOffer | null });
  /** Keeps an answer that was already on its way from bringing a settled offer back. */
  const closed = new Set<string>();
  /** The round as it stood when offers were last asked for with every vote sent. */
  let askedIn: object | undefined;

  const hasUnsentVotes = () => outbox.waiting.getState().some(({ type }) => type === "vote");

  const isOpen = ({ id, expires_at }: DuelOffer) =>
    !closed.has(id) && Date.parse(expires_at) > device.now();
  const held = () => [round.getState().due ?? [], stock.getState().offers].flat();

  function close(ids: string[]): void {
    for (const id of ids) closed.add(id);
    const { offers } = stock.getState();
    const { due } = round.getState();
    if (!offers.every(isOpen)) stock.setState({ offers: offers.filter(isOpen) });
    if (due && !isOpen(due)) round.setState({ due: null });
  }

  function closeOffersOf(isGone: (venue: Venue) => boolean): void {
    const gone = held().filter(({ left, right }) => isGone(left) || isGone(right));
    close(gone.map(({ id }) => id));
  }

  /** A pass withdraws its venue's offers for good, as on the server: its Undo brings none back. */
  function closeSettled(): void {
    close(outbox.waiting.getState().flatMap((one) => (one.type === "duel" ? one.offerId : [])));
    closeOffersOf(({ id }) => id in mine.getState().passes);
  }

  const familiarity = ({ id }: Venue) => familiarityOf(mine.getState().votes.ballots[id]);
  const lesserKnown = (o: DuelOffer) => Math.min(familiarity(o.left), familiarity(o.right));
  const betterKnown = (o: DuelOffer) => Math.max(familiarity(o.left), familiarity(o.right));

  /** A pair that the user can judge comes before one of the category on screen. */
  function bestOffer(filter: Filter): DuelOffer | null {
    if (usedOn(mine.getState(), device.now()).duels >= DUELS_PER_DAY) return null;
    const isOnScreen = ({ left }: DuelOffer) => Number(fits(left, filter));
    const offers = stock.getState().offers.filter((o) => isOpen(o) && o.left.city === filter.city);
    offers.sort(
      (a, b) =>
        lesserKnown(b) - lesserKnown(a) ||
        isOnScreen(b) - isOnScreen(a) ||
        betterKnown(b) - betterKnown(a)
    );
    return offers[0] ?? null;
  }

  return {
    round,
    closeOffersOf,
    venues: () => held().flatMap(({ left, right }) => [left, right]),

    /** Call with the outbox loaded: the app may have died just after it stored an answer. */
    async load(): Promise<void> {
      await Promise.all([stock.load(), round.load()]);
      closeSettled();
      mine.subscribe(closeSettled);
    },

    countSwipe(filter: Filter): void {
      const swipes = round.getState().swipes + 1;
      round.setState(swipes < SWIPES_PER_DUEL ? { swipes } : { swipes: 0, due: bestOffer(filter) });
    },

    /** The duel that the next vote is likely to bring. */
    coming: (filter: Filter): DuelOffer | null =>
      round.getState().swipes === SWIPES_PER_DUEL - 1 ? bestOffer(filter) : null,

    /** Undoing the swipe that brought a duel takes the duel away. */
    uncountSwipe: () =>
      round.setState(({ swipes, due }) =>
        swipes === 0 ? { swipes: SWIPES_PER_DUEL - 1, due: null } : { swipes: swipes - 1, due }
      ),

    /** Lets the cards go on without an answer. The offer stays in stock. */
    giveWay: () => round.setState({ due: null }),

    /** True when a duel is near, and votes that the server has just got may give a better pair. */
    lacksOffers(filter: Filter): boolean {
      const isNear = round.getState().swipes >= SWIPES_PER_DUEL - OFFERS_LEAD;
      if (!isNear || askedIn === round.getState() || hasUnsentVotes()) return false;
      const best = bestOffer(filter);
      return !best || !fits(best.left, filter) || lesserKnown(best) < Familiarity.liked;
    },

    /** A null winner is "Can't decide". Resolves to null if the duel had been answered already. */
    answer: ({ id, left, right }: DuelOffer, winner: Venue | null, onAnswered: () => void) =>
      act(
        () => {
          if (closed.has(id)) return null;
          const winnerId = winner?.id ?? null;
          return { type: "duel", offerId: id, winnerId, venueIds: [left.id, right.id] };
        },
        () => {
          closeSettled();
          onAnswered();
        }
      ),

    /** Call after a deal, since the spares are drawn from the cards that were dealt last. */
    async fetchOffers(filter: Filter): Promise<void> {
      if (!hasUnsentVotes()) askedIn = round.getState();
      const query = { city: filter.city, category: filter.category ?? undefined };
      const result = await fetchOffers(api, { ...query, spares: SPARE_OFFERS });
      if (!result.ok) return;
      const { offers, spares = [] } = result.data;
      const others = stock.getState().offers.filter(({ left }) => !fits(left, filter));
      stock.setState({ offers: [...offers, ...spares, ...others].slice(0, OFFERS_KEPT) });
      closeSettled();
    },
  };
}
