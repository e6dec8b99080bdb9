import { existsSync, writeFileSync } from "node:fs";

/** A file of its own, so that it still holds once the old database is deleted. */
const markOf = (file: string): string => `${file}.moved`;

export function markAsMoved(file: string): void {
  const note =
    "This database now lives in PostgreSQL. Pulse will not open it while this file exists.\n";
  writeFileSync(markOf(file), note, { flush: true });
}

/** Whatever was written to the old file would never reach the servers that use PostgreSQL. */
export function refuseIfMoved(file: string): void {
  if (!existsSync(markOf(file))) return;
  throw new Error(
    `${file} was moved to PostgreSQL: set DATABASE_URL. To go back to it as it was then, delete ${markOf(file)}.`
  );
}
