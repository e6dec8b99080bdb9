import { extname } from "node:path";
import { text } from "node:stream/consumers";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS } from "../limits";
import type { SourceRow } from "../rows/fields";
import { naming, readBytes, readUtf8 } from "./bytes";
import { readDelimited } from "./delimited";
import { readGeoJson } from "./geojson";
import { readWorkbook } from "./workbook";

export interface VenueFile {
  rows: SourceRow[];
  /** Saved where the comma is the decimal mark, as Turkish Excel does. */
  usesSemicolons: boolean;
}

/** Reads all of a file or refuses it. Its extension tells the format. */
export function readVenueFile(path: string, sheet?: string): Promise<VenueFile> {
  return naming(path, async () => {
    const rows: SourceRow[] = [];
    const keep = (row: SourceRow): void => {
      if (rows.push(row) > IMPORT_LIMITS.rows) {
        throw new ImportError(`the file has more than the limit of ${IMPORT_LIMITS.rows} rows`);
      }
    };

    const extension = extname(path).toLowerCase();
    if ([".xls", ".xlsb", ".ods", ".numbers"].includes(extension)) {
      throw new ImportError(`${extension} files are not read; save it as .xlsx or as CSV UTF-8`);
    }
    let delimiter: string | undefined;
    if ([".xlsx", ".xlsm"].includes(extension)) {
      await readWorkbook(await readBytes(path), sheet, keep);
    } else if ([".geojson", ".json"].includes(extension)) {
      await readGeoJson(readUtf8(path), keep);
    } else {
      delimiter = readDelimited(await text(readUtf8(path)), keep);
    }
    return { rows, usesSemicolons: delimiter === ";" };
  });
}
