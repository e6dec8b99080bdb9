export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 50 * MEGABYTE,
  /** GeoJSONSeq, of which only the places to eat are kept. */
  sequenceBytes: 1024 * MEGABYTE,
  rows: 100_000,
  /** In characters. A building's outline fits many times over. */
  cellLength: 100_000,
  /** One row of text, or one feature of a JSON file, which may be a whole province's coast. */
  recordLength: 8 * MEGABYTE,
  jsonDepth: 32,
  /** Tags and attributes of a KML or GPX file, which is read as a whole tree. */
  xmlNodes: 200_000,
  xmlLength: 16 * MEGABYTE,
  xmlDepth: 100,
  /** A workbook or a KMZ is a zip, whose size on disk says little. */
  unpackedBytes: 64 * MEGABYTE,
  /** Last filled row times last filled column: the reader fills in all that lies between. */
  workbookCells: 5_000_000,
  /** How far down a sheet the header may be. */
  headerRow: 50,
} as const;

/** Few enough that a vote waits only milliseconds to be written. */
export const VENUES_PER_WRITE = 250;
