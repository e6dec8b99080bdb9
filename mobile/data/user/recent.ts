import type { Mine } from "./mine";

/**
 * How the votes and passes have changed since each was last read. It is stored beside them, since
 * writing a keen user's thousands again for every swipe would hold up the next card.
 */
export interface Recent {
  votes?: Mine["votes"];
  /** Null for a venue that has no pass now. */
  passes?: Record<string, Mine["passes"][string] | null>;
}

/** Adds what `mine` holds about these venues. */
export function noteRecent(recent: Recent, mine: Mine, venueIds: string[]): Recent {
  const [ballots, passes] = [{ ...recent.votes?.ballots }, { ...recent.passes }];
  for (const id of venueIds) {
    if (mine.votes.ballots[id]) ballots[id] = mine.votes.ballots[id];
    passes[id] = mine.passes[id] ?? null;
  }
  return { votes: { ...mine.votes, ballots }, passes };
}

export function withRecent(mine: Mine, recent: Recent): Mine {
  const ballots = { ...mine.votes.ballots, ...recent.votes?.ballots };
  const passes = { ...mine.passes };
  for (const [id, pass] of Object.entries(recent.passes ?? {})) {
    if (pass) passes[id] = pass;
    else delete passes[id];
  }
  return { ...mine, votes: { ...mine.votes, ...recent.votes, ballots }, passes };
}
