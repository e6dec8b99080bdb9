import { useState } from "react";
import type { PickedVenue } from "@/data/reads/picks";

/**
 * The picks, duel winners first and then the latest. One whose vote is changed keeps its place for
 * as long as the screen is open, so that a slip can be taken back.
 */
export function useShownPicks(picks: PickedVenue[]): PickedVenue[] {
  const [shown, setShown] = useState<ReadonlyMap<string, PickedVenue>>(new Map());
  const news = picks.filter(({ id, duelsWon }) => duelsWon > (shown.get(id)?.duelsWon ?? -1));
  if (news.length > 0) setShown(new Map([...shown, ...news.map((one) => [one.id, one] as const)]));
  return [...shown.values()].sort((a, b) => b.duelsWon - a.duelsWon || b.likedAt - a.likedAt);
}
