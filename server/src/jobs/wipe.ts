import { calendarDay, HOUR } from "@pulse/domain/rules/time";
import { embeddedFile } from "../infrastructure/database/open";
import { emptyLog, vacuum } from "../infrastructure/database/wipe";
import type { Context } from "../services/context";

/** From 05:00 to 06:00 in Istanbul. Every write waits for a vacuum. */
const isBeforeDawn = (now: number): boolean =>
  calendarDay(now - 5 * HOUR) > calendarDay(now - 6 * HOUR);

/** Clears the embedded database's files of users who were deleted since the last vacuum. */
export async function wipeDeletedUsers({ db, settings, isSample, clock }: Context): Promise<void> {
  if (db.engine !== "sqlite") return;
  const receipts = await db.read
    .selectFrom("deletion_receipts")
    .select(({ fn }) => [fn.min("wiped").as("allWiped"), fn.max("vacuum_day").as("lastTried")])
    .executeTakeFirstOrThrow();
  if (receipts.allWiped !== 0) return;
  const file = embeddedFile(settings, isSample);
  await emptyLog(file);

  const today = calendarDay(clock.now());
  if (!isBeforeDawn(clock.now()) || receipts.lastTried === today) return;
  await db.write((tx) =>
    tx.updateTable("deletion_receipts").set({ vacuum_day: today }).where("wiped", "=", 0).execute()
  );
  try {
    vacuum(file);
  } finally {
    // One that ran out of disk has filled the log too.
    await emptyLog(file);
  }
  await db.write((tx) =>
    tx.updateTable("deletion_receipts").set({ wiped: 1 }).where("vacuum_day", "=", today).execute()
  );
}
