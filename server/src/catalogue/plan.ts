import { foldName } from "@pulse/domain/rules/names";
import type { Candidate } from "./judge";
import { matchListed, withoutRepeats } from "./matching";
import { revised, type Listed } from "./revise";
import { quoted, type Skip } from "./skips";

export type Outcome = "added" | "updated" | "unchanged";

export interface Step {
  outcome: Outcome;
  candidate: Candidate;
  /** The category that the venue ends up in. */
  categoryKey: number;
  /** Unless the venue is new. */
  venueKey?: number;
}

export interface Plan {
  steps: Step[];
  /** In the order of the file. */
  skips: Skip[];
}

/** Two cities' sheets may both count from 1, and one must not overwrite the other's venues. */
function isAnotherVenue(venue: Listed, candidate: Candidate): boolean {
  return (
    venue.city_key !== candidate.city.key &&
    foldName(venue.name) !== foldName(candidate.name) &&
    !JSON.parse(venue.edited).includes("city_key")
  );
}

function stepFor(candidate: Candidate, venue: Listed | undefined): Step | Skip {
  const { source, category, sourceId } = candidate;
  if (!venue) {
    if (category) return { outcome: "added", candidate, categoryKey: category.key };
    const reason = "neither name nor tags tell the category; fill in the category";
    return { source, kind: "unplaced", reason };
  }
  if (sourceId === venue.source_id && isAnotherVenue(venue, candidate)) {
    const reason = `the source_id already belongs to ${quoted(venue.name)} in another city`;
    return { source, kind: "invalid", reason };
  }
  const next = revised(venue, candidate);
  const categoryKey = (next ?? venue).category_key;
  return { outcome: next ? "updated" : "unchanged", candidate, categoryKey, venueKey: venue.key };
}

/** Decides every row's fate without writing anything. */
export function planImport(judged: readonly (Candidate | Skip)[], listed: readonly Listed[]): Plan {
  const { unique, repeats } = withoutRepeats(judged.filter((row) => "city" in row));
  const matches = matchListed(unique, listed);
  const decided = unique.map((candidate) => stepFor(candidate, matches.get(candidate)));
  return {
    steps: decided.filter((step) => "outcome" in step),
    skips: [...judged, ...repeats, ...decided]
      .filter((row) => "reason" in row)
      .sort((a, b) => a.source.row - b.source.row),
  };
}
