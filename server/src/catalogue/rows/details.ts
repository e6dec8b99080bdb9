import type { LengthRange } from "@pulse/domain/rules/limits";
import { bestSpelling, foldName } from "@pulse/domain/rules/names";
import { DETAIL_LENGTHS, websiteLink } from "@pulse/domain/rules/venue-details";
import { text } from "@pulse/domain/schemas/common";
import { groupBy } from "../../infrastructure/collections";
import { LOST_LETTER, quoted } from "../quoting";
import { neighbourhoodName, parseAddress } from "./addresses";
import { asProperName } from "./casing";
import type { Fields } from "./fields";
import { tagsOf } from "./tags";

type Detail = keyof typeof DETAIL_LENGTHS;

/** As the venue's columns hold them. */
export type Details = Record<Detail, string | null> & { tags: string };

export interface ReadDetails {
  details: Details;
  /** Why a value was left out. The venue is worth having without it. */
  leftOut?: string;
}

/** Text from a file, where letters may have been lost on the way. */
export const readText = (range: LengthRange) =>
  text(range).refine(
    (value) => !value.includes(LOST_LETTER),
    `has lost letters, which show as ${LOST_LETTER}`
  );

const SCHEMAS = new Map(
  Object.entries(DETAIL_LENGTHS).map(([detail, range]) => [detail as Detail, readText(range)])
);

export function readDetails(fields: Fields, district: string): ReadDetails {
  const street = fields.address ?? fields.street;
  const parsed = street ? parseAddress(street, fields.houseNumber) : {};
  const neighbourhood =
    (fields.neighbourhood && neighbourhoodName(fields.neighbourhood)) ?? parsed.neighbourhood;
  // OpenStreetMap parts several values with semicolons.
  const website = fields.website && websiteLink(fields.website.split(/; ?(?=https?:|www\.)/)[0]!);
  const details: Details = {
    address: parsed.address ?? null,
    neighbourhood:
      neighbourhood && foldName(neighbourhood) !== foldName(district) ? neighbourhood : null,
    branch: fields.branch ? asProperName(fields.branch) : null,
    opening_hours: fields.hours ?? null,
    website: website ?? null,
    tags: JSON.stringify(tagsOf(fields)),
  };

  const problems = [];
  if (fields.website && !website)
    problems.push(`the website ${quoted(fields.website)} is no http(s) link`);
  for (const [detail, schema] of SCHEMAS) {
    const error = details[detail] === null ? undefined : schema.safeParse(details[detail]).error;
    if (!error) continue;
    details[detail] = null;
    problems.push(`the ${detail} ${error.issues[0]?.message}`);
  }
  return { details, leftOut: problems.join("; ") || undefined };
}

/** Spells each neighbourhood of a district in one way. */
export function unifyNeighbourhoods(rows: readonly { district: string; details: Details }[]): void {
  const named = rows.filter(({ details }) => details.neighbourhood);
  const groups = groupBy(named, (row) => `${row.district} ${foldName(row.details.neighbourhood!)}`);
  for (const group of groups.values()) {
    const best = bestSpelling(group.map(({ details }) => details.neighbourhood!).sort());
    for (const { details } of group) details.neighbourhood = best;
  }
}
