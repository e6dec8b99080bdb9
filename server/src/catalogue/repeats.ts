import type { Candidate } from "./judge";
import { Lookalikes } from "./likeness";
import { CORRECTION_M, isBranch, isOwnId } from "./matching";
import type { StoredVenue } from "./revise";
import { DUPLICATE, type Skip } from "./skips";

/** Keeps one row for each venue: one with a category, then one whose id is listed, then the first. */
export function withoutRepeats(
  candidates: readonly Candidate[],
  venues: readonly StoredVenue[]
): { unique: Candidate[]; repeats: Skip[] } {
  const listed = new Set(
    venues.filter(({ status }) => status === "active").map(({ source_id }) => source_id)
  );
  const turnOf = ({ category, sourceId = "" }: Candidate): number =>
    2 * Number(!category) + Number(!listed.has(sourceId));
  const byId = new Map<string, Candidate>();
  const ownIds = new Lookalikes<Candidate>();
  const others = new Lookalikes<Candidate>();
  const unique: Candidate[] = [];
  const repeats: Skip[] = [];

  for (const candidate of candidates.toSorted((a, b) => turnOf(a) - turnOf(b))) {
    const { sourceId, source } = candidate;
    const sameId = sourceId === undefined ? undefined : byId.get(sourceId);
    const rivals = isOwnId(sourceId) ? [others] : [others, ownIds];
    const near = rivals.flatMap((kept) => kept.within(CORRECTION_M, candidate));
    const first = sameId ?? near.find((found) => !isBranch(found))?.item;
    if (first) {
      const shared = sameId ? "id" : "name and place";
      const reason = `${DUPLICATE} the same ${shared} as row ${first.source.row}`;
      repeats.push({ source, kind: "duplicate", reason });
      continue;
    }
    unique.push(candidate);
    if (sourceId !== undefined) byId.set(sourceId, candidate);
    (isOwnId(sourceId) ? ownIds : others).add(candidate, candidate);
  }
  return { unique, repeats };
}
