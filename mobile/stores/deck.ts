import { SWIPES_PER_DUEL } from "@pulse/domain/rules/duels";
import { RECOMPUTE_INTERVAL } from "@pulse/domain/rules/pulse";
import type { VoteKind } from "@pulse/domain/rules/votes";
import type { Venue } from "@pulse/domain/schemas/venues";
import { create } from "zustand";
import { actionQueued } from "@/services/outbox";
import { useOwner } from "@/services/scope";
import { onInterval, onSync, onWake } from "@/services/sync";
import { countSwipe, stockOffers, uncountSwipe, useDuelTurn } from "./duels";
import {
  cardsOf,
  deal,
  HAND_SIZE,
  handKey,
  handOf,
  putOnTop,
  useDealing,
  useHands,
  type Filter,
} from "./hands";
import { markHintSeen } from "./preferences";
import { undo, useVotes, vote } from "./votes";

export interface Swipe {
  venue: Venue;
  kind: VoteKind;
  actionId: string;
}

const UNDO_DEPTH = 20;
/** Offers are fetched this many swipes before a duel, when the server knows most of the round. */
const OFFERS_LEAD = 2;

/** The swipes that Undo can take back, oldest first. */
export const useSwipes = create<{ swipes: Swipe[] }>(() => ({ swipes: [] }));

const dealtAt = new Map<string, number>();
const beingStored = new Set<string>();
let needsOffers = false;

useOwner.subscribe((owner, before) => {
  if (owner.userId === before.userId) return;
  useSwipes.setState({ swipes: [] });
  dealtAt.clear();
});

const isLow = (filter: Filter): boolean => cardsOf(filter).length < HAND_SIZE.low;

async function refill(filter: Filter): Promise<void> {
  if (isLow(filter) && !handOf(useHands.getState().hands, filter)?.isLast) {
    await deal(filter, "refill");
  }
}

const hasFailed = (filter: Filter): boolean => useDealing.getState()[handKey(filter)] === "failed";

/** Gets a filter's cards and duel offers ready. Cards already on the device show meanwhile. */
export async function prepareDeck(filter: Filter): Promise<void> {
  const key = handKey(filter);
  const isOld = Date.now() - (dealtAt.get(key) ?? 0) > RECOMPUTE_INTERVAL;
  if (useDealing.getState()[key] === "underway") return;
  if (!isOld && !isLow(filter) && !hasFailed(filter)) return;
  const dealt = deal(filter, isOld ? "afresh" : "refill").then(() => {
    if (isOld && !hasFailed(filter)) dealtAt.set(key, Date.now());
  });
  await stockOffers(filter, dealt);
}

/** Keeps a filter supplied through reconnections and swipes. Returns the function that stops it. */
export function supplyDeck(filter: Filter): () => void {
  void prepareDeck(filter);
  const stops = [
    onWake(() => prepareDeck(filter)),
    onInterval(() => (hasFailed(filter) || cardsOf(filter).length === 0) && prepareDeck(filter)),
    onSync(async () => {
      const dealt = refill(filter);
      if (!needsOffers) return dealt;
      needsOffers = false;
      await stockOffers(filter, dealt);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * Votes on the card that the user saw, never on "whichever is on top". Resolves to false, with
 * nothing done, if that card has been swiped already or the vote could not be stored. `onStored`
 * runs at the very moment the card leaves the hand, so that the screen changes in one step.
 */
export async function swipe(
  filter: Filter,
  venue: Venue,
  kind: VoteKind,
  onStored?: () => void
): Promise<boolean> {
  if (beingStored.has(venue.id) || useVotes.getState().ballots[venue.id]?.vote) return false;
  beingStored.add(venue.id);
  const stop = actionQueued.listen((action) => {
    if (action.type !== "vote" || action.venue !== venue) return;
    useSwipes.setState(({ swipes }) => ({
      swipes: [...swipes, { venue, kind, actionId: action.id }].slice(-UNDO_DEPTH),
    }));
    countSwipe(filter);
    needsOffers ||= useDuelTurn.getState().swipes === SWIPES_PER_DUEL - OFFERS_LEAD;
    markHintSeen();
    onStored?.();
  });
  const action = await vote(venue, kind);
  stop();
  beingStored.delete(venue.id);
  if (action) void refill(filter);
  return action !== null;
}

/** Takes a swipe back and returns its card to the top. Resolves to whether it did. */
export async function undoSwipe(filter: Filter, last: Swipe): Promise<boolean> {
  putOnTop(filter, last.venue);
  if (!(await undo(last.venue, last.actionId))) return false;
  useSwipes.setState(({ swipes }) => ({ swipes: swipes.filter((other) => other !== last) }));
  uncountSwipe();
  return true;
}
