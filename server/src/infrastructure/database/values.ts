import { sql, type AliasedRawBuilder } from "kysely";

type ColumnType = "bigint" | "double precision" | "text";

/**
 * Rows of ours as a table named `given`, to join or update from, so that a batch costs one
 * statement. Both engines name the columns of `values` column1, column2 and so on.
 */
export function given<Row extends Record<string, string | number | null>>(
  types: Record<keyof Row & string, ColumnType>,
  rows: readonly Row[]
): AliasedRawBuilder<Row, "given"> {
  const names = Object.keys(types);
  const columns = names.map((name, at) => `cast(column${at + 1} as ${types[name]}) as "${name}"`);
  const tuples = rows.map((row) => sql`(${sql.join(names.map((name) => row[name]))})`);
  return sql<Row>`(select ${sql.raw(columns.join(", "))} from (values ${sql.join(tuples)}) as tuples)`.as(
    "given"
  );
}
