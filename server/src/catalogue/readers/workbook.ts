import { zipSync } from "fflate";
import readXlsxFile, { type Sheet } from "read-excel-file/universal";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS } from "../limits";
import type { SourceRow } from "../rows/fields";
import { bestHeader, mostComplete, rowReader } from "./table";
import { unpack } from "./zip";

/** The opening tag of a cell that has content, with its column letters and row number. */
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
/** No spreadsheet has such a row, and the parser would count up to it even if it is empty. */
const IMPOSSIBLE_ROW = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br=["'][A-Z]*\d{8}/;

function cellsSpanned(part: Uint8Array): number {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length).toString("latin1");
  if (IMPOSSIBLE_ROW.test(xml)) return Infinity;
  let rows = 0;
  let columns = 0;
  for (const [, letters = "", row] of xml.matchAll(FILLED_CELL)) {
    const column = Array.from(letters).reduce((sum, next) => sum * 26 + next.charCodeAt(0) - 64, 0);
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  return rows * columns;
}

/** The workbook without compression, so that the parser sees only bytes that passed the limits. */
function withinLimits(bytes: Uint8Array): Uint8Array {
  const parts = unpack(bytes, /\.(xml|rels)$/);
  const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part), 0);
  if (cells > IMPORT_LIMITS.workbookCells) {
    throw new ImportError(
      `the workbook spans more than the limit of ${IMPORT_LIMITS.workbookCells} cells; delete stray cells far from the table`
    );
  }
  return zipSync(parts, { level: 0 });
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readXlsxFile(withinLimits(bytes));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      `the workbook cannot be read (${(error as Error).message}); save it again as .xlsx, without a password`
    );
  }
}

/** Reads the sheet of that name, or else the only one that holds venues. */
export async function readWorkbook(
  bytes: Uint8Array,
  sheetName: string | undefined,
  onRow: (row: SourceRow) => void
): Promise<void> {
  const all = (await readSheets(bytes)).map((sheet) => ({
    ...sheet,
    header: bestHeader(sheet.data),
  }));
  const names = (sheets: Sheet[]): string => sheets.map(({ sheet }) => `"${sheet}"`).join(", ");

  const wanted = all.filter(({ sheet }) => sheetName === undefined || sheet === sheetName);
  if (wanted.length === 0) throw new ImportError(`no such sheet; the workbook has ${names(all)}`);
  const withVenues = wanted.filter(({ header }) => header.missing.length === 0);
  if (withVenues.length > 1) {
    throw new ImportError(`the sheets ${names(withVenues)} all hold venues; pick one with --sheet`);
  }

  const { data, header } = mostComplete(wanted);
  const readRow = rowReader(header);
  data.forEach((cells, index) => {
    const row = readRow(cells, index);
    if (row) onRow(row);
  });
}
