import Papa from "papaparse";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS, MEGABYTE } from "../limits";
import { checkCellLength, type SourceRow } from "../rows/fields";
import { bestHeader, isBlank, mostComplete, rowReader } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
/** Excel obeys this first line and does not show it as a row. */
const SEPARATOR_HINT = /^sep=.\n/i;
/** Where the header is looked for. With a wrong delimiter, one quoted cell can span all the text. */
const OPENING_LENGTH = 100_000;

/** Blank lines cost memory too, so there may be only so many more lines than rows. */
const MOST_LINES = 20 * IMPORT_LIMITS.rows;

/** Before parsing, which takes many times the size of a row. An open quote joins lines into one. */
function checkLines(text: string): void {
  let [line, rowLength, quotes] = [0, 0, 0];
  for (const [content] of text.matchAll(/[^\r\n]*(?:\r\n?|\n|$)/g)) {
    if (++line > MOST_LINES) throw new ImportError(`the file has more than ${MOST_LINES} lines`);
    rowLength = content.length + (quotes % 2 === 0 ? 0 : rowLength);
    if (rowLength > IMPORT_LIMITS.recordLength) {
      throw new ImportError(
        `the row at line ${line} is longer than the limit of ${IMPORT_LIMITS.recordLength / MEGABYTE} MB, or has an unclosed quote`
      );
    }
    quotes += content.split('"').length - 1;
  }
}

/**
 * Reads CSV or TSV, and returns its delimiter: the one that reveals a header.
 * Counting delimiters instead would be misled by decimal commas and titles.
 */
export function readDelimited(source: string, onRow: (row: SourceRow) => void): string {
  checkLines(source);
  const text = source.replace(/\r\n?/g, "\n").replace(SEPARATOR_HINT, "");
  const opening = text.slice(0, OPENING_LENGTH);
  const { delimiter, header } = mostComplete(
    DELIMITERS.map((candidate) => {
      const options = {
        newline: "\n" as const,
        delimiter: candidate,
        preview: IMPORT_LIMITS.headerRow,
      };
      return {
        delimiter: candidate,
        header: bestHeader(Papa.parse<string[]>(opening, options).data),
      };
    })
  );

  const readRow = rowReader(header);
  let index = 0;
  Papa.parse<string[]>(text, {
    newline: "\n",
    delimiter,
    step({ data: cells, errors }) {
      // A stray quote swallows the rows after it, so none of them can be trusted.
      if (errors.length > 0) {
        throw new ImportError(
          `row ${index + 1} has a misplaced or unclosed quote ("); inside a quoted cell, write it twice`
        );
      }
      for (const cell of cells) checkCellLength(cell, index + 1);
      const row = readRow(cells, index++);
      if (!row) return;
      onRow(cells.slice(header.columns.length).every(isBlank) ? row : { ...row, misaligned: true });
    },
  });
  return delimiter;
}
