import type { Page, PageQuery, Watched } from "@pulse/domain/schemas/review";
import { findBursts } from "./bursts";
import type { Desk } from "./desk";
import { dominatedScores, findDominant } from "./dominance";
import { presentCrowd } from "./identities";
import { slicePage } from "./paging";

/** It only points: a link that goes viral looks the same as a script, so no score changes. */
export async function readWatchList(desk: Desk, query: PageQuery): Promise<Page<Watched>> {
  const bursts = await findBursts(desk.read, desk.clock.now());
  const guide = await desk.guide.current();
  const suspects = [
    ...bursts,
    ...dominatedScores(guide).map((score) => ({ venueKey: score.venue_key, score })),
  ].filter(({ venueKey }) => guide.catalogue.isListed(guide.catalogue.venueAt(venueKey)));

  const page = slicePage(suspects, query);
  const items: Watched[] = [];
  for (const suspect of page.items) {
    if ("identities" in suspect) {
      const crowd = presentCrowd(guide, suspect.venueKey, suspect.identities);
      items.push({ ...crowd, reason: "burst", dominance: null });
      continue;
    }
    const identity = await findDominant(desk.read, suspect.score, guide.scores.computedAt!);
    if (!identity) continue;
    const { view, score, largest_share } = suspect.score;
    items.push({
      ...presentCrowd(guide, suspect.venueKey, [identity]),
      reason: "dominant_identity",
      dominance: { view, score, points: largest_share },
    });
  }
  return { ...page, items };
}
