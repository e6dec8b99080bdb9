import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type { SelectQueryBuilder } from "kysely";

// A cursor is the number of items already given.

export function slicePage<Item>(all: readonly Item[], { limit, cursor }: PageQuery): Page<Item> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return { items: all.slice(start, end), next_cursor: all.length > end ? String(end) : null };
}

export async function readPage<Db, From extends keyof Db, Row>(
  ordered: SelectQueryBuilder<Db, From, Row>,
  { limit, cursor }: PageQuery
): Promise<Page<Row>> {
  const start = Number(cursor ?? 0);
  const rows = await ordered
    .limit(limit + 1)
    .offset(start)
    .execute();
  return {
    items: rows.slice(0, limit) as Row[],
    next_cursor: rows.length > limit ? String(start + limit) : null,
  };
}
