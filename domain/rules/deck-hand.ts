import type { DeckVenue } from "./deck-pile";

/** So many other cards come between two namesakes, while other venues remain. */
export const NAMESAKE_GAP = 20;

/** Venues in the order that they are wanted. */
export interface Source {
  rest: Iterator<DeckVenue, void>;
  /** Those that came too soon after a namesake, by name. */
  waiting: Map<string, DeckVenue[]>;
}

/** Draws from several sources, taking no venue twice and keeping namesakes apart. */
export class Hand {
  readonly venues = new Set<DeckVenue>();
  private readonly lastPositions = new Map<string, number>();

  /** `after` are the cards that the user meets just before these, in order. */
  constructor(after: readonly DeckVenue[] = []) {
    after.forEach((venue, index) => this.lastPositions.set(venue.foldedName, index - after.length));
  }

  draw(source: Source, gap = NAMESAKE_GAP): DeckVenue | undefined {
    const venue = this.nextOf(source, gap);
    if (!venue) return undefined;
    this.lastPositions.set(venue.foldedName, this.venues.size);
    this.venues.add(venue);
    return venue;
  }

  private nextOf({ rest, waiting }: Source, gap: number): DeckVenue | undefined {
    for (const [name, namesakes] of waiting) {
      if (this.cardsSince(name) < gap) continue;
      for (let venue; (venue = namesakes.shift());) if (!this.venues.has(venue)) return venue;
      waiting.delete(name);
    }
    for (let venue; (venue = rest.next().value);) {
      if (this.venues.has(venue)) continue;
      if (this.cardsSince(venue.foldedName) >= gap) return venue;
      if (!waiting.has(venue.foldedName)) waiting.set(venue.foldedName, []);
      waiting.get(venue.foldedName)!.push(venue);
    }
    return undefined;
  }

  private cardsSince(name: string): number {
    return this.venues.size - 1 - (this.lastPositions.get(name) ?? -Infinity);
  }
}
