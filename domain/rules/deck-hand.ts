import type { DeckVenue } from "./deck-pile";

/** So many other cards come between two namesakes, while other venues remain. */
export const NAMESAKE_GAP = 20;

/** Venues in the order that they are wanted. */
export interface Source {
  rest: Iterator<DeckVenue, void>;
  /** Those that came too soon after a namesake, by name. */
  waiting: Map<string, DeckVenue[]>;
}

export const sourceOf = (rest: Source["rest"]): Source => ({ rest, waiting: new Map() });

/** Draws from several sources, taking no venue twice and keeping namesakes apart. */
export class Hand {
  readonly venues = new Set<DeckVenue>();
  private readonly lastPositions = new Map<string, number>();

  /** `after` are the cards that the user meets just before these, in order. */
  constructor(after: readonly DeckVenue[] = []) {
    after.forEach((venue, index) => this.lastPositions.set(venue.foldedName, index - after.length));
  }

  /** From the first source that has a venue to give. The last must hold every venue. */
  draw(sources: readonly Source[]): DeckVenue | undefined {
    let venue: DeckVenue | undefined;
    for (const source of sources) venue ??= this.nextOf(source, NAMESAKE_GAP);
    // When only namesakes remain, they come as far apart as they can.
    for (let gap = NAMESAKE_GAP - 1; !venue && gap >= 0; gap--) {
      venue = this.nextOf(sources.at(-1)!, gap);
    }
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
