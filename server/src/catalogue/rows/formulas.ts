/** A cell that a spreadsheet would run, or one that would be taken for such a cell, escaped. */
export const NEEDS_ESCAPE = /^'*[=+\-@\t\r]/;

/** Takes off the apostrophe that the file of skipped rows puts before such a cell. */
export function unescapeFormula(cell: unknown): unknown {
  return typeof cell === "string" && cell.startsWith("'") && NEEDS_ESCAPE.test(cell)
    ? cell.slice(1)
    : cell;
}
