import { OFFERS_AHEAD, SWIPES_PER_DUEL } from "@pulse/domain/rules/duels";
import { DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import { isApproval } from "@pulse/domain/rules/votes";
import type { DuelOffer } from "@pulse/domain/schemas/duels";
import type { Venue } from "@pulse/domain/schemas/venues";
import { fetchOffers } from "@/api/duels";
import { storedState } from "../storedState";
import type { Core } from "../user/core";
import { usedOn } from "../user/mine";
import { fits, HAND_SIZE, type Filter, type Hands } from "./hands";

const OFFERS_FOR_A_HAND = Math.ceil(HAND_SIZE.full / SWIPES_PER_DUEL);

export function createDuels({ device, api, folder, mine, outbox, act }: Core, hands: Hands) {
  const stock = storedState(folder, "offers", { offers: [] as DuelOffer[] });
  /** The swipes since the last duel fell due, and the duel that is waiting for an answer. */
  const round = storedState(folder, "round", { swipes: 0, due: null as DuelOffer | null });
  /** Keeps an answer that was already on its way from bringing a settled offer back. */
  const closed = new Set<string>();

  const isOpen = ({ id, expires_at }: DuelOffer) =>
    !closed.has(id) && Date.parse(expires_at) > device.now();
  const offersFor = (filter: Filter) =>
    stock.getState().offers.filter((offer) => isOpen(offer) && fits(offer.left, filter));

  function keep(isKept: (offer: DuelOffer) => boolean): void {
    stock.setState(({ offers }) => ({ offers: offers.filter(isKept) }));
    round.setState(({ due }) => ({ due: due && isKept(due) ? due : null }));
  }

  function closeAnswered(): void {
    for (const action of outbox.waiting.getState())
      if (action.type === "duel") closed.add(action.offerId);
    keep(isOpen);
  }

  /** A liked venue is better known than a skipped one, and two skipped ones beat one liked. */
  function familiarity({ id }: Venue): number {
    const vote = mine.getState().votes.ballots[id]?.vote;
    return !vote ? 0 : isApproval(vote.kind) ? 3 : 2;
  }

  function bestOffer(filter: Filter): DuelOffer | null {
    if (usedOn(mine.getState(), device.now()).duels >= DUELS_PER_DAY) return null;
    const own = offersFor(filter);
    const offers = own.length > 0 ? own : offersFor({ ...filter, category: null });
    const known = ({ left, right }: DuelOffer) => familiarity(left) + familiarity(right);
    return offers.sort((a, b) => known(b) - known(a))[0] ?? null;
  }

  async function loadOffers(filter: Filter): Promise<void> {
    const result = await fetchOffers(api, {
      city: filter.city,
      category: filter.category ?? undefined,
    });
    if (!result.ok) return;
    const fresh = result.data.offers;
    // A whole city's answer is only a sample of its open offers, unless it comes up short.
    const isComplete = filter.category !== null || fresh.length < OFFERS_AHEAD;
    const isReplaced = (offer: DuelOffer) =>
      fresh.some(({ id }) => id === offer.id) || (isComplete && fits(offer.left, filter));
    const others = stock.getState().offers.filter((offer) => !isReplaced(offer));
    stock.setState({ offers: [...others, ...fresh].filter(isOpen) });
  }

  /** Where new offers are likeliest to pair venues that the user knows, or is about to see. */
  function promisingCategory(city: string): string | undefined {
    const all = { city, category: null };
    const coming = offersFor(all).length < OFFERS_FOR_A_HAND ? hands.cardsOf(all) : [];
    const voted = Object.values(mine.getState().votes.ballots).filter(
      (b) => b.vote && b.city === city
    );
    const counts = new Map<string, number>();
    for (const { category } of [...voted, ...coming.slice(0, SWIPES_PER_DUEL)]) {
      counts.set(category, (counts.get(category) ?? 0) + 1);
    }
    const likeliest = [...counts].sort((a, b) => b[1] - a[1]).map(([category]) => category);
    return likeliest.find((category) => offersFor({ city, category }).length < OFFERS_AHEAD);
  }

  return {
    round,
    keep,
    /** Call with the outbox loaded: the app may have died just after it stored an answer. */
    load: () => Promise.all([stock.load(), round.load()]).then(closeAnswered),
    venues: () =>
      [round.getState().due ?? [], stock.getState().offers]
        .flat()
        .flatMap((o) => [o.left, o.right]),

    countSwipe(filter: Filter): void {
      const swipes = round.getState().swipes + 1;
      round.setState(swipes < SWIPES_PER_DUEL ? { swipes } : { swipes: 0, due: bestOffer(filter) });
    },

    /** Undoing the swipe that brought a duel takes the duel away. */
    uncountSwipe: () =>
      round.setState(({ swipes, due }) =>
        swipes === 0 ? { swipes: SWIPES_PER_DUEL - 1, due: null } : { swipes: swipes - 1, due }
      ),

    /** A null winner is "Can't decide". Resolves to null if the duel had been answered already. */
    answer: ({ id, left, right }: DuelOffer, winner: Venue | null) =>
      act(
        () =>
          closed.has(id)
            ? null
            : {
                type: "duel",
                offerId: id,
                winnerId: winner?.id ?? null,
                venueIds: [left.id, right.id],
              },
        closeAnswered
      ),

    /** One request brings five offers, which is less than a hand needs, so a second one follows. */
    async restock(filter: Filter, dealt: Promise<unknown>): Promise<void> {
      await Promise.all([loadOffers(filter), dealt]);
      const category = filter.category ? null : promisingCategory(filter.city);
      if (category !== undefined) await loadOffers({ ...filter, category });
    },
  };
}
