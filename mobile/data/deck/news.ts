import type { View } from "@pulse/domain/rules/pulse";
import { TOP_SIZE } from "@pulse/domain/rules/ranking";
import type { Venue } from "@pulse/domain/schemas/venues";
import { createStore } from "zustand";
import { fetchPicks } from "@/api/votes";
import { storedState } from "../storedState";
import type { Core } from "../user/core";

export interface Placing {
  venue: Venue;
  view: View;
  rank: number;
}

const keyOf = ({ venue, view }: Placing): string => `${venue.id} ${view}`;

/** The places that these venues hold in a Top 10, the proudest first. */
function placingsOf(venues: Venue[]): Placing[] {
  return (["all_time", "trend"] as const).flatMap((view) =>
    venues
      .map((venue) => ({ venue, view, rank: venue.ranks[view] ?? Infinity }))
      .filter(({ rank }) => rank <= TOP_SIZE)
      .sort((a, b) => a.rank - b.rank)
  );
}

/** Finds a place that the user liked, and that has entered a Top 10 since they last looked. */
export function createNews({ api, folder, outbox }: Core) {
  /** The placings that are no news, by city. A city is missing until the first look at it. */
  const known = storedState<Record<string, string[]>>(folder, "placings", {});
  const latest = createStore<Placing | null>(() => null);

  // A place that was in a list when the user liked it has not entered it.
  outbox.waiting.subscribe((actions) => {
    const last = actions.at(-1);
    if (last?.type !== "vote" || last.kind !== "like") return;
    const keys = known.getState()[last.venue.city];
    const unknown = placingsOf([last.venue])
      .map(keyOf)
      .filter((key) => !keys?.includes(key));
    if (keys && unknown.length > 0) known.setState({ [last.venue.city]: [...keys, ...unknown] });
  });

  return {
    latest,
    load: known.load,
    dismiss: () => latest.setState(null, true),

    async look(city: string): Promise<null> {
      const result = await fetchPicks(api, city);
      if (!result.ok) return null;
      const before = known.getState()[city];
      const unread = latest.getState();
      const placings = placingsOf(result.data.picks.map(({ venue }) => venue));
      const isNews = (one: Placing) =>
        (before && !before.includes(keyOf(one))) || (unread && keyOf(unread) === keyOf(one));
      latest.setState(placings.find(isNews) ?? null, true);
      // The server may not have heard of the latest likes yet.
      const picked = new Set(result.data.picks.map(({ venue }) => venue.id));
      const unheard = (before ?? []).filter((key) => !picked.has(key.split(" ")[0]!));
      known.setState({ [city]: [...unheard, ...placings.map(keyOf)] });
      return null;
    },
  };
}
