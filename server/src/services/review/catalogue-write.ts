import type { Queries } from "../../infrastructure/database/database";
import { nextRevision } from "../guide/catalogue-changes";
import { Catalogue } from "../guide/catalogue";
import type { ReviewContext, Touched } from "./review-context";

/** A change to the catalogue. No two overlap, so what is checked in one stays true until it ends. */
export interface CatalogueWrite {
  tx: Queries;
  now: number;
  revision: number;
  /** The cities and categories as this transaction sees them, without venues. */
  directory: Catalogue;
}

export function writeCatalogue<T extends Touched>(
  review: ReviewContext,
  work: (write: CatalogueWrite) => Promise<T>
): Promise<T> {
  return review.write(async (tx, now) => {
    const revision = await nextRevision(tx);
    const directory = new Catalogue();
    directory.cities = await tx.selectFrom("cities").selectAll().execute();
    directory.categories = await tx
      .selectFrom("categories")
      .selectAll()
      .orderBy("sort")
      .orderBy("key")
      .execute();
    return work({ tx, now, revision, directory });
  });
}
