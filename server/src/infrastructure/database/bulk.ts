import {
  CompiledQuery,
  PostgresAdapter,
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
} from "kysely";
import type { Queries } from "./database";
import type { Tables } from "./tables";

const isPostgres = (db: Queries): boolean => db.getExecutor().adapter instanceof PostgresAdapter;
const listOf = (columns: readonly string[]): string => columns.map((name) => `"${name}"`).join();

type Tuple<Row, Columns extends readonly (keyof Row)[]> = {
  [At in keyof Columns]: Row[Columns[At]];
};

/** An aggregate: a JSON text with an array of these columns for each row. */
export function tuplesAsJson(db: Queries, columns: readonly string[]): RawBuilder<string> {
  return sql.raw(
    isPostgres(db)
      ? `cast(coalesce(json_agg(json_build_array(${listOf(columns)})), '[]') as text)`
      : `json_group_array(json_array(${listOf(columns)}))`
  );
}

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
  const query = sql<{ json: string }>`
    select ${tuplesAsJson(db, columns)} as json from ${sql.table(table)} where ${where}`;
  return JSON.parse((await query.execute(db)).rows[0]!.json);
}

/** What to do with a row whose key is taken: nothing, or set these of its columns. */
interface OnConflict<Row> {
  key: readonly (keyof Row & string)[];
  update: readonly (keyof Row & string)[];
}

function conflictClause({ key, update }: { key: readonly string[]; update: readonly string[] }) {
  const changes = update.map((name) => `"${name}" = excluded."${name}"`).join();
  return `on conflict (${listOf(key)}) do ${changes ? `update set ${changes}` : "nothing"}`;
}

/**
 * Inserts rows that all have the same fields. Building and parsing such a statement value by value
 * would cost more than running it, so PostgreSQL gets them as one JSON text.
 */
export async function insertRows<Table extends keyof Tables>(
  tx: Queries,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  onConflict?: OnConflict<Tables[Table]>
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]!);
  const insert = (source: string) =>
    `insert into ${table} (${listOf(columns)}) ${source} ${onConflict ? conflictClause(onConflict) : ""}`;
  if (isPostgres(tx)) {
    const source = `select ${listOf(columns)} from json_populate_recordset(null::${table}, $1)`;
    await tx.executeQuery(CompiledQuery.raw(insert(source), [JSON.stringify(rows)]));
  } else {
    const source = `values ${Array(rows.length)
      .fill(`(${columns.map(() => "?").join()})`)
      .join()}`;
    const values: unknown[] = [];
    for (const row of rows) for (const name of columns) values.push(row[name as keyof typeof row]);
    await tx.executeQuery(CompiledQuery.raw(insert(source), values));
  }
}
