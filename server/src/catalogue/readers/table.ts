import { ImportError } from "../import-error";
import { IMPORT_LIMITS } from "../limits";
import { columnFor, readRow, type Column, type Field, type SourceRow } from "../rows/fields";
import { unescapeFormula } from "../rows/formulas";

export type Cells = readonly unknown[];

export interface Header {
  /** Counted from 0. */
  index: number;
  columns: (Column | undefined)[];
  /** The needed columns that it lacks, as a person would name them. */
  missing: string[];
}

const NEEDED: readonly { label: string; fields: Field[] }[] = [
  { label: "name (Ad)", fields: ["name"] },
  { label: "lat (Enlem)", fields: ["lat", "position"] },
  { label: "lng (Boylam)", fields: ["lng", "position"] },
];

/** Of two columns under one of these headings, neither can be preferred. */
const UNAMBIGUOUS: readonly Field[] = [
  "name",
  "city",
  "category",
  "district",
  "lat",
  "lng",
  "position",
  "photos",
  "sourceId",
];

export const isBlank = (cell: unknown): boolean => String(cell ?? "").trim() === "";

const columnsOf = (cells: Cells): Header["columns"] =>
  cells.map((cell) => (typeof cell === "string" ? columnFor(cell) : undefined));

/** The first row with every needed column, else the one that comes closest. */
export function bestHeader(rows: readonly Cells[]): Header {
  let best: Header = { index: 0, columns: [], missing: NEEDED.map(({ label }) => label) };
  rows.slice(0, IMPORT_LIMITS.headerRow).forEach((cells, index) => {
    const columns = columnsOf(cells);
    const missing = NEEDED.filter(
      ({ fields }) => !columns.some((column) => column && fields.includes(column.field))
    ).map(({ label }) => label);
    if (missing.length < best.missing.length) best = { index, columns, missing };
  });
  return best;
}

/** Of several ways to read a file, the one whose header is most complete. */
export function mostComplete<T extends { header: Header }>(readings: readonly T[]): T {
  const [best] = readings.toSorted((a, b) => a.header.missing.length - b.header.missing.length);
  if (best?.header.missing.length === 0) return best;
  const missing = (best?.header ?? bestHeader([])).missing.join(", ");
  throw new ImportError(
    `no column headed ${missing}; the plain header is name,city,category,district,lat,lng`
  );
}

/** Gives nothing for the rows that hold no venue: titles, blanks and the header, repeated or not. */
export function rowReader(header: Header): (cells: Cells, index: number) => SourceRow | undefined {
  const { columns } = header;
  const twice = columns.find(
    (column, at) => column && UNAMBIGUOUS.includes(column.field) && columns.indexOf(column) < at
  );
  if (twice) {
    throw new ImportError(`row ${header.index + 1} has two ${twice.field} columns; remove one`);
  }
  const has = (field: Field): boolean => columns.some((column) => column?.field === field);
  if (has("foursquareId") && !has("labels") && !has("category")) {
    throw new ImportError(
      "no column headed fsq_category_labels, which tells Foursquare's places to eat from its others"
    );
  }
  const placeAt = columns.findIndex((c) => c?.field === "lat" || c?.field === "position");

  return (cells, index) => {
    if (index <= header.index || cells.every(isBlank)) return undefined;
    if (columnFor(String(cells[placeAt] ?? "")) === columns[placeAt]) return undefined;
    return readRow(index + 1, columns, cells.map(unescapeFormula));
  };
}
