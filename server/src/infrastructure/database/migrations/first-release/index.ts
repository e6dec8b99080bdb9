import type { Engine, Queries } from "../../database";
import { createAccountTables } from "./accounts";
import { createCatalogueTables } from "./catalogue";
import { createListTables } from "./lists";
import { guardActivityLog } from "./log-guard";
import { createPeopleTables } from "./people";
import { createReviewTables } from "./review";
import { createSignalTables } from "./signals";
import { addStartingRows } from "./starting-rows";

export async function createFirstRelease(db: Queries, engine: Engine): Promise<void> {
  await createCatalogueTables(db, engine);
  await createPeopleTables(db, engine);
  await createSignalTables(db, engine);
  await createListTables(db, engine);
  await createAccountTables(db, engine);
  await createReviewTables(db, engine);
  await guardActivityLog(db, engine);
  await addStartingRows(db);
}
