import { groupBy } from "../infrastructure/collections";
import type { ImportResult } from "./import";
import type { Outcome, Step } from "./plan";
import type { SourceRow } from "./rows/fields";
import { printable, quoted } from "./quoting";
import { SKIP_KINDS, type Skip } from "./skips";

interface Remark {
  row: number;
  name: string;
  reason: string;
}

interface Move {
  from: string;
  to: string;
  count: number;
  examples: string[];
}

/** The last four are there only when they hold something. */
export interface ImportSummary extends Record<Outcome, number> {
  skipped: Remark[];
  moved?: Move[];
  renamed?: Remark[];
  hidden?: Remark[];
  /** Rows that were imported without one of their values. */
  incomplete?: Remark[];
}

const OUTCOMES = ["added", "updated", "unchanged"] as const;
const EXAMPLES_PER_KIND = 5;
const EXAMPLES_PER_MOVE = 3;

const count = (steps: readonly Step[], wanted: Outcome): number =>
  steps.filter(({ outcome }) => outcome === wanted).length;

const remark = ({ row, fields }: SourceRow, reason: string, name = fields.name ?? ""): Remark => ({
  row,
  name: printable(name),
  reason,
});
const remarkOn = ({ source, reason }: Skip): Remark => remark(source, reason);
const ifAny = <T>(items: T[]): T[] | undefined => (items.length > 0 ? items : undefined);

/** The largest first. */
function moves({ steps, categories }: ImportResult): Move[] {
  const slugs = new Map(categories.map(({ key, slug }) => [key, slug]));
  const moving = steps.filter((step) => step.formerCategoryKey !== undefined);
  return [...groupBy(moving, (step) => `${step.formerCategoryKey} ${step.categoryKey}`).values()]
    .map((group) => ({
      from: slugs.get(group[0]!.formerCategoryKey!)!,
      to: slugs.get(group[0]!.categoryKey)!,
      count: group.length,
      examples: [...new Set(group.map((step) => step.candidate.name))].slice(0, EXAMPLES_PER_MOVE),
    }))
    .sort((a, b) => b.count - a.count);
}

function renameOf({ candidate, match, formerName }: Step): Remark[] {
  if (formerName === undefined) return [];
  const how = match?.kind === "successor" ? "replaces" : "was";
  return [remark(candidate.source, `${how} ${quoted(formerName)}`, candidate.name)];
}

/** One remark for all of them. */
function otherPlacesOf({ otherPlaces }: ImportResult): Remark[] {
  if (!otherPlaces) return [];
  const more = otherPlaces.count > 1 ? `, like ${otherPlaces.count - 1} more` : "";
  return [remark(otherPlaces.first, `not a place to eat or drink by the map's category${more}`)];
}

export function summarise(result: ImportResult): ImportSummary {
  const { steps, skips, closings } = result;
  return {
    added: count(steps, "added"),
    updated: count(steps, "updated"),
    unchanged: count(steps, "unchanged"),
    skipped: [...skips.map(remarkOn), ...otherPlacesOf(result)].sort((a, b) => a.row - b.row),
    moved: ifAny(moves(result)),
    renamed: ifAny(steps.flatMap(renameOf)),
    hidden: ifAny(closings.map(({ skip, venue }) => remark(skip.source, skip.reason, venue.name))),
    incomplete: ifAny(
      steps.flatMap(({ candidate: { source, leftOut } }) =>
        leftOut ? remark(source, leftOut) : []
      )
    ),
  };
}

function categoryTable({ steps, categories }: ImportResult): string[] {
  const byCategory = groupBy(steps, ({ categoryKey }) => categoryKey);
  const counts = (of: Step[] = []) => OUTCOMES.map((outcome) => String(count(of, outcome)));
  const rows = [
    ["category", ...OUTCOMES],
    ...categories
      .filter(({ key }) => byCategory.has(key))
      .map(({ key, slug }) => [slug, ...counts(byCategory.get(key))]),
    ["total", ...counts(steps)],
  ];
  const width = Math.max(...rows.map(([label = ""]) => label.length));
  return rows.map(
    ([label = "", ...cells]) =>
      label.padEnd(width) + cells.map((cell) => cell.padStart(11)).join("")
  );
}

function moveList(moved: readonly Move[] = []): string[] {
  if (moved.length === 0) return [];
  const total = moved.reduce((sum, move) => sum + move.count, 0);
  return [
    `${total} moved to another category`,
    ...moved.map(
      (move) =>
        `  ${move.count} from ${move.from} to ${move.to}: ${move.examples.map(quoted).join(", ")}`
    ),
  ];
}

function remarkList(
  title: string,
  remarks: readonly Remark[] = [],
  shown = EXAMPLES_PER_KIND
): string[] {
  if (remarks.length === 0) return [];
  const more = remarks.length - shown;
  return [
    `${remarks.length} ${title}`,
    ...remarks
      .slice(0, shown)
      .map(({ row, name, reason }) => `  row ${row}${name && ` ${quoted(name)}`}: ${reason}`),
    ...(more > 0 ? [`  and ${more} more; --json lists them all`] : []),
  ];
}

function districtLines({ steps, outlines }: ImportResult): string[] {
  const lacking = steps.filter((step) => step.outcome === "added" && !step.candidate.district);
  const advice = `New venues without a district: ${lacking.length}. --districts FILE can give them one.`;
  return [
    ...outlines.map(
      ({ city, byDistrict }) => `District outlines of ${city.name}: ${byDistrict.size}`
    ),
    ...(lacking.length > 0 ? [advice] : []),
  ];
}

/** The result for a person: a table by category, what changes place, and what was left out and why. */
export function describeImport(result: ImportResult): string {
  const { moved, renamed, hidden, incomplete } = summarise(result);
  const others = result.otherPlaces?.count;
  return [
    categoryTable(result),
    districtLines(result),
    moveList(moved),
    remarkList("renamed", renamed, Infinity),
    remarkList("hidden, having closed", hidden),
    remarkList("imported without one of their values", incomplete),
    ...[...groupBy(result.skips, ({ kind }) => kind)].map(([kind, group]) =>
      remarkList(`skipped: ${SKIP_KINDS[kind]}`, group.map(remarkOn))
    ),
    others ? [`${others} left out: no place to eat or drink, by the map's category`] : [],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
