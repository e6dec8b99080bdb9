import { foldName } from "@pulse/domain/rules/names";
import { findClosed, type Closing } from "./closings";
import type { Candidate } from "./judge";
import { matchVenues, withoutRepeats } from "./matching";
import { revised, type StoredVenue } from "./revise";
import { unifyNeighbourhoods } from "./rows/details";
import { DUPLICATE, quoted, type Skip } from "./skips";

export type Outcome = "added" | "updated" | "unchanged";

export interface Step {
  outcome: Outcome;
  candidate: Candidate;
  /** The category that the venue ends up in. */
  categoryKey: number;
  /** Unless the venue is new. */
  venueKey?: number;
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

function stepFor(candidate: Candidate, venue: StoredVenue | undefined): Step | Skip {
  const { source, category, sourceId } = candidate;
  if (!venue) {
    if (category) return { outcome: "added", candidate, categoryKey: category.key };
    const reason = "neither name nor tags tell the category; fill in the category";
    return { source, kind: "unplaced", reason };
  }
  // The row that it repeated is not in the file of skipped rows, and must not be overwritten from it.
  if (source.fields.leftOutAs?.startsWith(DUPLICATE)) {
    const reason = `${DUPLICATE} listed as ${quoted(venue.name)}; to update that, clear this reason`;
    return { source, kind: "duplicate", reason };
  }
  if (sourceId === venue.source_id && isAnotherVenue(venue, candidate)) {
    const reason = `the source_id already belongs to ${quoted(venue.name)} in another city`;
    return { source, kind: "invalid", reason };
  }
  const next = revised(venue, candidate);
  const categoryKey = (next ?? venue).category_key;
  const formerCategoryKey = categoryKey === venue.category_key ? undefined : venue.category_key;
  const outcome = next ? "updated" : "unchanged";
  return { outcome, candidate, categoryKey, venueKey: venue.key, formerCategoryKey };
}

/** Decides every row's fate without writing anything. */
export function planImport(
  judged: readonly (Candidate | Skip)[],
  venues: readonly StoredVenue[]
): Plan {
  const { unique, repeats } = withoutRepeats(judged.filter((row) => "city" in row));
  unifyNeighbourhoods(unique);
  const matches = matchVenues(unique, venues);
  const decided = unique.map((candidate) => stepFor(candidate, matches.get(candidate)));
  const skips = [...judged, ...repeats, ...decided]
    .filter((row) => "reason" in row)
    .sort((a, b) => a.source.row - b.source.row);
  // A venue that another row lists as open has only moved or been mapped anew.
  const open = new Set(matches.values());
  const closings = findClosed(
    skips,
    venues.filter((venue) => !open.has(venue))
  );
  return { steps: decided.filter((step) => "outcome" in step), skips, closings };
}
