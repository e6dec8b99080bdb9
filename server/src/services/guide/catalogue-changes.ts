import type { Database, Queries } from "../../infrastructure/database/database";

/**
 * Call before writing cities, categories or venues, and store the result in the `revision` of each
 * venue written: that is how running servers notice. Such transactions queue on this row.
 */
export async function nextRevision(tx: Queries): Promise<number> {
  const { catalogue_revision } = await tx
    .updateTable("meta")
    .set((eb) => ({ catalogue_revision: eb("catalogue_revision", "+", 1) }))
    .returning("catalogue_revision")
    .executeTakeFirstOrThrow();
  return catalogue_revision;
}

export function changeCatalogue<T>(
  db: Database,
  work: (tx: Queries, revision: number) => Promise<T>
): Promise<T> {
  return db.write(async (tx) => work(tx, await nextRevision(tx)));
}
