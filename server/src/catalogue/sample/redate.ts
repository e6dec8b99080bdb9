import { sql } from "kysely";
import type { Database } from "../../infrastructure/database/database";

/** Marks the invented people. The API takes no install id with a space in it. */
export const SAMPLE_INSTALL = "sample person ";

/** Moves the invented signals and the arrows forward to now, so that Trend never empties. */
export function redateSample(db: Database, now: number): Promise<void> {
  return db.write(async (tx) => {
    const meta = await tx.selectFrom("meta").select("sample_dated_at").executeTakeFirstOrThrow();
    const later = (column: string) =>
      sql<number>`${sql.ref(column)} + ${now - (meta.sample_dated_at ?? now)}`;
    const invented = tx
      .selectFrom("profiles")
      .select("key")
      .where("install_id", "like", `${SAMPLE_INSTALL}%`);
    for (const table of ["votes", "duels", "check_ins", "passes"] as const) {
      await tx
        .updateTable(table)
        .set({ created_at: later("created_at") })
        .where("user_key", "in", invented)
        .execute();
    }
    await tx
      .updateTable("pulse_scores")
      .set({ entered_at: later("entered_at"), moved_at: later("moved_at") })
      .execute();
    await tx.updateTable("meta").set({ sample_dated_at: now }).execute();
  });
}
