import type { Queries } from "../../infrastructure/database/database";
import { nextRevision } from "../guide/catalogue-changes";
import { Catalogue, readDirectory } from "../guide/catalogue";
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
    const directory = Object.assign(new Catalogue(), await readDirectory(tx));
    return work({ tx, now, revision, directory });
  });
}
