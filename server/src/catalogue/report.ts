import { groupBy } from "../infrastructure/collections";
import type { ImportResult } from "./import";
import type { Outcome, Plan, Step } from "./plan";
import { quoted, SKIP_KINDS, type Skip } from "./skips";

export interface ImportSummary extends Record<Outcome, number> {
  skipped: { row: number; name: string; reason: string }[];
}

const OUTCOMES = ["added", "updated", "unchanged"] as const;
const EXAMPLES_PER_KIND = 5;

const count = (steps: readonly Step[], wanted: Outcome): number =>
  steps.filter(({ outcome }) => outcome === wanted).length;

export function summarise({ steps, skips }: Plan): ImportSummary {
  return {
    added: count(steps, "added"),
    updated: count(steps, "updated"),
    unchanged: count(steps, "unchanged"),
    skipped: skips.map(({ source, reason }) => ({
      row: source.row,
      name: source.fields.name ?? "",
      reason,
    })),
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

function example({ source, reason }: Skip): string {
  const { name } = source.fields;
  return `  row ${source.row}${name ? ` ${quoted(name)}` : ""}: ${reason}`;
}

function skippedList(skips: readonly Skip[]): string[] {
  return [...groupBy(skips, ({ kind }) => kind)].flatMap(([kind, group]) => [
    "",
    `${group.length} skipped: ${SKIP_KINDS[kind]}`,
    ...group.slice(0, EXAMPLES_PER_KIND).map(example),
    ...(group.length > EXAMPLES_PER_KIND
      ? [`  and ${group.length - EXAMPLES_PER_KIND} more; --skipped FILE or --json lists them all`]
      : []),
  ]);
}

/** The result for a person: a table by category, then what was left out and why. */
export function describeImport(result: ImportResult): string {
  const lacking = result.steps.filter(
    (step) => step.outcome === "added" && !step.candidate.district
  );
  const advice = `New venues without a district: ${lacking.length}. --districts FILE can give them one.`;
  return [
    ...categoryTable(result),
    ...(lacking.length > 0 ? ["", advice] : []),
    ...skippedList(result.skips),
  ].join("\n");
}
