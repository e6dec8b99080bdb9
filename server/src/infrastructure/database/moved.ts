// The marks are files of their own, so that they still hold once the old database is deleted.
import { existsSync, renameSync, writeFileSync } from "node:fs";

const moving = (file: string): string => `${file}.moving`;
const moved = (file: string): string => `${file}.moved`;

export const isMarked = (file: string): boolean => [moving(file), moved(file)].some(existsSync);

export function markAsMoving(file: string): void {
  const note = "Left by pulse move-to-postgres. Pulse will not open the database beside it.\n";
  writeFileSync(moving(file), note, { flush: true });
}

export const markAsMoved = (file: string): void => renameSync(moving(file), moved(file));

/** Whatever was written to the old file would never reach the servers that use PostgreSQL. */
export function refuseIfMoved(file: string): void {
  if (!isMarked(file)) return;
  const [state, mark] = existsSync(moving(file))
    ? ["is in a move to PostgreSQL that did not end: run move-to-postgres again", moving(file)]
    : ["was moved to PostgreSQL: set DATABASE_URL", moved(file)];
  throw new Error(`${file} ${state}. To go back to it as it was then, delete ${mark}.`);
}
