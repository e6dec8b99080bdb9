import { CompiledQuery, PostgresAdapter, sql, type RawBuilder, type Selectable } from "kysely";
import type { Queries } from "./database";
import type { Tables } from "./tables";

type Tuple<Row, Columns extends readonly (keyof Row)[]> = {
  [At in keyof Columns]: Row[Columns[At]];
};

/**
 * Rows as arrays of the named columns, in no order. They leave the database as one JSON text, since
 * the drivers take over twice as long to hand over a million rows one by one.
 */
export async function selectTuples<
  Table extends keyof Tables,
  const Columns extends readonly (keyof Selectable<Tables[Table]> & string)[],
>(
  db: Queries,
  table: Table,
  columns: Columns,
  where: RawBuilder<unknown>
): Promise<Tuple<Selectable<Tables[Table]>, Columns>[]> {
  const values = sql.join(columns.map((column) => sql.ref(column)));
  const all =
    db.getExecutor().adapter instanceof PostgresAdapter
      ? sql`cast(json_agg(json_build_array(${values})) as text)`
      : sql`json_group_array(json_array(${values}))`;
  const { rows } = await sql<{ json: string | null }>`
    select ${all} as json from ${sql.table(table)} where ${where}`.execute(db);
  return JSON.parse(rows[0]!.json ?? "[]");
}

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
