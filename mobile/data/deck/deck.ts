import { PAGE_SIZE } from "@pulse/domain/rules/limits";
import { RECOMPUTE_INTERVAL } from "@pulse/domain/rules/pulse";
import { VOTE_KINDS } from "@pulse/domain/rules/votes";
import type { DuelOffer } from "@pulse/domain/schemas/duels";
import type { Venue } from "@pulse/domain/schemas/venues";
import { createStore } from "zustand";
import { fetchListed } from "@/api/venues";
import { passOf } from "../user/actions";
import type { Core } from "../user/core";
import { isAnswered, type Mine } from "../user/mine";
import { watchAllowance } from "./allowance";
import { createDuels } from "./duels";
import { CARDS_IN_VIEW, createHands, HAND_SIZE, handKey, unanswered, type Filter } from "./hands";

/** A card has four answers. "Haven't been" is the one that is no vote. */
export const SWIPE_KINDS = [...VOTE_KINDS, "pass"] as const;
export type SwipeKind = (typeof SWIPE_KINDS)[number];

export interface Swipe {
  venue: Venue;
  kind: SwipeKind;
  actionId: string;
}

export const isStanding = ({ votes, passes }: Mine, { venue, kind, actionId }: Swipe): boolean =>
  kind === "pass" ? venue.id in passes : votes.ballots[venue.id]?.actionId === actionId;

const UNDO_DEPTH = 20;

/** The cards and duels of Discover, and the run of swipes that Undo steps back through. */
export function createDeck(core: Core) {
  const { device, api, mine, act } = core;
  const hands = createHands(core);
  const duels = createDuels(core);
  const run = createStore<Swipe[]>(() => []);
  const dealtAt = new Map<string, number>();
  let onScreen: Filter | null = null;
  let hasNewVotes = false;
  watchAllowance(core);

  const endRun = () => run.setState([], true);
  const stateOf = (filter: Filter) => hands.dealing.getState()[handKey(filter)];
  const isLow = (filter: Filter) => hands.cardsOf(filter).length < HAND_SIZE.low;

  function dropVenues(ids: string[]): void {
    hands.revise((cards) => cards.filter(({ id }) => !ids.includes(id)));
    duels.closeOffersOf(({ id }) => ids.includes(id));
  }

  /** What stays through a fresh deal gets its present rank, or goes if it is no longer listed. */
  async function recheck(filter: Filter): Promise<void> {
    const staying = [...hands.cardsOf(filter).slice(0, CARDS_IN_VIEW), ...duels.venues()];
    const ids = [...new Set(staying.map(({ id }) => id))].slice(0, PAGE_SIZE.max);
    const result = ids.length > 0 && (await fetchListed(api, ids));
    if (!result || !result.ok) return;
    const listed = new Map(result.data.venues.map((venue) => [venue.id, venue]));
    hands.revise((cards) => cards.map((card) => listed.get(card.id) ?? card));
    dropVenues(ids.filter((id) => !listed.has(id)));
  }

  async function restock(filter: Filter): Promise<void> {
    if (!filter.order && stateOf(filter) !== "failed") await duels.restock(filter);
  }

  async function refill(filter: Filter): Promise<void> {
    if (!isLow(filter) || hands.handOf(filter)?.isLast || stateOf(filter) === "underway") return;
    await hands.deal(filter, false);
    await restock(filter);
  }

  /** Gets a filter's cards and duel offers ready. Cards already on the device show meanwhile. */
  async function prepare(filter: Filter): Promise<void> {
    const isOld = Date.now() - (dealtAt.get(handKey(filter)) ?? 0) > RECOMPUTE_INTERVAL;
    if (stateOf(filter) === "underway" || !(isOld || isLow(filter) || stateOf(filter) === "failed"))
      return;
    await Promise.all([hands.deal(filter, isOld), isOld && recheck(filter)]);
    if (isOld && stateOf(filter) !== "failed") dealtAt.set(handKey(filter), Date.now());
    await restock(filter);
  }

  return {
    hands,
    duels,
    run,
    endRun,
    prepare,
    refill,
    dropVenues,
    load: () => Promise.all([hands.held.load(), duels.load()]),

    /** A ballot leaves the user's copy when its venue is hidden, and must not uncover the card. */
    dropAnswered: () => hands.revise((cards) => unanswered(cards, mine.getState())),

    /** Keeps a filter supplied, until the function that it returns is called. */
    supply(filter: Filter): () => void {
      void prepare((onScreen = filter));
      return () => void (onScreen === filter && (onScreen = null));
    },
    wake: () => onScreen && prepare(onScreen),

    /** After each sync: tries again where there is nothing to show, and else tops up. */
    topUp(): void {
      if (!onScreen) return;
      if (stateOf(onScreen) === "failed" || !hands.cardsOf(onScreen)[0]) void prepare(onScreen);
      else if (hasNewVotes && duels.wantsOffers(onScreen)) void restock(onScreen);
      hasNewVotes = false;
    },

    /**
     * Votes on the card that the user saw, never on "whichever is on top". Resolves to null if that
     * card has been swiped already or the vote could not be stored. `onLeaving` runs at the very
     * moment the card leaves the hand, so that the screen changes in one step.
     */
    swipe: (filter: Filter, venue: Venue, kind: SwipeKind, onLeaving?: () => void) =>
      act(
        () => {
          if (isAnswered(mine.getState(), venue.id)) return null;
          return kind === "pass" ? passOf([venue]) : { type: "vote", venue, kind };
        },
        ({ id: actionId }) => {
          run.setState((swipes) => [...swipes, { venue, kind, actionId }].slice(-UNDO_DEPTH), true);
          if (kind !== "pass") duels.countSwipe(filter);
          hasNewVotes ||= kind !== "pass";
          if (!device.preferences.getState().hintSeen)
            device.preferences.setState({ hintSeen: true });
          onLeaving?.();
          void refill(filter);
        }
      ),

    /** Takes a swipe back and returns its card to the top, unless another vote has replaced it. */
    undo: (filter: Filter, last: Swipe) =>
      act(
        () => {
          if (!isStanding(mine.getState(), last)) return null;
          const { venue, kind, actionId: undoes } = last;
          return kind === "pass" ? { type: "unpass", venue } : { type: "undo", venue, undoes };
        },
        () => {
          hands.putOnTop(filter, last.venue);
          run.setState((swipes) => swipes.filter((other) => other !== last), true);
          if (last.kind !== "pass") duels.uncountSwipe();
        }
      ),

    async answerDuel(offer: DuelOffer, winner: Venue | null) {
      const action = await duels.answer(offer, winner);
      if (action) endRun();
      return action;
    },
  };
}
