import { OFFERS_AHEAD, SWIPES_PER_DUEL } from "@pulse/domain/rules/duels";
import { DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { isApproval } from "@pulse/domain/rules/votes";
import type { DuelOffer } from "@pulse/domain/schemas/duels";
import type { Venue } from "@pulse/domain/schemas/venues";
import { fetchOffers } from "@/api/duels";
import type { Stamp } from "@/services/actions";
import { now } from "@/services/clock";
import { newId } from "@/services/ids";
import { enqueue, useOutbox } from "@/services/outbox";
import { persistedStore } from "@/services/persistedStore";
import { recordUse, usedToday } from "./allowance";
import { cardsOf, fits, HAND_SIZE, type Filter } from "./hands";
import { useVotes } from "./votes";

const OFFERS_FOR_A_HAND = Math.ceil(HAND_SIZE.full / SWIPES_PER_DUEL);
const CLOSED_KEPT = 100;

/** `closed` keeps an answer that was already on its way from bringing a settled offer back. */
const stock = persistedStore("offers", "identity", {
  offers: [] as DuelOffer[],
  closed: [] as string[],
});

/** The swipes since the last duel fell due, and the duel that is waiting for an answer. */
export const useDuelTurn = persistedStore<{ swipes: number; due: DuelOffer | null }>(
  "duel-turn",
  "identity",
  { swipes: 0, due: null }
);

const queuedDuels = () => useOutbox.getState().actions.filter((action) => action.type === "duel");

// An offer closes when its answer enters the outbox, or is found there after a restart.
useOutbox.subscribe(() => {
  const ids = queuedDuels().map(({ offerId }) => offerId);
  if (ids.every((id) => stock.getState().closed.includes(id))) return;
  void useDuelTurn.update(({ due }) => ({ due: due && ids.includes(due.id) ? null : due }));
  void stock.update(({ offers, closed }) => ({
    offers: offers.filter(({ id }) => !ids.includes(id)),
    closed: [...new Set([...ids, ...closed])].slice(0, Math.max(CLOSED_KEPT, ids.length)),
  }));
});

const isOpen = (offer: DuelOffer): boolean => Date.parse(offer.expires_at) > now();

function offersFor(filter: Filter): DuelOffer[] {
  return stock.getState().offers.filter((offer) => isOpen(offer) && fits(offer.left, filter));
}

/** A liked venue is better known than a skipped one, and two skipped ones beat one liked. */
function familiarity(venue: Venue): number {
  const vote = useVotes.getState().ballots[venue.id]?.vote;
  if (!vote) return 0;
  return isApproval(vote.kind) ? 3 : 2;
}

function bestOffer(filter: Filter): DuelOffer | null {
  const own = offersFor(filter);
  const offers = own.length > 0 ? own : offersFor({ ...filter, category: null });
  const known = ({ left, right }: DuelOffer) => familiarity(left) + familiarity(right);
  return offers.sort((a, b) => known(b) - known(a))[0] ?? null;
}

export function countSwipe(filter: Filter): void {
  const swipes = useDuelTurn.getState().swipes + 1;
  const due = () => (usedToday().duels < DUELS_PER_DAY ? bestOffer(filter) : null);
  const turn = swipes < SWIPES_PER_DUEL ? { swipes } : { swipes: 0, due: due() };
  void useDuelTurn.update(() => turn);
}

/** Undoing the swipe that brought a duel takes the duel away. One already answered stays answered. */
export function uncountSwipe(): void {
  void useDuelTurn.update(({ swipes, due }) =>
    due && swipes === 0 ? { swipes: SWIPES_PER_DUEL - 1, due: null } : { swipes: swipes - 1 }
  );
}

/** A null winner is "Can't decide". Resolves to null if the duel had been answered already. */
export async function answerDuel(offer: DuelOffer, winner: Venue | null): Promise<Stamp | null> {
  const action = await enqueue(() =>
    useDuelTurn.getState().due?.id === offer.id
      ? {
          type: "duel" as const,
          id: newId(),
          at: now(),
          offerId: offer.id,
          winnerId: winner?.id ?? null,
          points: winner ? USER_POINTS.duel : 0,
        }
      : null
  );
  if (action && winner) recordUse({ duels: usedToday().duels + 1 });
  return action;
}

async function loadOffers(filter: Filter): Promise<void> {
  const result = await fetchOffers({ city: filter.city, category: filter.category ?? undefined });
  if (!result.ok) return;
  const { offers: fresh, duels_left } = result.data;
  recordUse({ duels: Math.max(usedToday().duels, DUELS_PER_DAY - duels_left) });
  // A whole city's answer is only a sample of its open offers, unless it comes up short.
  const isComplete = filter.category !== null || fresh.length < OFFERS_AHEAD;
  const isReplaced = (offer: DuelOffer) =>
    fresh.some(({ id }) => id === offer.id) || (isComplete && fits(offer.left, filter));
  void stock.update(({ offers, closed }) => ({
    offers: [
      ...offers.filter((offer) => isOpen(offer) && !isReplaced(offer)),
      ...fresh.filter(({ id }) => !closed.includes(id)),
    ],
  }));
}

/** Where new offers are likeliest to pair venues that the user knows, or is about to see. */
function promisingCategory(city: string): string | undefined {
  const isStocked = offersFor({ city, category: null }).length >= OFFERS_FOR_A_HAND;
  const coming = isStocked ? [] : cardsOf({ city, category: null }).slice(0, SWIPES_PER_DUEL);
  const voted = Object.values(useVotes.getState().ballots).filter((b) => b.vote && b.city === city);
  const counts = new Map<string, number>();
  for (const { category } of [...voted, ...coming]) {
    counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  return [...counts]
    .sort((a, b) => b[1] - a[1])
    .find(([category]) => offersFor({ city, category }).length < OFFERS_AHEAD)?.[0];
}

/** One request brings five offers, which is less than a hand needs, so a second one follows. */
export async function stockOffers(filter: Filter, dealt: Promise<void>): Promise<void> {
  await Promise.all([loadOffers(filter), dealt]);
  const { city } = filter;
  const category = filter.category ? null : promisingCategory(city);
  if (category !== undefined) await loadOffers({ city, category });
}
