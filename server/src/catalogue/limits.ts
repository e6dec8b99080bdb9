export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 50 * MEGABYTE,
  rows: 100_000,
  /** A workbook is a zip, whose size on disk says little. */
  unpackedBytes: 64 * MEGABYTE,
  /** Last filled row times last filled column: the reader fills in all that lies between. */
  workbookCells: 5_000_000,
  /** How far down a sheet the header may be. */
  headerRow: 50,
} as const;
