import { chunked } from "../infrastructure/collections";
import { embeddedFile } from "../infrastructure/database/open";
import { writeInPieces } from "../infrastructure/database/pieces";
import { wipeDeletedRows } from "../infrastructure/database/wipe";
import type { Context } from "../services/context";

const RECEIPTS_PER_PIECE = 500;

/** Clears the embedded database's files of users who were deleted since it was last done. */
export async function wipeDeletedUsers({ db, settings, isSample }: Context): Promise<void> {
  if (db.engine !== "sqlite") return;
  const due = await db.read
    .selectFrom("deletion_receipts")
    .select("receipt")
    .where("wiped", "=", 0)
    .execute();
  if (due.length === 0 || !(await wipeDeletedRows(embeddedFile(settings, isSample)))) return;
  const receipts = due.map(({ receipt }) => receipt);
  await writeInPieces(db, chunked(receipts, RECEIPTS_PER_PIECE), (tx, piece) =>
    tx.updateTable("deletion_receipts").set({ wiped: 1 }).where("receipt", "in", piece).execute()
  );
}
