// A million rows cost several times less as plain numbers than as an object each.
import { CompiledQuery, sql, type RawBuilder } from "kysely";
import type { Queries } from "./database";
import type { Tables } from "./tables";

/** An aggregate that joins whole-number SQL expressions, row after row, into one text. */
export function packed(...expressions: string[]): RawBuilder<string | null> {
  return sql.raw(`string_agg(${expressions.map((one) => `(${one})`).join(" || ',' || ")}, ',')`);
}

export function unpack(text: string | null | undefined): number[] {
  return text ? JSON.parse(`[${text}]`) : [];
}

/** A number of six decimals, such as a score or a weight, as a whole number for `packed`. */
export const millionths = (column: string): string => `cast(round(${column} * 1e6) as bigint)`;
export const fromMillionths = (value: number): number => value / 1e6;

/** Gives a function that inserts rows with the same fields, building a statement once per row count. */
export function bulkInserter<Table extends keyof Tables>(table: Table) {
  const statements = new Map<number, string>();
  return async (tx: Queries, rows: readonly Tables[Table][]): Promise<void> => {
    if (!statements.has(rows.length)) {
      statements.set(
        rows.length,
        tx
          .insertInto(table)
          .values(rows as never)
          .compile().sql
      );
    }
    const values: unknown[] = [];
    for (const row of rows) for (const column in row) values.push(row[column]);
    await tx.executeQuery(CompiledQuery.raw(statements.get(rows.length)!, values));
  };
}
