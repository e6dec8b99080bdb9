import type { Queries } from "../../infrastructure/database/database";
import { nextRevision } from "../catalogue-changes";
import { Places } from "../guide/places";
import type { Desk, Touched } from "./desk";

/** A turn at the catalogue. Turns never overlap, so what is checked in one stays true until it ends. */
export interface Turn {
  tx: Queries;
  now: number;
  revision: number;
  /** The cities and categories as this transaction sees them, without venues. */
  directory: Places;
}

export function takeTurn<T extends Touched>(
  desk: Desk,
  work: (turn: Turn) => Promise<T>
): Promise<T> {
  return desk.write(async (tx, now) => {
    const revision = await nextRevision(tx);
    const directory = new Places();
    directory.cities = await tx.selectFrom("cities").selectAll().execute();
    directory.categories = await tx.selectFrom("categories").selectAll().execute();
    return work({ tx, now, revision, directory });
  });
}
