import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder } from "kysely";
import type { Engine, Queries } from "../database";

type Column = ColumnDefinitionBuilder;
type Table = CreateTableBuilder<string, string>;

export const required = (column: Column): Column => column.notNull();
export const primary = (column: Column): Column => column.notNull().primaryKey();
export const unique = (column: Column): Column => column.notNull().unique();
export const startsAt =
  (value: string | number) =>
  (column: Column): Column =>
    column.notNull().defaultTo(value);
export const refersTo =
  (target: string) =>
  (column: Column): Column =>
    column.notNull().references(target);
export const belongsTo =
  (target: string) =>
  (column: Column): Column =>
    refersTo(target)(column).onDelete("cascade");

export const withOwner = (table: Table): Table =>
  table.addColumn("user_key", "integer", belongsTo("profiles.key"));
export const withVenue = (table: Table): Table =>
  table.addColumn("venue_key", "integer", refersTo("venues.key"));

/** A key that is never given out twice, even after its row is deleted. */
export const withKey =
  (engine: Engine) =>
  (table: Table): Table =>
    table.addColumn("key", "integer", (column) =>
      engine === "sqlite"
        ? column.primaryKey().autoIncrement()
        : column.primaryKey().generatedByDefaultAsIdentity()
    );

/** A primary key of several columns, by which SQLite also orders the rows on disk. */
export const clusteredBy =
  (engine: Engine, name: string, columns: string[]) =>
  (table: Table): Table => {
    const keyed = table.addPrimaryKeyConstraint(`${name}_pkey`, columns);
    return engine === "sqlite" ? keyed.modifyEnd(sql`without rowid`) : keyed;
  };

export async function addIndex(db: Queries, table: string, ...columns: string[]): Promise<void> {
  await db.schema
    .createIndex(`${table}_by_${columns.join("_")}`)
    .on(table)
    .columns(columns)
    .execute();
}
