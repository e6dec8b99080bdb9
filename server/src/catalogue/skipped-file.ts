import { writeFile } from "node:fs/promises";
import Papa from "papaparse";
import { ImportError } from "./import-error";
import { statedCategory } from "./judge";
import { coordinateTexts } from "./rows/coordinates";
import { NEEDS_ESCAPE } from "./rows/formulas";
import { sourceIdOf } from "./rows/source-ids";
import type { Skip } from "./skips";

/** The plain format, then the tags, so that a row left as it is gets the same verdict again. */
const HEADER =
  "name,city,category,district,lat,lng,photo_urls,source_id,amenity,shop,cuisine,disused:amenity,row,reason";
/** Without it Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

export interface SkippedFormat {
  /** With decimal commas, for the Excel that saved the imported file. */
  usesSemicolons: boolean;
  /** For rows that named none. */
  city: string | undefined;
}

function cellsOf({ source, reason }: Skip, format: SkippedFormat): unknown[] {
  const { fields } = source;
  const coordinates = coordinateTexts(fields).map((text) =>
    format.usesSemicolons ? text.replace(/^(\d{1,2})\.(\d+)$/, "$1,$2") : text
  );
  return [
    fields.name,
    fields.city ?? format.city,
    statedCategory(fields),
    fields.district,
    ...coordinates,
    fields.photos,
    sourceIdOf(fields),
    fields.amenity,
    fields.shop,
    fields.cuisine,
    fields.disused,
    source.row,
    reason,
  ];
}

export async function writeSkipped(
  path: string,
  skips: readonly Skip[],
  format: SkippedFormat
): Promise<void> {
  const csv = Papa.unparse([HEADER.split(","), ...skips.map((skip) => cellsOf(skip, format))], {
    delimiter: format.usesSemicolons ? ";" : ",",
    escapeFormulae: NEEDS_ESCAPE,
    // A spreadsheet set to the other delimiter must not find a formula after one.
    quotes: (cell) => /[,;]/.test(String(cell)),
  });
  await writeFile(path, `${BYTE_ORDER_MARK}${csv}\r\n`).catch((error: NodeJS.ErrnoException) => {
    throw new ImportError(`${path}: the skipped rows cannot be written there (${error.code})`);
  });
}
