import { foldName } from "@pulse/domain/rules/names";
import { DETAIL_LENGTHS, websiteLink } from "@pulse/domain/rules/venue-details";
import { text } from "@pulse/domain/schemas/common";
import { groupBy } from "../../infrastructure/collections";
import { quoted } from "../skips";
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

const SCHEMAS = new Map(
  Object.entries(DETAIL_LENGTHS).map(([detail, range]) => [detail as Detail, text(range)])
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

const hasTurkishLetters = (name: string): boolean => /[çğıöşü]/iu.test(name);

/** Spells each neighbourhood of a district in one way: the commonest that has Turkish letters. */
export function unifyNeighbourhoods(rows: readonly { district: string; details: Details }[]): void {
  const named = rows.filter(({ details }) => details.neighbourhood);
  const groups = groupBy(named, (row) => `${row.district} ${foldName(row.details.neighbourhood!)}`);
  for (const group of groups.values()) {
    const [best] = [...groupBy(group, ({ details }) => details.neighbourhood!)]
      .map(([name, uses]) => ({
        name,
        uses: uses.length,
        isTurkish: Number(hasTurkishLetters(name)),
      }))
      .sort((a, b) => b.isTurkish - a.isTurkish || b.uses - a.uses || a.name.localeCompare(b.name));
    for (const { details } of group) details.neighbourhood = best!.name;
  }
}
