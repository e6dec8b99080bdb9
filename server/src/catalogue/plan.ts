import { foldName } from "@pulse/domain/rules/names";
import { findClosed, type Closing } from "./closings";
import type { Candidate } from "./judge";
import type { IsSameBusiness } from "./likeness";
import { matchVenues, type Match } from "./matching";
import { withoutRepeats } from "./repeats";
import { revised, type StoredVenue } from "./revise";
import { unifyNeighbourhoods } from "./rows/details";
import { quoted } from "./quoting";
import { DUPLICATE, type Skip } from "./skips";

export type Outcome = "added" | "updated" | "unchanged";

export interface Step {
  outcome: Outcome;
  candidate: Candidate;
  /** The category that the venue ends up in. */
  categoryKey: number;
  /** Unless the venue is new. */
  match?: Match<StoredVenue>;
  /** The name that it loses, if it is renamed or replaced. */
  formerName?: string;
  /** The category that it leaves, if it moves. */
  formerCategoryKey?: number;
}

export interface Plan {
  steps: Step[];
  /** In the order of the file. */
  skips: Skip[];
  /** The venues to hide, each with the row that says it has closed. */
  closings: Closing[];
}

/** Two cities' sheets may both count from 1, and one must not overwrite the other's venues. */
function isAnotherVenue(venue: StoredVenue, candidate: Candidate): boolean {
  return (
    venue.city_key !== candidate.city.key &&
    foldName(venue.name) !== foldName(candidate.name) &&
    !JSON.parse(venue.edited).includes("city_key")
  );
}

/** `known` holds the keys of venues that somebody has voted on, saved or listed. */
function stepFor(
  candidate: Candidate,
  match: Match<StoredVenue> | undefined,
  known: ReadonlySet<number>
): Step | Skip {
  const { source, name, category, sourceId } = candidate;
  const former = match?.kind === "successor" && !match.venue.merged_into ? match.venue : undefined;
  if (!match || former) {
    if (former?.status === "active" && known.has(former.key)) {
      const reason = `${quoted(name)} has taken the place of ${quoted(former.name)}, which has votes or is in lists; if that has gone, hide it and import again`;
      return { source, kind: "moved_in", reason };
    }
    if (!category) {
      const reason = "neither name nor tags tell the category; fill in the category";
      return { source, kind: "unplaced", reason };
    }
    if (!match || former?.status === "hidden")
      return { outcome: "added", candidate, categoryKey: category.key };
  }
  const { venue } = match;
  // The row that it repeated is not in the file of skipped rows, and must not be overwritten from it.
  if (source.fields.leftOutAs?.startsWith(DUPLICATE)) {
    const reason = `${DUPLICATE} listed as ${quoted(venue.name)}; to update that, clear this reason`;
    return { source, kind: "duplicate", reason };
  }
  if (sourceId === venue.source_id && isAnotherVenue(venue, candidate)) {
    const reason = `the source_id already belongs to ${quoted(venue.name)} in another city`;
    return { source, kind: "invalid", reason };
  }
  const next = revised(match, candidate);
  const categoryKey = (next ?? venue).category_key;
  const formerCategoryKey = categoryKey === venue.category_key ? undefined : venue.category_key;
  const outcome = next ? "updated" : "unchanged";
  const formerName = next && next.name !== venue.name ? venue.name : undefined;
  return { outcome, candidate, categoryKey, match, formerName, formerCategoryKey };
}

export const succeededKeys = (matches: readonly (Match<StoredVenue> | undefined)[]): number[] =>
  matches.flatMap((match) => (match?.kind === "successor" ? match.venue.key : []));

export interface PlanSetup {
  venues: readonly StoredVenue[];
  isSameBusiness: IsSameBusiness;
  knownAmong: (venueKeys: number[]) => Promise<Set<number>>;
}

/** Decides every row's fate without writing anything. */
export async function planImport(
  judged: readonly (Candidate | Skip)[],
  { venues, isSameBusiness, knownAmong }: PlanSetup
): Promise<Plan> {
  const { unique, repeats } = withoutRepeats(
    judged.filter((row) => "city" in row),
    venues
  );
  unifyNeighbourhoods(unique);
  const matches = matchVenues(unique, venues, isSameBusiness);
  const known = await knownAmong(succeededKeys([...matches.values()]));
  const decided = unique.map((candidate) => stepFor(candidate, matches.get(candidate), known));
  const skips = [...judged, ...repeats, ...decided]
    .filter((row) => "reason" in row)
    .sort((a, b) => a.source.row - b.source.row);
  // A venue that another row lists as open has only moved or been mapped anew.
  const open = new Set([...matches.values()].map(({ venue }) => venue));
  const closings = findClosed(
    skips,
    venues.filter((venue) => !open.has(venue)),
    isSameBusiness
  );
  return { steps: decided.filter((step) => "outcome" in step), skips, closings };
}
