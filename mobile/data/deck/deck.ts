import { PAGE_SIZE } from "@pulse/domain/rules/limits";
import { RECOMPUTE_INTERVAL } from "@pulse/domain/rules/pulse";
import { afterCard, afterUndo } from "@pulse/domain/rules/questions";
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
import { CARDS_IN_VIEW, createHands, handKey, unanswered, type Filter } from "./hands";
import { createNews } from "./news";
import { createQuestions } from "./questions";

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

/** The cards, duels and questions of Discover, and the run of swipes that Undo steps back through. */
export function createDeck(core: Core, publicPrefix: string) {
  const { device, api, mine, act } = core;
  const hands = createHands(core);
  const duels = createDuels(core);
  const questions = createQuestions(core, publicPrefix);
  const news = createNews(core);
  const run = createStore<Swipe[]>(() => []);
  const dealtAt = new Map<string, number>();
  let lastFilter: Filter | undefined;
  watchAllowance(core);

  const endRun = () => run.setState([], true);

  function dropVenues(ids: string[]): void {
    hands.revise((cards) => cards.filter(({ id }) => !ids.includes(id)));
    duels.closeOffersOf(({ id }) => ids.includes(id));
  }

  /** What stays through a fresh deal gets its present rank, or goes if it is no longer listed. */
  async function renewStaying(filter: Filter): Promise<void> {
    const staying = [...hands.cardsOf(filter).slice(0, CARDS_IN_VIEW), ...duels.venues()];
    const ids = [...new Set(staying.map(({ id }) => id))].slice(0, PAGE_SIZE.max);
    const result = ids.length > 0 && (await fetchListed(api, ids));
    if (!result || !result.ok) return;
    const listed = new Map(result.data.venues.map((venue) => [venue.id, venue]));
    hands.revise((cards) => cards.map((card) => listed.get(card.id) ?? card));
    dropVenues(ids.filter((id) => !listed.has(id)));
  }

  /** Fetches whatever cards and duel offers a filter lacks. It costs nothing if it lacks none. */
  async function supply(filter = lastFilter): Promise<void> {
    lastFilter = filter;
    if (!filter || hands.isDealing(filter)) return;
    const isOld = Date.now() - (dealtAt.get(handKey(filter)) ?? 0) > RECOMPUTE_INTERVAL;
    const lacksCards = isOld || hands.isLow(filter);
    if (lacksCards) {
      const [isDealt] = await Promise.all([
        hands.deal(filter, isOld),
        isOld && renewStaying(filter),
      ]);
      if (!isDealt) return;
      if (isOld) dealtAt.set(handKey(filter), Date.now());
    }
    if (lacksCards || duels.lacksOffers(filter)) await duels.fetchOffers(filter);
  }

  return {
    hands,
    duels,
    questions,
    news,
    run,
    endRun,
    supply,
    dropVenues,
    load: () => Promise.all([hands.held, duels, questions.stored, news].map(({ load }) => load())),

    /** A ballot leaves the user's copy when its venue is hidden, and must not uncover the card. */
    dropAnswered: () => hands.revise((cards) => unanswered(cards, mine.getState())),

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
          questions.record(filter.city, (history) => afterCard(history, kind === "pass"));
          if (duels.round.getState().due?.left.city !== filter.city)
            questions.askIfDue(filter.city);
          if (!device.preferences.getState().hintSeen)
            device.preferences.setState({ hintSeen: true });
          onLeaving?.();
          void supply(filter);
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
          questions.record(filter.city, (history) => afterUndo(history, last.kind === "pass"));
        }
      ),

    answerDuel: (offer: DuelOffer, winner: Venue | null) =>
      duels.answer(offer, winner, () => {
        endRun();
        questions.record(offer.left.city, (history) => ({ ...history, hasDuelled: true }));
        questions.askIfDue(offer.left.city);
      }),
  };
}
