import type { VoteKind } from "@pulse/domain/rules/votes";
import type { Venue } from "@pulse/domain/schemas/venues";
import { prefixOf } from "@/platform/storage";
import { createDeck } from "../deck/deck";
import { createCheckIns } from "./checkIn";
import { createCore, type Surroundings } from "./core";
import { createLists } from "./lists";
import { createRemovals } from "./removals";

/** Opens all that the device holds for one identity. Another identity gets a new one of these. */
export async function openUser(
  databaseId: string,
  id: string,
  around: Omit<Surroundings, "folder">
) {
  const folder = { prefix: prefixOf(databaseId, id), isOpen: true };
  const core = createCore(
    { ...around, folder },
    {
      onUnlisted: (venueId) => deck.dropVenues([venueId]),
      beforeRead: () => deck.dropAnswered(),
      afterSync: () => void deck.supply(),
    }
  );
  const lists = createLists(core);
  const { checkIn, load } = createCheckIns(core);
  const prefixes = { public: prefixOf(databaseId), identity: folder.prefix };
  const deck = createDeck(core, prefixes.public);

  await Promise.all(Object.values(prefixes).map(core.copies.open));
  await core.outbox.load();
  await Promise.all([deck.load(), load()]);
  core.mine.show();

  return {
    ...core,
    id,
    prefixes,
    lists,
    deck,
    checkIn,
    /** A vote made anywhere but on a card. */
    vote: (venue: Venue, kind: VoteKind) =>
      core.act(() => ({ type: "vote", venue, kind }), deck.endRun),
    withdraw: (venue: Venue) => core.act(() => ({ type: "withdraw", venue }), deck.endRun),
    ...createRemovals(core, lists, deck.endRun),
  };
}

export type User = Awaited<ReturnType<typeof openUser>>;
