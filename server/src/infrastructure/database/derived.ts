import type { RawBuilder, Selectable } from "kysely";
import { zipObject } from "../collections";
import { mapInTurns, restAfter } from "../turns";
import { selectTuplesAsText } from "./bulk";
import type { Queries } from "./database";
import type { Tables } from "./tables";

/** Reads rows, and gives what `work` makes of them. `work` must depend on nothing else that changes. */
export type Derive = <
  Table extends keyof Tables,
  const Column extends keyof Selectable<Tables[Table]> & string,
  Result,
>(
  table: Table,
  columns: readonly Column[],
  where: RawBuilder<unknown>,
  work: (rows: Pick<Selectable<Tables[Table]>, Column>[]) => Result | Promise<Result>
) => Promise<Result>;

/**
 * For long work that belongs in a transaction, where it would hold up other writers. Do it once
 * beforehand, and again inside: the second time it is skipped if its table gives the same rows.
 */
export function rehearsal(): (db: Queries) => Derive {
  const last = new Map<string, { text: string; result: unknown }>();
  return (db) => async (table, columns, where, work) => {
    const text = await selectTuplesAsText(db, table, columns, where);
    if (last.get(table)?.text !== text) {
      const started = performance.now();
      const tuples: unknown[][] = JSON.parse(text);
      const rows = await mapInTurns(tuples, (cells) => zipObject(columns, cells));
      last.set(table, { text, result: await work(rows as never) });
      await restAfter(started);
    }
    return last.get(table)!.result as never;
  };
}
