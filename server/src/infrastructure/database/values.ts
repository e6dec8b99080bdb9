import { PrimitiveValueListNode, sql, ValuesNode, type AliasedRawBuilder } from "kysely";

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
  // As nodes, since a template for each row would cost more than running the statement.
  const tuples = rows.map((row) => PrimitiveValueListNode.create(names.map((name) => row[name])));
  const values = { toOperationNode: () => ValuesNode.create(tuples) };
  return sql<Row>`(select ${sql.raw(columns.join(", "))} from (${values}) as tuples)`.as("given");
}
