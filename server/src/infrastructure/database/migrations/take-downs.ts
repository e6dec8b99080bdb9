import type { Queries } from "../database";
import { startsAt } from "./columns";

export async function rememberTakeDowns(db: Queries): Promise<void> {
  for (const table of ["user_lists", "curator_lists"]) {
    await db.schema.alterTable(table).addColumn("taken_down_words", "text", startsAt("")).execute();
  }
}
